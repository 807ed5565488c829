import { IconButton, ListRow } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import type { PastReport } from '@/hooks/usePastReports';
import type { Format } from '@/lib/format';
import { REPORT_SECTIONS } from '@/lib/records';
import { t } from '@/locales';

export interface PastReportProps {
  report: PastReport;
  onShare: (report: PastReport) => void;
  onMakeAgain: (report: PastReport) => void;
}

export const describeReport = ({ sections, createdAt }: PastReport, format: Format) =>
  t('reports.past.detail', {
    sections:
      sections.length === REPORT_SECTIONS.length
        ? t('reports.past.allSections')
        : sections.map((section) => t(`reports.sections.${section}`)).join(', '),
    date: format.date(createdAt, 'dayMonth'),
  });

export function PastReportRow({
  report,
  onPress,
  onShare,
  onMakeAgain,
}: PastReportProps & { onPress: () => void }) {
  const format = useFormat();
  const range = format.range(report.from, report.to);
  return (
    <ListRow
      icon="file-document-outline"
      title={range}
      detail={describeReport(report, format)}
      onPress={onPress}
      action={
        report.onThisPhone ? (
          <IconButton
            plain
            color="accent"
            icon="share-variant-outline"
            label={t('reports.past.shareSpoken', { range })}
            onPress={() => onShare(report)}
          />
        ) : (
          <IconButton
            plain
            color="accent"
            icon="refresh"
            label={t('reports.past.makeAgainSpoken', { range })}
            onPress={() => onMakeAgain(report)}
          />
        )
      }
    />
  );
}
