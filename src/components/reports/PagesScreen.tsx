import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { BackHeader, Button, ErrorState, IconButton, Row, Screen, Skeleton, Text } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useFormat } from '@/hooks/useFormat';
import type { ReportMaker } from '@/hooks/useReportMaker';
import type { DayRange } from '@/lib/days';
import { failureMessage } from '@/lib/failure';
import { t } from '@/locales';
import type { ReportPages } from '@/services/reports/types';
import { MakerStatus } from './MakerStatus';
import { Pages } from './Pages';
import { fontsQuery } from './useCompose';

interface Props<Shown> {
  query: UseQueryResult<Shown>;
  rangeOf: (shown: Shown) => DayRange;
  maker: ReportMaker;
  onShare: (shown: Shown) => void;
  saved: boolean;
  /** A second button, beside Share. */
  children?: ReactNode;
}

/** Shows a report's pages with a way to share them, for a preview and for a past report alike. */
export function PagesScreen<Shown extends ReportPages>({
  query,
  rangeOf,
  maker,
  onShare,
  saved,
  children,
}: Props<Shown>) {
  const { name } = useBaby();
  const format = useFormat();
  const fonts = useQuery(fontsQuery);
  const [zoomed, setZoomed] = useState(false);
  const shown = query.data;
  const range = shown && rangeOf(shown);
  const failed = [query, fonts].find(({ isError }) => isError);

  function body() {
    if (failed)
      return (
        <ErrorState
          message={failureMessage(failed.error, t('reports.failed'))}
          onRetry={() => failed.refetch()}
        />
      );
    if (!shown || !fonts.data) return <Skeleton height={440} />;
    return <Pages pages={shown.pages} paper={shown.paper} fonts={fonts.data} zoomed={zoomed} />;
  }

  return (
    <Screen
      scroll={false}
      header={
        <BackHeader
          title={t('reports.pages.title', { name })}
          subtitle={
            range &&
            t('reports.pages.summary', {
              range: format.range(range.from, range.to),
              count: shown.pages.length,
            })
          }
          right={
            <IconButton
              icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={t(zoomed ? 'reports.pages.zoomOut' : 'reports.pages.zoomIn')}
              disabled={!shown}
              onPress={() => setZoomed(!zoomed)}
            />
          }
        />
      }
      footer={
        <>
          <MakerStatus maker={maker} />
          <Row wrap>
            {children}
            <Button
              grow
              icon="share-variant-outline"
              label={t('reports.pages.share')}
              disabled={!shown}
              loading={maker.busy}
              onPress={() => shown && onShare(shown)}
            />
          </Row>
          <Text variant="caption" color="muted" center>
            {t(saved ? 'reports.pages.saved' : 'reports.pages.willSave')}
          </Text>
        </>
      }
    >
      {body()}
    </Screen>
  );
}
