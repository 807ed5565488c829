import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from '@/locales';
import { useConfirm } from './Confirm';

export function useAskToDiscard(message: string = t('common.discardMessage')) {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
}

/** Asks before the screen closes with changes unsaved, whether by its button, a swipe or Android's back. */
export function useLeaveGuard(dirty: boolean, message?: string): void {
  const navigation = useNavigation();
  const discard = useAskToDiscard(message);
  usePreventRemove(dirty, async ({ data }) => {
    if (await discard()) navigation.dispatch(data.action);
  });
}
