import { Overlay } from '@adapters/overlay';
import { Stack } from 'expo-router';
import { AlertBanners } from '@/components/alerts/AlertBanners';
import { LostBabyToast } from '@/components/family/LostBabyToast';
import { FirstRunGate } from '@/components/onboarding/FirstRunGate';
import { OpeningScreen } from '@/components/onboarding/WaitingScreens';
import { AccountDeletion } from '@/components/settings/AccountDeletion';
import { AppFrame } from '@/components/shared';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { UnsavedNotice } from '@/components/sync/UnsavedNotice';
import { AccountProvider } from '@/context/AccountProvider';
import { MonitorProvider } from '@/context/monitor';
import { useSession } from '@/context/session';
import { SyncProvider } from '@/context/sync';

function Screens() {
  const banners = (
    <>
      <AlertBanners />
      <OfflineBanner />
      <UnsavedNotice />
    </>
  );
  return (
    <MonitorProvider>
      <AppFrame banners={banners}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        <Overlay />
      </AppFrame>
    </MonitorProvider>
  );
}

export default function AppLayout() {
  const { identity } = useSession();
  if (!identity) return null;
  return (
    <AccountProvider key={identity.id} userId={identity.id} Fallback={OpeningScreen}>
      <SyncProvider>
        <AccountDeletion identity={identity}>
          <FirstRunGate identity={identity}>
            <Screens />
          </FirstRunGate>
        </AccountDeletion>
        <LostBabyToast />
      </SyncProvider>
    </AccountProvider>
  );
}
