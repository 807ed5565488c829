import type { PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import { Card, Column, Row, Switch, Text, TintedIcon } from '@/components/shared';
import { METRIC_ICONS } from '@/components/vitals/metricIcons';
import { useBaby } from '@/context/baby';
import { useAuthor } from '@/hooks/useAuthor';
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

function SetBy({ ownerId, at }: { ownerId: string; at: number }) {
  const format = useFormat();
  const { mine, name } = useAuthor({ babyId: useBaby().id, ownerId });
  return (
    <Text variant="caption" color="muted">
      {t(mine ? 'notify.setByYou' : 'notify.setBy', { name, when: format.dateTime(at) })}
    </Text>
  );
}

export function RuleCard({ control, metric, inForce: { setBy, setAt }, title, detail, children }: Props) {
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
      {setBy !== null && setAt !== null && <SetBy ownerId={setBy} at={setAt} />}
    </Card>
  );
}
