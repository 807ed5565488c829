import { memo } from 'react';
import { ListRow } from '@/components/shared';
import { useMemberName } from '@/hooks/useFamily';
import { useFormat } from '@/hooks/useFormat';
import { MINUTE } from '@/lib/days';
import type { Format } from '@/lib/format';
import { t } from '@/locales';
import type { Alert } from '@/services/alerts';

function acknowledgement({ acknowledgedAt }: Alert, name: string | undefined, format: Format) {
  if (acknowledgedAt === null) return null;
  const time = format.time(acknowledgedAt);
  return name ? t('vitals.alerts.acknowledgedBy', { name, time }) : t('vitals.alerts.acknowledged', { time });
}

/** It names the limit that was in force at the time, which may not be the line on the chart. */
export const AlertRow = memo(function AlertRow({ dated, ...alert }: Alert & { dated: boolean }) {
  const { metric, side, startAt, endedAt } = alert;
  const format = useFormat();
  const acknowledger = useMemberName(alert.babyId, alert.acknowledgedBy);
  const quantity = (value: number | null) =>
    value === null || metric === 'position' ? '' : format.quantity(metric, value);

  const what = t(`vitals.alerts.${side}`, { limit: quantity(alert.limit) });
  const start = format.time(startAt);
  const lines = [
    endedAt === null
      ? t('vitals.alerts.open', { start })
      : t('vitals.alerts.ended', { start, end: format.time(endedAt) }),
    alert.extreme !== null && t('vitals.alerts.reached', { reading: quantity(alert.extreme) }),
    alert.missed && t('vitals.alerts.missed'),
    acknowledgement(alert, acknowledger, format),
  ];
  return (
    <ListRow
      icon="alert"
      tone="alert"
      title={
        endedAt === null
          ? what
          : t('vitals.alerts.lasted', { what, duration: format.duration((endedAt - startAt) / MINUTE) })
      }
      detail={lines.filter(Boolean).join('\n')}
      right={dated ? format.date(startAt, 'dayMonth') : undefined}
    />
  );
});
