import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import type { Report } from '@/lib/records';
import { Refusal } from '@/lib/refusal';
import { t } from '@/locales';
import { deleteReport, isOnThisPhone, readPages, readReports } from '@/services/reports/pastReports';
import { findRecord } from '@/services/store';
import { useStorePages } from './useStoreQuery';

const PAGE = 5;

export type PastReport = Report & { onThisPhone: boolean };

export function usePastReports() {
  const { userId } = useStore();
  const baby = useBaby();
  return useStorePages(
    ['reports', baby.id],
    async (db, skipped: number | null) => {
      const rows = await readReports(db, baby.id)
        .limit(PAGE)
        .offset(skipped ?? 0);
      const reports: PastReport[] = await Promise.all(
        rows.map(async (report) => ({ ...report, onThisPhone: await isOnThisPhone(userId, report) })),
      );
      return { reports, next: rows.length === PAGE ? (skipped ?? 0) + PAGE : null };
    },
    ({ next }) => next,
  );
}

/** A past report with its pages as they were printed. */
export function usePastReport(id: string) {
  const store = useStore();
  return useQuery({
    queryKey: ['pastReport', id],
    gcTime: 0,
    async queryFn() {
      const report = await store.read((db) => findRecord(db, 'report', id));
      if (!report) throw new Refusal(t('reports.past.gone'));
      return { report, ...(await readPages(store.userId, report)) };
    },
  });
}

export function useDeleteReport() {
  const store = useStore();
  return useMutation({ mutationFn: (report: Report) => deleteReport(store, report) });
}
