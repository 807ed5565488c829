import { Overlay } from '@adapters/overlay';
import { Stack } from 'expo-router';
import { FirstRunGate } from '@/components/onboarding/FirstRunGate';
import { OpeningScreen } from '@/components/onboarding/WaitingScreens';
import { AppFrame } from '@/components/shared';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { AccountProvider } from '@/context/AccountProvider';
import { useSession } from '@/context/session';
import { SyncProvider } from '@/context/sync';

export default function AppLayout() {
  const { identity } = useSession();
  if (!identity) return null;
  return (
    <AccountProvider key={identity.id} userId={identity.id} Fallback={OpeningScreen}>
      <SyncProvider>
        <FirstRunGate identity={identity}>
          <AppFrame banners={<OfflineBanner />}>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Screen name="(tabs)" />
            </Stack>
            <Overlay />
          </AppFrame>
        </FirstRunGate>
      </SyncProvider>
    </AccountProvider>
  );
}
