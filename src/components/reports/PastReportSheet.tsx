import { router } from 'expo-router';
import { FormError, Hint, ListRow, RowGroup, Sheet, useConfirm, useToast } from '@/components/shared';
import { useUser } from '@/context/account';
import { useFormat } from '@/hooks/useFormat';
import { useDeleteReport, type PastReport } from '@/hooks/usePastReports';
import { failureMessage } from '@/lib/failure';
import { t } from '@/locales';
import { describeReport, type PastReportProps } from './PastReportRow';

const open = ({ id }: PastReport) => router.push(`/report/${id}`);

export function PastReportSheet({
  report,
  onShare,
  onMakeAgain,
  onClose,
}: PastReportProps & { onClose: () => void }) {
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const removal = useDeleteReport();
  const mine = report.ownerId === useUser().id;

  const closeAnd = (action: (chosen: PastReport) => void) => () => {
    onClose();
    action(report);
  };

  async function remove() {
    const sure = await confirm({
      title: t('reports.past.deleteTitle'),
      message: t('reports.past.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) removal.mutate(report, { onSuccess: closeAnd(() => toast(t('reports.past.deleted'))) });
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={format.range(report.from, report.to)}
      subtitle={describeReport(report, format)}
    >
      {!report.onThisPhone && <Hint>{t('reports.past.elsewhere')}</Hint>}
      <RowGroup>
        {report.onThisPhone && (
          <ListRow icon="eye-outline" title={t('reports.past.open')} onPress={closeAnd(open)} />
        )}
        {report.onThisPhone && (
          <ListRow icon="share-variant-outline" title={t('reports.past.share')} onPress={closeAnd(onShare)} />
        )}
        <ListRow
          icon="refresh"
          title={t('reports.past.makeAgain')}
          detail={t('reports.past.makeAgainDetail')}
          onPress={closeAnd(onMakeAgain)}
        />
        {mine && (
          <ListRow icon="trash-can-outline" tone="alert" title={t('common.delete')} onPress={remove} />
        )}
      </RowGroup>
      <FormError message={removal.error && failureMessage(removal.error)} />
    </Sheet>
  );
}
