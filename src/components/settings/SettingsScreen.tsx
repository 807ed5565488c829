import Constants from 'expo-constants';
import { SensorSettings } from '@/components/sensors/SensorSettings';
import { BackHeader, Column, Screen, Text, WellnessLine } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { t } from '@/locales';
import { AccountSection } from './AccountSection';
import { BabySection } from './BabySection';
import { FamilySection } from './FamilySection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen() {
  // The key closes any open sheet when the shown baby changes, so that none can act on the wrong one.
  return (
    <Screen key={useBaby().id} header={<BackHeader title={t('settings.title')} />}>
      <BabySection />
      <FamilySection />
      <SensorSettings />
      <ProfileSection />
      <AccountSection />
      <Column gap={2}>
        <Text variant="captionStrong" color="muted" center>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
        <WellnessLine />
      </Column>
    </Screen>
  );
}
