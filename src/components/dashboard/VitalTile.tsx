import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, HeroNumber, Icon, makeStyles, Row, Text, type IconName } from '@/components/shared';
import { METRIC_ICONS } from '@/components/vitals/metricIcons';
import { useFormat } from '@/hooks/useFormat';
import type { Format } from '@/lib/format';
import type { Metric } from '@/lib/samples';
import type { Tile } from '@/lib/tiles';
import { t } from '@/locales';
import { space, type ColorName } from '@/theme';
import { typography } from '@/typography';

interface Props {
  metric: Metric;
  tile: Tile;
  /** An alert on this metric has not resolved, acknowledged or not. */
  alerting: boolean;
  /** Whether the baby has any sample at all. */
  everHeard: boolean;
  narrow: boolean;
  /** Shown only beside a live reading that needs no attention. */
  trend: ReactNode;
}

const FLAG_ICONS = {
  high: 'arrow-up',
  low: 'arrow-down',
  alert: 'alert',
} satisfies Record<string, IconName>;

const AGE_WORDS = { live: 'updated', stale: 'notLive', missing: 'last' } as const;

function flagOf({ tile, alerting }: Props): keyof typeof FLAG_ICONS | null {
  if (tile.outside === 'high' || tile.outside === 'low') return tile.outside;
  return alerting || tile.outside ? 'alert' : null;
}

function valueOf(
  { metric, tile: { state, reading } }: Props,
  format: Format,
): { value: string; unit?: string } {
  if (state === 'missing') return { value: t('dashboard.tile.noReading') };
  if (typeof reading?.value === 'string') return { value: t(`vitals.position.${reading.value}`) };
  return reading && metric !== 'position' ? format.parts(metric, reading.value)[0]! : { value: '–' };
}

function ageOf({ tile: { state, reading }, everHeard }: Props, format: Format): string {
  if (!reading && state === 'missing') return t('dashboard.tile.checkSensor');
  if (!reading) return t(everHeard ? 'dashboard.tile.nothingRecent' : 'dashboard.tile.nothingYet');
  if (reading.age === null) return t('dashboard.tile.clockOff');
  return t(`dashboard.tile.${AGE_WORDS[state]}`, {
    ago: format.ago(reading.age),
  });
}

export function VitalTile(props: Props) {
  const { metric, tile, narrow } = props;
  const styles = useStyles();
  const format = useFormat();
  const live = tile.state === 'live';
  const marked = props.alerting || tile.outside !== null;
  const ink = (calm: ColorName) => (!live ? 'muted' : marked ? 'alert' : calm);

  const name = t(`vitals.name.${metric}`);
  const { value, unit } = valueOf(props, format);
  const flag = flagOf(props);
  const flagText = flag && t(`dashboard.tile.${flag}`);
  const age = ageOf(props, format);
  const wordsVariant = narrow || tile.state === 'missing' ? 'figure' : 'heading';

  return (
    <Card
      dense
      testID={`tile-${metric}`}
      aria-label={[name, unit ? `${value} ${unit}` : value, flagText, age].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/vital/${metric}`)}
      style={[styles.tile, !live && styles.stale, marked && styles.marked]}
    >
      <Row gap={space.xs}>
        <Icon name={METRIC_ICONS[metric]} size={18} color={ink('vitals')} />
        <Text variant="label" color={ink('secondary')}>
          {narrow && metric === 'skinTemp' ? t('dashboard.tile.skinTempShort') : name}
        </Text>
      </Row>
      <Row spread wrap gap={0} style={styles.reading}>
        <HeroNumber value={value} unit={unit} color={ink('text')} variant={unit ? 'hero' : wordsVariant} />
        {flag ? (
          <Row gap={2}>
            <Icon name={FLAG_ICONS[flag]} size={14} color="alert" />
            <Text variant="captionStrong" color="alert">
              {flagText}
            </Text>
          </Row>
        ) : (
          live && !narrow && props.trend
        )}
      </Row>
      <Text variant={tile.state === 'stale' && tile.reading ? 'captionStrong' : 'caption'} color="muted">
        {age}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { flex: 1, gap: 0, paddingVertical: space.sm },
  reading: { flexGrow: 1, minHeight: typography.hero.lineHeight, alignContent: 'center' },
  stale: {
    backgroundColor: colors.stale,
    borderColor: colors.outline,
    borderStyle: 'dashed',
    boxShadow: 'none',
  },
  marked: { borderColor: colors.alert },
}));
