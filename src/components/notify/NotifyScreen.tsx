import type { ReactNode } from 'react';
import {
  BackHeader,
  Button,
  ErrorState,
  FormError,
  Hint,
  Row,
  Screen,
  Skeleton,
  Text,
  useLeaveGuard,
  useToast,
} from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useFormat } from '@/hooks/useFormat';
import { useLimitsForm } from '@/hooks/useLimitsForm';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { DEFAULT_LIMITS } from '@/lib/alerts';
import type { Format } from '@/lib/format';
import { VITALS, type Vital } from '@/lib/samples';
import { t } from '@/locales';
import { limitsInForce, type LimitsInForce } from '@/services/alerts';
import { PermissionBanner, PhoneChecks, SensorBanner } from './Delivery';
import { LimitFields } from './LimitFields';
import { RuleCard } from './RuleCard';

function defaultsLine(vital: Vital, format: Format): string {
  const [low, high] = [DEFAULT_LIMITS[vital].low, DEFAULT_LIMITS[vital].high].map(
    (limit) => limit && format.value(vital, limit),
  );
  return t(high ? 'notify.defaultRange' : 'notify.defaultLow', { unit: format.unit(vital), low, high });
}

function LimitsForm({ header, inForce }: { header: ReactNode; inForce: LimitsInForce }) {
  const { id, name } = useBaby();
  const format = useFormat();
  const toast = useToast();
  const { control, dirty, busy, failure, refused, submit, fillDefaults } = useLimitsForm(id, inForce, () =>
    toast(t('notify.saved')),
  );
  useLeaveGuard(dirty, t('notify.unsaved'));

  // A refused field may have scrolled out of sight, so the footer names it.
  const names = refused.map((vital) => t(`vitals.name.${vital}`)).join(', ');
  const footer = (
    <>
      <FormError message={names ? t('notify.errors.notSaved', { names }) : failure} />
      <Row wrap gap={8}>
        <Button variant="tonal" label={t('notify.useDefaults')} onPress={fillDefaults} />
        <Button grow label={t('notify.save')} loading={busy} onPress={submit} />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PermissionBanner />
      <SensorBanner />
      <Text color="secondary">{t('notify.intro')}</Text>
      {VITALS.map((vital) => (
        <RuleCard
          key={vital}
          control={control}
          metric={vital}
          inForce={inForce[vital]}
          title={t(`vitals.name.${vital}`)}
          detail={{ on: defaultsLine(vital, format), off: t('notify.off') }}
        >
          <LimitFields control={control} vital={vital} />
        </RuleCard>
      ))}
      <RuleCard
        control={control}
        metric="position"
        inForce={inForce.position}
        title={t('notify.prone.title')}
        detail={{ on: t('notify.prone.on', { name }), off: t('notify.prone.off', { name }) }}
      />
      <Hint>{t('notify.reach', { name })}</Hint>
      <PhoneChecks />
    </Screen>
  );
}

export function NotifyScreen() {
  const { id, name } = useBaby();
  const limits = useStoreQuery(['limits', id], (db) => limitsInForce(db, id));
  const header = <BackHeader title={t('notify.title')} subtitle={t('notify.subtitle', { name })} />;
  if (limits.data) return <LimitsForm key={id} header={header} inForce={limits.data} />;
  return (
    <Screen header={header}>
      {limits.isError ? <ErrorState onRetry={limits.refetch} /> : <Skeleton height={420} />}
    </Screen>
  );
}
