import { useStore } from '@/context/account';
import { t } from '@/locales';
import { useFamily } from './useFamily';

/** Who made an entry. Only they are offered Edit and Delete. */
export function useAuthor({ babyId, ownerId }: { babyId: string; ownerId: string }) {
  const mine = useStore().userId === ownerId;
  const family = useFamily(babyId);
  // Reading `data` subscribes to it, and one's own rows need not render again when it arrives.
  const member = mine ? undefined : family.data?.members.find(({ userId }) => userId === ownerId);
  return { mine, name: mine ? t('format.you') : (member?.displayName ?? t('format.anotherMember')) };
}
