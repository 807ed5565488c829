import { useEffect, useEffectEvent } from 'react';

export function useDismissKey(dismiss: () => void) {
  const onEscape = useEffectEvent(dismiss);
  useEffect(() => {
    const listener = (event: KeyboardEvent) => event.key === 'Escape' && onEscape();
    document.addEventListener('keyup', listener);
    return () => document.removeEventListener('keyup', listener);
  }, []);
}
