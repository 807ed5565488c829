import { useStore } from '@/context/account';
import { t } from '@/locales';
import { useFamily } from './useFamily';

/** Who made an entry. Only they are offered Edit and Delete. */
export function useAuthor({ babyId, ownerId }: { babyId: string; ownerId: string }) {
  const mine = useStore().userId === ownerId;
  const member = useFamily(babyId).data?.members.find(({ userId }) => userId === ownerId);
  return { mine, name: member?.displayName ?? t('format.anotherMember') };
}
