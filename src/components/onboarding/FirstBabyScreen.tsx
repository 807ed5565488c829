import { useState } from 'react';
import { OtherWay } from '@/components/auth/OtherWay';
import { BabySetupScreen } from '@/components/family/BabySetupScreen';
import { JoinSheet } from '@/components/family/JoinSheet';
import { AppFrame } from '@/components/shared';
import { t } from '@/locales';
import { SetupSteps } from './SetupSteps';
import { SignOutLink } from './SignOutLink';

export function FirstBabyScreen({ onAdded }: { onAdded: (babyId: string) => void }) {
  const [joining, setJoining] = useState(false);
  return (
    <AppFrame>
      <BabySetupScreen
        header={<SetupSteps step={2} />}
        otherWay={
          <OtherWay
            question={t('account.baby.invited')}
            label={t('account.join.title')}
            onPress={() => setJoining(true)}
          />
        }
        onAdded={onAdded}
      >
        <SignOutLink />
      </BabySetupScreen>
      {joining && <JoinSheet onClose={() => setJoining(false)} />}
    </AppFrame>
  );
}
