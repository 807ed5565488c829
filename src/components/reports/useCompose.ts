import { queryOptions, usePrefetchQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import { useSync } from '@/context/sync';
import { useFormat } from '@/hooks/useFormat';
import { phoneTimeZone } from '@/lib/days';
import type { ReportChoice } from '@/lib/report';
import { phonePaper } from '@/services/phoneLocale';
import { loadReportFonts } from '@/services/reports/fonts';
import type { ReportDocument } from '@/services/reports/types';

export const fontsQuery = queryOptions({ queryKey: ['reportFonts'], queryFn: () => loadReportFonts() });

// A browser fetches the document's code only once Reports is opened; a phone has it in its one bundle.
const composerQuery = queryOptions({
  queryKey: ['composer'],
  queryFn: () => import('@/components/document'),
});

/** Gives a function that lays out the shown baby's report, after fetching what this phone lacks of its range. */
export function useCompose() {
  const store = useStore();
  const baby = useBaby();
  const format = useFormat();
  const client = useQueryClient();
  const { ensureRange } = useSync();
  usePrefetchQuery(composerQuery);
  usePrefetchQuery(fontsQuery);
  return async (choice: ReportChoice): Promise<ReportDocument> => {
    const [whole, fonts, { composeReport }] = await Promise.all([
      ensureRange(baby.id, choice),
      client.fetchQuery(fontsQuery),
      client.fetchQuery(composerQuery),
    ]);
    const paper = phonePaper();
    const request = { baby, choice, format, paper, fonts, now: Date.now(), timeZone: phoneTimeZone() };
    return { paper, ...(await composeReport(store, { ...request, incomplete: !whole })) };
  };
}
