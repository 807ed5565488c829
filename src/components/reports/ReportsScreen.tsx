import { HeaderCard, Mark, Screen } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useReportForm } from '@/hooks/useReportForm';
import { useReportMaker } from '@/hooks/useReportMaker';
import type { ReportChoice } from '@/lib/report';
import { t } from '@/locales';
import { MakerStatus } from './MakerStatus';
import { ReportButtons, ReportChoices } from './NewReport';
import { PastReports } from './PastReports';
import { useCompose } from './useCompose';

function Reports({ name }: { name: string }) {
  const state = useReportForm();
  const maker = useReportMaker();
  const compose = useCompose();
  const create = (choice: ReportChoice) => maker.make(choice, () => compose(choice));
  return (
    <Screen
      footer={
        <>
          <MakerStatus maker={maker} />
          <ReportButtons state={state} busy={maker.busy} onCreate={create} />
        </>
      }
    >
      <HeaderCard
        eyebrow={t('reports.eyebrow', { name })}
        title={t('reports.title')}
        right={<Mark size={56} />}
      />
      <ReportChoices state={state} />
      <PastReports onShare={maker.share} onMakeAgain={create} />
    </Screen>
  );
}

/** Starts afresh for each baby, so that Retry never makes one twin's report under the other's name. */
export function ReportsScreen() {
  const { id, name } = useBaby();
  return <Reports key={id} name={name} />;
}
