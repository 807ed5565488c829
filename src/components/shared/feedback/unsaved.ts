import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from '@/locales';
import { useConfirm } from './Confirm';
import { openTasks, useOpenTask } from './interruptions';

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
  useOpenTask({ dirty });
  usePreventRemove(dirty, async ({ data }) => {
    if (await discard()) navigation.dispatch(data.action);
  });
}

/**
 * Gives the function that closes whatever would hide another screen. It asks first if typing would be lost,
 * as a screen's own is when the baby changes, and gives false if the parent keeps editing.
 */
export function useClearTheWay() {
  const discard = useAskToDiscard();
  return async ({ changesBaby }: { changesBaby: boolean }) => {
    const losesTyping = [...openTasks].some(({ dirty, close }) => dirty && (close || changesBaby));
    if (losesTyping && !(await discard())) return false;
    for (const { close } of [...openTasks]) close?.();
    return true;
  };
}
