import { Chart, FlowChart } from '@/components/charts';
import { Card, Column, Divider, Hint, Row, Stat, Text } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { SECOND } from '@/lib/days';
import type { FlowPoint } from '@/lib/feeding';
import { minutesOf } from '@/lib/figures';
import type { Baby, Feed } from '@/lib/records';
import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import { ScoreParts } from './ScoreParts';

function Known({ label, kind, value }: { label: string; kind: Quantity; value: number | null }) {
  const format = useFormat();
  return value === null ? null : <Stat label={label} parts={format.parts(kind, value)} />;
}

function FlowCard({ feed, flow }: { feed: Feed; flow: FlowPoint[] }) {
  const format = useFormat();
  if (feed.avgFlowMlMin === null) return null;
  const summary = t('feeding.flowSummary', {
    duration: format.duration(minutesOf(feed)),
    average: format.quantity('flow', feed.avgFlowMlMin),
  });
  return (
    <Card dense>
      <Column gap={0}>
        <Text variant="subtitle">{t('feeding.flowTitle')}</Text>
        {flow.length > 0 && (
          <Text variant="caption" color="muted">
            {t('feeding.flowHelp', { unit: format.unit('flow') })}
          </Text>
        )}
      </Column>
      {flow.length > 0 ? (
        <Chart readsAbove height={170} summary={summary}>
          <FlowChart
            points={flow.flatMap(({ ts, flowMlMin: value }) =>
              value === null ? [] : { at: ts * SECOND, value },
            )}
          />
        </Chart>
      ) : (
        <Hint>{t(feed.ongoing ? 'feeding.flowLater' : 'feeding.noFlow')}</Hint>
      )}
      <Divider />
      <Row wrap>
        <Known label={t('feeding.averageFlow')} kind="flow" value={feed.avgFlowMlMin} />
        <Known label={t('feeding.peakFlow')} kind="flow" value={feed.peakFlowMlMin} />
      </Row>
    </Card>
  );
}

export function BottleDetail({ feed, baby, flow }: { feed: Feed; baby: Baby; flow: FlowPoint[] }) {
  const format = useFormat();
  const { initialMl, suckedMl } = feed;
  const refilled = (suckedMl ?? 0) > (initialMl ?? 0);
  const taken =
    initialMl === null || refilled
      ? t('feeding.taken')
      : t('feeding.takenOf', { initial: format.quantity('volume', initialMl) });
  return (
    <>
      <Card dense tone="feeding">
        <Row wrap>
          <Known label={taken} kind="volume" value={suckedMl} />
          <Known label={t('sessions.duration')} kind="duration" value={minutesOf(feed) || null} />
          <Known label={t('feeding.temperature')} kind="milkTemp" value={feed.liquidTempC} />
        </Row>
      </Card>
      <FlowCard feed={feed} flow={flow} />
      <ScoreParts feed={feed} baby={baby} />
    </>
  );
}
