import { router } from 'expo-router';
import { Card, Chip, Divider, Row, Screen } from '@/components/shared';
import { t } from '@/locales';
import { ActivityRing } from './ActivityRing';
import { FeedInProgress } from './FeedInProgress';
import { LastSessions } from './LastSessions';
import { TodayHeader } from './TodayHeader';
import { VitalTiles } from './VitalTiles';

export function DashboardScreen() {
  return (
    <Screen>
      <TodayHeader />
      <VitalTiles />
      <FeedInProgress />
      <Card dense>
        <ActivityRing />
        <Divider />
        <LastSessions />
      </Card>
      <Row wrap gap={8}>
        <Chip
          grow
          icon="chart-donut"
          label={t('dashboard.insights')}
          onPress={() => router.navigate('/insights')}
        />
        <Chip
          grow
          icon="note-text-outline"
          label={t('dashboard.notes')}
          onPress={() => router.navigate('/notes')}
        />
        <Chip
          grow
          icon="bell-outline"
          label={t('dashboard.notify')}
          onPress={() => router.navigate('/notify')}
        />
      </Row>
    </Screen>
  );
}
