import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RowScore } from '@/components/sessions/RowScore';
import { Column, ListRow, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import { useInProgress } from '@/hooks/useInProgress';
import { daySpan, type Day } from '@/lib/days';
import { minutesOf, overlapOf } from '@/lib/figures';
import type { Sleep } from '@/lib/records';
import { t } from '@/locales';
import { StageBar } from './stages';

/** A sleep across midnight is listed under both days, and says how much of it counts toward this one. */
export const SleepRow = memo(function SleepRow({ sleep, day }: { sleep: Sleep; day: Day }) {
  const format = useFormat();
  const inProgress = useInProgress(sleep);
  const duration = format.duration(minutesOf(sleep));
  const minutesOnDay = minutesOf(overlapOf(sleep, daySpan(day)));
  return (
    <ListRow
      title={
        <Row spread wrap gap={2}>
          <Text variant="strong" color={inProgress ? 'sleep' : 'text'}>
            {inProgress
              ? t('sleep.asleepSince', { time: format.time(sleep.startAt) })
              : format.timeRange(sleep.startAt, sleep.endAt)}
          </Text>
          <Text color="secondary">{inProgress ? t('sleep.soFar', { duration }) : duration}</Text>
        </Row>
      }
      detail={
        <Column gap={4} style={styles.detail}>
          <StageBar sleep={sleep} />
          {minutesOnDay < minutesOf(sleep) && (
            <Text variant="caption" color="muted">
              {t('sleep.onThisDay', { duration: format.duration(minutesOnDay) })}
            </Text>
          )}
        </Column>
      }
      right={<RowScore score={sleep.score} inProgress={inProgress} tone="sleep" />}
      chevron
      onPress={() => router.navigate(`/sleep-session/${sleep.id}`)}
    />
  );
});

const styles = StyleSheet.create({ detail: { paddingTop: 4 } });
