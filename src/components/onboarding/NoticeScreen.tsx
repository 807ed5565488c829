import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Checkbox,
  Column,
  FormError,
  HeaderCard,
  Row,
  RowGroup,
  Screen,
  Text,
  TintedIcon,
} from '@/components/shared';
import { useStoreAction } from '@/hooks/useStoreAction';
import { failureMessage } from '@/lib/failure';
import { t } from '@/locales';
import type { Identity } from '@/services/auth/identity';
import { acceptNotice } from '@/services/family/profile';
import { phoneUnits } from '@/services/phoneLocale';
import { space } from '@/theme';
import { SetupSteps } from './SetupSteps';
import { SignOutLink } from './SignOutLink';

const POINTS = [
  { name: 'patterns', icon: 'chart-line', tone: 'accent' },
  { name: 'misses', icon: 'bell-outline', tone: 'warning' },
  { name: 'trust', icon: 'phone-outline', tone: 'vitals' },
] as const;

export function NoticeScreen({ identity }: { identity: Identity }) {
  const [understood, setUnderstood] = useState(false);
  const [pressedEarly, setPressedEarly] = useState(false);
  const accept = useStoreAction((tx) => acceptNotice(tx, identity, phoneUnits()));
  return (
    <Screen header={<SetupSteps step={1} />}>
      <HeaderCard
        eyebrow={t('account.notice.eyebrow')}
        title={t('account.notice.title')}
        subtitle={t('account.notice.subtitle')}
      />
      <RowGroup>
        {POINTS.map(({ name, icon, tone }) => (
          <Row key={name} align="flex-start" gap={space.md} style={styles.point}>
            <TintedIcon icon={icon} tone={tone} size={44} />
            <Column grow gap={2}>
              <Text variant="subtitle">{t(`account.notice.${name}.title`)}</Text>
              <Text color="secondary">{t(`account.notice.${name}.text`)}</Text>
            </Column>
          </Row>
        ))}
      </RowGroup>
      <Column style={styles.consent}>
        <Checkbox label={t('account.notice.understand')} checked={understood} onChange={setUnderstood} />
        {pressedEarly && !understood && <FormError message={t('account.notice.tickFirst')} />}
        <FormError message={accept.error && failureMessage(accept.error)} />
        <Button
          label={t('account.notice.accept')}
          loading={accept.isPending}
          onPress={() => (understood ? accept.mutate() : setPressedEarly(true))}
        />
        <SignOutLink />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  point: { paddingVertical: space.gutter },
  consent: { marginTop: 'auto', paddingTop: space.sm },
});
