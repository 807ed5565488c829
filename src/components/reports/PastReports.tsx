import { useState } from 'react';
import { Button, EmptyState, QueryView, RowGroup, SectionTitle } from '@/components/shared';
import { usePastReports, type PastReport } from '@/hooks/usePastReports';
import { t } from '@/locales';
import { PastReportRow, type PastReportProps } from './PastReportRow';
import { PastReportSheet } from './PastReportSheet';

export function PastReports(actions: Omit<PastReportProps, 'report'>) {
  const past = usePastReports();
  const [chosen, setChosen] = useState<PastReport | null>(null);
  const reports = past.data?.pages.flatMap((page) => page.reports) ?? [];
  return (
    <>
      <SectionTitle title={t('reports.past.title')} />
      <QueryView query={past}>
        {() =>
          reports.length === 0 ? (
            <EmptyState
              icon="file-document-outline"
              title={t('reports.past.emptyTitle')}
              message={t('reports.past.emptyMessage')}
            />
          ) : (
            <RowGroup>
              {reports.map((report) => (
                <PastReportRow
                  key={report.id}
                  report={report}
                  onPress={() => setChosen(report)}
                  {...actions}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {past.hasNextPage && (
        <Button small variant="text" label={t('reports.past.older')} onPress={() => past.fetchNextPage()} />
      )}
      {chosen && <PastReportSheet report={chosen} onClose={() => setChosen(null)} {...actions} />}
    </>
  );
}
