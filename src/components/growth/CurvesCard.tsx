import { StyleSheet } from 'react-native';
import { Chart, GrowthChart } from '@/components/charts';
import { Card, Column, Divider, HeroNumber, Hint, Row, Text } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import {
  gainBetween,
  gainQuantity,
  growthAge,
  type Gain,
  type GrowthPoint,
  type Measure,
} from '@/lib/growth';
import { t } from '@/locales';
import { ageNote } from './ageNote';

function GainFigure({ measure, gain }: { measure: Measure; gain: Gain }) {
  const format = useFormat();
  const { birthDate } = useBaby();
  const kind = gainQuantity(measure);
  const since = format.date(gain.since, gain.days < 365 ? 'dayMonth' : 'dayMonthYear');
  return (
    <Column accessible grow gap={0}>
      <Text variant="caption" color="muted">
        {gain.since === birthDate ? t('growth.sinceBirth') : t('growth.since', { date: since })}
      </Text>
      <Text variant="figure">{format.change(kind, gain.change)}</Text>
      <Text variant="caption" color="muted">
        {t('growth.changeOver', { count: gain.days })}
      </Text>
      {gain.perWeek !== null && (
        <Text variant="captionStrong" color="accent">
          {t('growth.perWeek', { change: format.changeValue(kind, gain.perWeek), unit: format.unit(kind) })}
        </Text>
      )}
    </Column>
  );
}

/** One measure: its latest value, its points on the curves, and the gain since the last and the first one. */
export function CurvesCard({ measure, points }: { measure: Measure; points: GrowthPoint[] }) {
  const baby = useBaby();
  const format = useFormat();
  const today = useToday();
  const age = growthAge(baby, today);
  const [first, latest] = [points[0], points.at(-1)];
  const note = ageNote(baby, latest?.date ?? today);
  const place =
    latest && (latest.percentile === null ? t('growth.noPercentile') : format.percentile(latest.percentile));
  const curves = t(`growth.curves.${baby.sex}`);
  const summary = t('growth.chartSummary', {
    measure: t(`growth.measure.${measure}`),
    count: points.length,
    latest: latest && `${format.quantity(measure, latest.value)}, ${place}`,
  });

  return (
    <Card dense>
      <Row>
        {latest ? (
          <HeroNumber parts={format.parts(measure, latest.value)} />
        ) : (
          <Text variant="heading" color="muted">
            {t('common.noData')}
          </Text>
        )}
        <Column grow gap={0}>
          {place ? (
            <Text variant="strong" color="accent" style={styles.right}>
              {place}
            </Text>
          ) : null}
          <Text variant="caption" color="muted" style={styles.right}>
            {latest ? `${format.date(latest.date, 'dayMonth')} · ${curves}` : curves}
          </Text>
        </Column>
      </Row>
      <Chart height={230} summary={summary} subject={measure}>
        <GrowthChart
          sex={baby.sex}
          measure={measure}
          points={points}
          ageDays={age.days}
          corrected={age.corrected || first?.corrected}
        />
      </Chart>
      {note ? <Hint>{note}</Hint> : null}
      {first && latest?.gain && (
        <>
          <Divider />
          <Row align="flex-start">
            <GainFigure measure={measure} gain={latest.gain} />
            {first.date !== latest.gain.since && (
              <GainFigure measure={measure} gain={gainBetween(first, latest)} />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ right: { textAlign: 'right' } });
