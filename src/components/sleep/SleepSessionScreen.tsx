import { sum } from 'd3-array';
import { useLocalSearchParams } from 'expo-router';
import { Chart, Hypnogram } from '@/components/charts';
import { ScoreCard } from '@/components/sessions/ScoreCard';
import { SessionHeader } from '@/components/sessions/SessionHeader';
import {
  Card,
  Column,
  EmptyState,
  Hint,
  LegendRow,
  QueryView,
  Row,
  Screen,
  SectionTitle,
  Stat,
  Text,
} from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useInProgress } from '@/hooks/useInProgress';
import { useSleep } from '@/hooks/useSessions';
import { minutesOf } from '@/lib/figures';
import type { Sleep } from '@/lib/records';
import { t } from '@/locales';
import { StageBar, stagesInWords, stagesOf } from './stages';

function HypnogramCard({ sleep }: { sleep: Sleep }) {
  const format = useFormat();
  if (!sleep.stages) return <Hint>{t('sleep.noHypnogram')}</Hint>;
  const times = format.timeRange(sleep.startAt, sleep.endAt);
  return (
    <Card dense>
      <Column gap={0}>
        <Text variant="subtitle">{t('sleep.hypnogram')}</Text>
        <Text variant="caption" color="muted">
          {t('sleep.hypnogramHelp')}
        </Text>
      </Column>
      <Chart
        readsAbove
        height={170}
        summary={t('sleep.hypnogramSummary', { times, stages: stagesInWords(sleep, format) })}
      >
        <Hypnogram sleeps={[sleep]} />
      </Chart>
    </Card>
  );
}

function Term({ label, minutes }: { label: string; minutes: number }) {
  const format = useFormat();
  return (
    <Row accessible>
      <Column grow>
        <Text color="secondary">{label}</Text>
      </Column>
      <Text variant="strong">{`${format.number(minutes, 0, 1)} ${format.unit('minutes')}`}</Text>
    </Row>
  );
}

function SleepDetail({ sleep }: { sleep: Sleep }) {
  const format = useFormat();
  const inProgress = useInProgress(sleep);
  const stages = stagesOf(sleep);
  const staged = sum(stages, ({ minutes }) => minutes);
  const unstaged = minutesOf(sleep) - staged;
  return (
    <>
      <Card dense tone="sleep">
        <Row wrap>
          <Stat
            label={t(inProgress ? 'sleep.asleepFor' : 'sessions.duration')}
            parts={format.parts('duration', minutesOf(sleep))}
          />
          {!inProgress && <Stat label={t('sleep.score')} parts={format.parts('score', sleep.score)} />}
        </Row>
      </Card>
      <HypnogramCard sleep={sleep} />

      <SectionTitle title={t('sleep.stagesTitle')} />
      <Card>
        <StageBar sleep={sleep} />
        {stages.map(({ minutes, label, color, outline }) => (
          <LegendRow
            key={color}
            color={color}
            outline={outline}
            label={`${label} · ${format.percent(minutes / (staged || 1))}`}
            value={format.duration(minutes)}
          />
        ))}
        {unstaged >= 1 && <Hint>{t('sleep.unstaged', { duration: format.duration(unstaged) })}</Hint>}
      </Card>

      {inProgress ? (
        <Hint>{t('sessions.scoredAtEnd')}</Hint>
      ) : (
        <ScoreCard subject="sleep" score={sleep.score}>
          <Term label={t('sleep.inFull')} minutes={sleep.deepMin + sleep.remMin} />
          <Term label={t('sleep.inHalf')} minutes={sleep.lightMin / 2} />
          <Term label={t('sleep.outOf')} minutes={staged} />
        </ScoreCard>
      )}
    </>
  );
}

export function SleepSessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSleep(id);
  return (
    <Screen
      header={<SessionHeader title={t('sleep.title')} baby={query.data?.baby} session={query.data?.sleep} />}
    >
      <QueryView query={query} height={360}>
        {(found) =>
          found ? (
            <SleepDetail sleep={found.sleep} />
          ) : (
            <EmptyState
              icon="weather-night"
              tone="sleep"
              title={t('sleep.goneTitle')}
              message={t('sleep.goneMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
