import type { PropsWithChildren } from 'react';
import { HeaderCard, Mark, Screen } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useReportForm } from '@/hooks/useReportForm';
import { useReportMaker, type ReportMaker } from '@/hooks/useReportMaker';
import type { ReportChoice } from '@/lib/report';
import { t } from '@/locales';
import { MakerStatus } from './MakerStatus';
import { ReportButtons, ReportChoices } from './NewReport';
import { PastReports } from './PastReports';
import { useCompose } from './useCompose';

interface FormProps extends PropsWithChildren {
  maker: ReportMaker;
  onCreate: (choice: ReportChoice) => void;
}

/** It takes the past reports as children, so that typing does not draw them again. */
function ReportForm({ maker, onCreate, children }: FormProps) {
  const { name } = useBaby();
  const state = useReportForm();
  return (
    <Screen
      footer={
        <>
          <MakerStatus maker={maker} />
          <ReportButtons state={state} busy={maker.busy} onCreate={onCreate} />
        </>
      }
    >
      <HeaderCard
        eyebrow={t('reports.eyebrow', { name })}
        title={t('reports.title')}
        right={<Mark size={56} />}
      />
      <ReportChoices state={state} />
      {children}
    </Screen>
  );
}

function Reports() {
  const maker = useReportMaker();
  const compose = useCompose();
  const create = (choice: ReportChoice) => maker.make(choice, () => compose(choice));
  return (
    <ReportForm maker={maker} onCreate={create}>
      <PastReports onShare={maker.share} onMakeAgain={create} />
    </ReportForm>
  );
}

/** Starts afresh for each baby, so that Retry never makes one twin's report under the other's name. */
export const ReportsScreen = () => <Reports key={useBaby().id} />;
