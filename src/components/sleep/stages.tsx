import { StyleSheet, View } from 'react-native';
import { stageLook } from '@/components/charts';
import { Row, Swatch, Text, useTheme } from '@/components/shared';
import type { Format } from '@/lib/format';
import { DEEPEST_FIRST } from '@/lib/samples';
import type { StageMinutes } from '@/lib/sleep';
import { space } from '@/theme';

export const stagesOf = (sleep: StageMinutes) =>
  DEEPEST_FIRST.map((stage) => ({ ...stageLook(stage), minutes: sleep[`${stage}Min`] }));

export const stagesInWords = (sleep: StageMinutes, format: Format) =>
  stagesOf(sleep)
    .map(({ label, minutes }) => `${label} ${format.duration(minutes)}`)
    .join(', ');

/** Each stage's share of a sleep. */
export function StageBar({ sleep }: { sleep: StageMinutes }) {
  const { colors } = useTheme();
  const stages = stagesOf(sleep).filter(({ minutes }) => minutes > 0);
  return (
    <Row gap={2}>
      {stages.map(({ color, outline = color, minutes }) => (
        <View
          key={color}
          style={[
            styles.share,
            { flexGrow: minutes, backgroundColor: colors[color], borderColor: colors[outline] },
          ]}
        />
      ))}
    </Row>
  );
}

export function StageLegend() {
  return (
    <Row wrap gap={space.md} style={styles.legend}>
      {DEEPEST_FIRST.map(stageLook).map(({ label, color, outline }) => (
        <Row key={color} gap={space.xs}>
          <Swatch color={color} outline={outline} />
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  share: { height: 8, minWidth: 4, borderRadius: 3, borderWidth: 1 },
  legend: { paddingLeft: 13 },
});
