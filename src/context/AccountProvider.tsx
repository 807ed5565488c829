import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ComponentType, type PropsWithChildren } from 'react';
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

  if (!data) return <Fallback error={error} onRetry={() => setError(null)} />;
  return (
    <StoreContext value={data.store}>
      <QueryClientProvider client={data.client}>{children}</QueryClientProvider>
    </StoreContext>
  );
}
