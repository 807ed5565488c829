import { Redirect, useLocalSearchParams } from 'expo-router';
import { VitalScreen } from '@/components/vitals/VitalScreen';
import { useBaby } from '@/context/baby';
import { METRICS } from '@/lib/samples';

export default function VitalRoute() {
  const params = useLocalSearchParams<{ metric: string }>();
  const baby = useBaby();
  const metric = METRICS.find((known) => known === params.metric);
  return metric ? <VitalScreen key={baby.id + metric} metric={metric} /> : <Redirect href="/" />;
}
