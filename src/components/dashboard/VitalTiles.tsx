import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chart, Sparkline } from '@/components/charts';
import { QueryView, Row } from '@/components/shared';
import { useLatestReadings } from '@/hooks/useLatest';
import { useNow } from '@/hooks/useNow';
import { SECOND } from '@/lib/days';
import { METRICS, type Sample, type Vital } from '@/lib/samples';
import { recentValues, tileOf } from '@/lib/tiles';
import { t } from '@/locales';
import { VitalTile } from './VitalTile';

const TREND_MINUTES = 30;
// Window widths, in points at the standard text size.
const ROOM_FOR_TWO = 260;
const ROOM_FOR_TRENDS = 370;

const Trend = memo(function Trend({ samples, vital }: { samples: Sample[]; vital: Vital }) {
  return (
    <Chart still width={48} height={24} summary={t('dashboard.tile.trend', { count: TREND_MINUTES })}>
      <Sparkline values={recentValues(samples, vital, TREND_MINUTES)} quantity={vital} color="vitals" />
    </Chart>
  );
});

export function VitalTiles() {
  const latest = useLatestReadings();
  const now = useNow(SECOND);
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale >= ROOM_FOR_TWO ? 2 : 1;
  const rows = METRICS.flatMap((_, index) =>
    index % columns === 0 ? [METRICS.slice(index, index + columns)] : [],
  );

  return (
    <QueryView query={latest} height={200}>
      {({ samples, limits, alerts }) =>
        rows.map((row) => (
          <Row key={row[0]} align="stretch">
            {row.map((metric) => (
              <VitalTile
                key={metric}
                metric={metric}
                tile={tileOf(samples, metric, limits[metric], now)}
                alerting={alerts.some((alert) => alert.metric === metric)}
                everHeard={samples.length > 0}
                narrow={columns === 2 && width / fontScale < ROOM_FOR_TRENDS}
                trend={metric !== 'position' && <Trend samples={samples} vital={metric} />}
              />
            ))}
          </Row>
        ))
      }
    </QueryView>
  );
}
