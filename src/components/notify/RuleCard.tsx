import type { PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import { Card, Column, Row, Switch, Text, TintedIcon } from '@/components/shared';
import { METRIC_ICONS } from '@/components/vitals/metricIcons';
import { useUser } from '@/context/account';
import { useBaby } from '@/context/baby';
import { useFamily } from '@/hooks/useFamily';
import { useFormat } from '@/hooks/useFormat';
import type { LimitsControl } from '@/hooks/useLimitsForm';
import type { Metric } from '@/lib/samples';
import { t } from '@/locales';
import type { LimitInForce } from '@/services/alerts';

interface Props extends PropsWithChildren {
  control: LimitsControl;
  metric: Metric;
  inForce: LimitInForce;
  title: string;
  detail: { on: string; off: string };
}

function SetBy({ setBy, setAt }: LimitInForce) {
  const format = useFormat();
  const user = useUser();
  const { data: family } = useFamily(useBaby().id);
  if (setAt === null || !family) return null;
  const member = family.members.find(({ userId }) => userId === setBy);
  const name = setBy === user.id ? t('notify.you') : (member?.displayName ?? t('notify.formerMember'));
  return (
    <Text variant="caption" color="muted">
      {t('notify.setBy', { name, when: format.dateTime(setAt) })}
    </Text>
  );
}

export function RuleCard({ control, metric, inForce, title, detail, children }: Props) {
  const { field: enabled } = useController({ control, name: `${metric}.enabled`, rules: { deps: metric } });
  return (
    <Card dense>
      <Row gap={12}>
        <TintedIcon icon={METRIC_ICONS[metric]} tone="vitals" />
        <Column grow gap={0}>
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {enabled.value ? detail.on : detail.off}
          </Text>
        </Column>
        <Switch
          label={t('notify.switchLabel', { name: title })}
          value={enabled.value}
          onChange={enabled.onChange}
        />
      </Row>
      {children}
      <SetBy {...inForce} />
    </Card>
  );
}
