import { useStore } from '@/context/account';
import { t } from '@/locales';
import { useMemberName } from './useFamily';

/** Who made an entry. Only they are offered Edit and Delete. */
export function useAuthor({ babyId, ownerId }: { babyId: string; ownerId: string }) {
  const mine = useStore().userId === ownerId;
  const other = useMemberName(babyId, mine ? null : ownerId) ?? t('format.anotherMember');
  return { mine, name: mine ? t('format.you') : other };
}
