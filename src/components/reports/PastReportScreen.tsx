import { useLocalSearchParams } from 'expo-router';
import { usePastReport } from '@/hooks/usePastReports';
import { useReportMaker } from '@/hooks/useReportMaker';
import { PagesScreen } from './PagesScreen';

export function PastReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const maker = useReportMaker();
  return (
    <PagesScreen
      saved
      query={usePastReport(id)}
      rangeOf={({ report }) => report}
      maker={maker}
      onShare={({ report }) => maker.share(report)}
    />
  );
}
