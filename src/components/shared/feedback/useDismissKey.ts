import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button closes the topmost overlay instead of the screen beneath it. */
export function useDismissKey(dismiss: () => void) {
  const onBack = useEffectEvent(dismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
