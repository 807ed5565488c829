import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import { useCloud } from '@/context/cloud';
import type { Membership } from '@/lib/records';
import { callServer } from '@/services/cloud/callServer';
import { readBabies } from '@/services/family/babies';
import { readFamily } from '@/services/family/members';
import { files } from '@/services/files/files';
import { eraseEntry } from '@/services/store';
import { forgetBaby } from '@/services/sync/forget';
import { useStoreQuery } from './useStoreQuery';

export const useBabies = () => useStoreQuery(['family', 'babies'], readBabies);

export const useFamily = (babyId: string, enabled = true) =>
  useStoreQuery(['family', 'members', babyId], (db) => readFamily(db, babyId), { enabled });

/** A member's name, if they still are one. A row that names nobody passes null, and reads nothing. */
export const useMemberName = (babyId: string, memberId: string | null) =>
  useFamily(babyId, memberId !== null).data?.members.find(({ userId }) => userId === memberId)?.displayName;

export const useOwnsBaby = () => useBaby().ownerId === useStore().userId;

/** Changes that only the server can make. The phone follows at once, without waiting for sync. */
export function useFamilyActions() {
  const cloud = useCloud();
  const store = useStore();
  return {
    async removeMember({ id, babyId, userId }: Membership) {
      await callServer(cloud, 'removeMember', { babyId, userId });
      await store.write((tx) => eraseEntry(tx, 'membership', id));
    },
    async leave(babyId: string) {
      await callServer(cloud, 'removeMember', { babyId, userId: store.userId });
      await forgetBaby(store, files, babyId);
    },
    async deleteBaby(babyId: string) {
      await callServer(cloud, 'deleteBaby', { babyId });
      await forgetBaby(store, files, babyId);
    },
  };
}
