import { useState } from 'react';
import { useBaby } from '@/context/baby';
import type { DayRange } from '@/lib/days';
import { frameOf } from '@/lib/figures';
import type { Baby } from '@/lib/records';
import { presetRange } from '@/lib/report';
import { checkReportForm, openingForm, type ReportForm } from '@/lib/reportForm';
import { readRangeContents } from '@/services/figures';
import { readReports } from '@/services/reports/pastReports';
import { rememberedForm } from '@/services/reports/rememberedForm';
import type { Db } from '@/services/store';
import { useToday } from './useNow';
import { useStoreAction } from './useStoreAction';
import { useReadAhead, useStoreQuery } from './useStoreQuery';

/** The choices on the Reports screen, which are remembered for each baby. */
export function useReportForm() {
  const { id: babyId, birthDate } = useBaby();
  const today = useToday();
  const remembered = rememberedForm(babyId);
  const stored = useStoreQuery(['reportForm', babyId], async (db) => {
    const [lastReport] = await readReports(db, babyId).limit(1);
    return { last: await remembered.read(db), lastReport };
  });
  const remember = useStoreAction(remembered.write);
  // A text field needs its new value at once, before the store has it.
  const [edited, setEdited] = useState<ReportForm>();

  const lastReport = stored.data?.lastReport;
  const form = edited ?? openingForm(stored.data?.last ?? null, today, lastReport);
  return {
    stored,
    form,
    ...checkReportForm(form, { today, birthDate, lastReport }),
    change(part: Partial<ReportForm>) {
      const next = { ...form, ...part };
      setEdited(next);
      remember.mutate(next);
    },
  };
}

export type ReportFormState = ReturnType<typeof useReportForm>;

const contentsQuery = (baby: Baby, range: DayRange) =>
  [
    ['rangeContents', baby, range],
    (db: Db) => readRangeContents(db, baby.id, frameOf(baby, range, Date.now())),
  ] as const;

/** What each section has in a range, for the section cards. The longest range is counted ahead of its tap. */
export function useRangeContents(range: DayRange, enabled: boolean) {
  const baby = useBaby();
  const sinceBirth = presetRange('sinceBirth', { today: useToday(), birthDate: baby.birthDate });
  const shown = useStoreQuery(...contentsQuery(baby, range), { enabled });
  useReadAhead(...contentsQuery(baby, sinceBirth), shown.isSuccess);
  return shown;
}
