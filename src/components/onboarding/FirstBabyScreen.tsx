import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OtherWay } from '@/components/auth/OtherWay';
import { BabySetupScreen } from '@/components/family/BabySetupScreen';
import { JoinSheet } from '@/components/family/JoinSheet';
import { useAccountDeletion } from '@/components/settings/AccountDeletion';
import { AppFrame, Button, Row } from '@/components/shared';
import { t } from '@/locales';
import { SetupSteps } from './SetupSteps';
import { SignOutLink } from './SignOutLink';

export function FirstBabyScreen({ onAdded }: { onAdded: () => void }) {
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
        <Row wrap style={styles.account}>
          <SignOutLink />
          <Button
            small
            variant="text"
            tone="alert"
            label={t('settings.deleteAccount.title')}
            onPress={useAccountDeletion()}
          />
        </Row>
      </BabySetupScreen>
      {joining && <JoinSheet onClose={() => setJoining(false)} />}
    </AppFrame>
  );
}

const styles = StyleSheet.create({ account: { justifyContent: 'center' } });
