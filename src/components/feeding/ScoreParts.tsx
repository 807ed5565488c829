import { ScoreCard } from '@/components/sessions/ScoreCard';
import { Column, Hint, ProgressBar, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useInProgress } from '@/hooks/useInProgress';
import { FLOW_POINTS, FULL_FLOW_ML_MIN, MIN_SCORED_ML, scoreOf, VOLUME_POINTS } from '@/lib/feeding';
import type { Baby, Feed } from '@/lib/records';
import { roundTo } from '@/lib/units';
import { t } from '@/locales';

function Part({
  label,
  reason,
  points,
  most,
}: {
  label: string;
  reason: string;
  points: number;
  most: number;
}) {
  return (
    <Column gap={4}>
      <Row spread>
        <Text color="secondary">{label}</Text>
        <Text variant="strong">{t('feeding.points', { points, most })}</Text>
      </Row>
      <ProgressBar tone="feeding" label={label} progress={points / most} />
      <Text variant="caption" color="muted">
        {reason}
      </Text>
    </Column>
  );
}

/** How a bottle feed's score came about, or why it has none. */
export function ScoreParts({ feed, baby }: { feed: Feed; baby: Baby }) {
  const { suckedMl, avgFlowMlMin, score } = feed;
  const format = useFormat();
  const parts = scoreOf(feed, baby.birthDate);

  if (useInProgress(feed)) return <Hint>{t('sessions.scoredAtEnd')}</Hint>;
  if (suckedMl === null || avgFlowMlMin === null) return <Hint>{t('feeding.noFlowScore')}</Hint>;
  if (!parts || score === null)
    return <Hint>{t('feeding.tooSmall', { least: format.quantity('volume', MIN_SCORED_ML) })}</Hint>;

  // The flow takes the rounding, so that the two parts add up to the score.
  const volumePoints = roundTo(parts.volumePoints);
  return (
    <ScoreCard subject="feeding" score={score}>
      <Part
        label={t('feeding.amountPart')}
        points={volumePoints}
        most={VOLUME_POINTS}
        reason={t('feeding.amountReason', {
          taken: format.quantity('volume', suckedMl),
          expected: format.quantity('volume', parts.expectedMl),
        })}
      />
      <Part
        label={t('feeding.flowPart')}
        points={parts.score - volumePoints}
        most={FLOW_POINTS}
        reason={t('feeding.flowReason', {
          average: format.quantity('flow', avgFlowMlMin),
          full: format.quantity('flow', FULL_FLOW_ML_MIN),
        })}
      />
      {parts.score !== score && <Hint>{t('feeding.scoredAtOtherAge')}</Hint>}
    </ScoreCard>
  );
}
