import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import type { Report } from '@/lib/records';
import type { ReportChoice } from '@/lib/report';
import { makeReport } from '@/services/reports/makeReport';
import { shareReport } from '@/services/reports/pastReports';
import type { ReportDocument } from '@/services/reports/types';

export const MAKING_STEPS = ['gathering', 'printing', 'saving', 'sharing'] as const;

const DOUBLE_TAP_MS = 500;

type Job = { report: Report } | { choice: ReportChoice; compose: () => Promise<ReportDocument> };

/** Makes and shares one report at a time. A retry goes on from the step that failed. */
export function useReportMaker() {
  const store = useStore();
  const baby = useBaby();
  const [step, setStep] = useState<(typeof MAKING_STEPS)[number]>('gathering');
  const [made, setMade] = useState<Report | null>(null);
  // A second tap can arrive before the render that turns the button off.
  const closedUntil = useRef(0);

  async function reportFor(job: Job): Promise<Report> {
    if ('report' in job) return job.report;
    setStep('gathering');
    const document = await job.compose();
    setStep('printing');
    return makeReport(store, {
      id: randomUUID(),
      baby,
      choice: job.choice,
      document,
      onPrinted: () => setStep('saving'),
    });
  }

  const { mutate, variables, isPending, error } = useMutation({
    async mutationFn(job: Job) {
      const startedAt = performance.now();
      const report = await reportFor(job);
      setMade(report);
      setStep('sharing');
      await shareReport(store.userId, report);
      closedUntil.current = startedAt + DOUBLE_TAP_MS;
    },
    onError: () => void (closedUntil.current = 0),
  });

  function start(job: Job | undefined) {
    if (!job || performance.now() < closedUntil.current) return;
    closedUntil.current = Infinity;
    mutate(job);
  }

  return {
    step,
    made,
    error,
    busy: isPending,
    make: (choice: ReportChoice, compose: () => Promise<ReportDocument>) => start({ choice, compose }),
    share: (report: Report) => start({ report }),
    retry: () => start(step === 'sharing' && made ? { report: made } : variables),
  };
}

export type ReportMaker = ReturnType<typeof useReportMaker>;
