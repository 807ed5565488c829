import { useLinkingURL } from 'expo-linking';
import { usePathname, useSegments } from 'expo-router';
import { createContext, useMemo, useRef, type PropsWithChildren } from 'react';
import { useRequired } from './required';
import { useSession } from './session';

interface Arrival {
  /** The address that last opened the app. */
  url: string | null;
  /** Gives, once, the route that was asked for while nobody was signed in. */
  takeRoute(): string | null;
}

const ArrivalContext = createContext<Arrival | null>(null);

export const useArrival = () => useRequired(ArrivalContext);

/** Keeps what the app was opened with, which the router forgets when it cannot show that route yet. */
export function ArrivalProvider({ children }: PropsWithChildren) {
  const url = useLinkingURL();
  const pathname = usePathname();
  const [group] = useSegments();
  const { identity } = useSession();
  const asked = useRef(!identity && group === '(app)' && pathname !== '/' ? [pathname] : []);
  const arrival = useMemo(() => ({ url, takeRoute: () => asked.current.pop() ?? null }), [url]);
  return <ArrivalContext value={arrival}>{children}</ArrivalContext>;
}
