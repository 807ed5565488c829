import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { Button, goBack } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useReportMaker } from '@/hooks/useReportMaker';
import type { ReportChoice } from '@/lib/report';
import { t } from '@/locales';
import { PagesScreen } from './PagesScreen';
import { useCompose } from './useCompose';
import { usePreviewChoice } from './usePreviewChoice';

function Preview({ babyId, choice }: { babyId: string; choice: ReportChoice }) {
  const compose = useCompose();
  const maker = useReportMaker();
  // Laid out once, so that what gets shared is what the parent saw, whatever packets arrive meanwhile.
  const composed = useQuery({
    queryKey: ['preview', babyId, choice],
    queryFn: () => compose(choice),
    gcTime: 0,
  });
  return (
    <PagesScreen
      query={composed}
      rangeOf={() => choice}
      maker={maker}
      saved={maker.made !== null}
      onShare={(document) =>
        maker.made ? maker.share(maker.made) : maker.make(choice, async () => document)
      }
    >
      <Button
        variant="tonal"
        icon="tune-variant"
        label={t('reports.pages.change')}
        disabled={maker.busy}
        onPress={goBack}
      />
    </PagesScreen>
  );
}

export function PreviewScreen() {
  const { id } = useBaby();
  const { previewed } = usePreviewChoice();
  return previewed ? <Preview key={id} babyId={id} choice={previewed} /> : <Redirect href="/reports" />;
}
