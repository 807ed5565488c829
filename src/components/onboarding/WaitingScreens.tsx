import { reloadAppAsync } from 'expo';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Column, ErrorState, Mark, Screen, Spinner, Text } from '@/components/shared';
import { useSync } from '@/context/sync';
import { failureMessage } from '@/lib/failure';
import { t } from '@/locales';
import { space } from '@/theme';
import { SignOutLink } from './SignOutLink';

function Middle({ children }: PropsWithChildren) {
  return <Column style={styles.middle}>{children}</Column>;
}

/** Carries on from the splash screen while the account's data opens. */
export function OpeningScreen({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  // A browser lets one tab hold the database, and a tab that was refused it must reload.
  const inBrowser = Platform.OS === 'web';
  return (
    <Screen footer={error && <SignOutLink />}>
      <Middle>
        {error ? (
          <ErrorState
            message={failureMessage(
              error,
              t(inBrowser ? 'account.opening.otherTab' : 'account.opening.failed'),
            )}
            onRetry={inBrowser ? reloadAppAsync : onRetry}
          />
        ) : (
          <Column accessible role="progressbar" aria-label={t('account.opening.loading')}>
            <Mark size={112} />
          </Column>
        )}
      </Middle>
    </Screen>
  );
}

export function FetchingScreen() {
  const { offline } = useSync();
  return (
    <Screen footer={<SignOutLink />}>
      <Middle>
        <Mark size={112} />
        <Text variant="heading" role="heading" center>
          {t(offline ? 'account.opening.offlineTitle' : 'account.opening.fetchingTitle')}
        </Text>
        <Text color="secondary" center>
          {t(offline ? 'account.opening.offline' : 'account.opening.fetching')}
        </Text>
        <Spinner />
      </Middle>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
});
