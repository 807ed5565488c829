import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ComponentType, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { recutSummaries } from '@/services/summaries';
import { StoreContext } from './account';
import { openAccountData, type AccountData } from './accountData';

interface Props {
  /** Also the provider's `key`, so that nothing of one account stays mounted for the next. */
  userId: string;
  /** Shown while the database opens, and with the error if it does not. */
  Fallback: ComponentType<{ error: Error | null; onRetry(): void }>;
}

export function AccountProvider({ userId, Fallback, children }: PropsWithChildren<Props>) {
  const [data, setData] = useState<AccountData | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    if (!error) openAccountData(userId).then(setData, setError);
  }, [userId, error]);

  // The phone may have moved to another time zone since it was last looked at.
  useEffect(() => {
    if (!data) return;
    const recut = () =>
      recutSummaries(data.store).catch((cause) => console.warn('Days were not recut', cause));
    void recut();
    const resumed = AppState.addEventListener('change', (status) => status === 'active' && recut());
    return () => resumed.remove();
  }, [data]);

  if (!data) return <Fallback error={error} onRetry={() => setError(null)} />;
  return (
    <StoreContext value={data.store}>
      <QueryClientProvider client={data.client}>{children}</QueryClientProvider>
    </StoreContext>
  );
}
