import type { PropsWithChildren, ReactNode } from 'react';
import { Chart } from '@/components/charts';
import { Card, Column, Divider, Text } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/locales';
import type { MetricHistory } from '@/services/vitalHistory';

interface Props extends PropsWithChildren {
  history: MetricHistory;
  title: string;
  help: string;
  summary: string;
  drawing: ReactNode;
}

/** A chart, the figures under it, and what they rest on. */
export function ChartCard({ history: { view, whole }, title, help, summary, drawing, children }: Props) {
  const format = useFormat();
  return (
    <Card dense>
      <Column gap={0}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {help}
        </Text>
      </Column>
      <Chart readsAbove height={270} summary={summary} subject={whole.from + whole.to}>
        {drawing}
      </Chart>
      <Divider />
      {children}
      <Text variant="caption" color="muted" center>
        {view === 'day'
          ? t('vitals.fromMinutes', { duration: format.duration(whole.stats?.readings ?? 0) })
          : t('vitals.fromDays', { count: whole.daysWithData })}
      </Text>
    </Card>
  );
}
