import { missingSettings } from '@adapters/cloud';
import { Stack } from 'expo-router';
import { MissingSettingsScreen } from '@/components/auth/MissingSettingsScreen';
import { CrashBoundary, UiProviders } from '@/components/shared';
import { ArrivalProvider } from '@/context/arrival';
import { CloudProvider } from '@/context/cloud';
import { SessionProvider, useSession } from '@/context/session';

export const unstable_settings = { screenErrorBoundary: CrashBoundary };

function Routes() {
  const signedIn = useSession().identity !== null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <UiProviders>
      {missingSettings.length > 0 ? (
        <MissingSettingsScreen names={missingSettings} />
      ) : (
        <CloudProvider>
          <SessionProvider>
            <ArrivalProvider>
              <Routes />
            </ArrivalProvider>
          </SessionProvider>
        </CloudProvider>
      )}
    </UiProviders>
  );
}
