import { useEffect, useEffectEvent } from 'react';
import { useArrival } from '@/context/arrival';
import { LINK_ROUTES, routeForLink } from '@/services/auth/linkAddresses';

const handled = new Set<string>();

/** Calls `onOpen` once for each emailed link of that purpose which opens the app. */
export function useOpenedLink(purpose: keyof typeof LINK_ROUTES, onOpen: (link: string) => void): void {
  const { url } = useArrival();
  const open = useEffectEvent(onOpen);
  useEffect(() => {
    if (!url || handled.has(url) || routeForLink(url) !== LINK_ROUTES[purpose]) return;
    handled.add(url);
    open(url);
  }, [url, purpose]);
}
