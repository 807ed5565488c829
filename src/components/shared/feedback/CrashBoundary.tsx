import type { ErrorBoundaryProps } from 'expo-router';
import { t } from '@/locales';
import { BackHeader, goBack } from '../layout/Headers';
import { Screen } from '../layout/Screen';
import { ErrorState } from './States';

/** Stands in for one screen that threw. The layouts above it, and so the monitor, keep running. */
export function CrashBoundary({ retry }: ErrorBoundaryProps) {
  const leave = () => {
    goBack();
    // A tab stays mounted after it is left, and should start afresh on return.
    void retry();
  };
  return (
    <Screen header={<BackHeader title={t('common.crashTitle')} onBack={leave} />}>
      <ErrorState message={t('common.crashMessage')} onRetry={retry} />
    </Screen>
  );
}
