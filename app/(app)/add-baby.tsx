import { router } from 'expo-router';
import { BabySetupScreen } from '@/components/family/BabySetupScreen';
import { BackHeader } from '@/components/shared';
import { t } from '@/locales';

export default function AddBaby() {
  return (
    <BabySetupScreen
      header={<BackHeader title={t('account.baby.anotherTitle')} />}
      onAdded={() => router.replace('/pairing')}
    />
  );
}
