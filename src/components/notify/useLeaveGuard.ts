import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirm } from '@/components/shared';
import { t } from '@/locales';

/** Asks before the screen closes with changes unsaved, whether by its button, a swipe or Android's back. */
export function useLeaveGuard(dirty: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(dirty, async ({ data }) => {
    const discard = await confirm({
      title: t('common.discardTitle'),
      message: t('notify.unsaved'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
