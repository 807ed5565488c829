import { StyleSheet } from 'react-native';
import { Column, Text } from '@/components/shared';
import { t } from '@/locales';
import type { Tone } from '@/theme';

/** The score at the end of a session's row. One in progress has none yet. */
export function RowScore({
  score,
  inProgress,
  tone,
}: {
  score: number | null;
  inProgress: boolean;
  tone: Tone;
}) {
  if (inProgress || score === null) return null;
  return (
    <Column gap={0} align="center" style={styles.score}>
      <Text variant="figure" color={tone}>
        {score}
      </Text>
      <Text variant="caption" color="muted">
        {t('sessions.score')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ score: { minWidth: 38, marginRight: -6 } });
