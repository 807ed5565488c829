import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import { z } from 'zod';
import { t } from '@/locales';
import { dayOf, lastDays, shiftDay, type Day, type DayRange } from './days';
import { MAX_QUESTION_LENGTH, REPORT_SECTIONS, type Report } from './records';

const MAX_YEARS = 5;

/** All that a report is made from, so a past Report can be made again. */
export type ReportChoice = Pick<Report, 'from' | 'to' | 'sections' | 'earlierGrowth' | 'question'>;

const earliestStart = (to: Day): Day => dayOf(subYears(parseISO(to), MAX_YEARS));

/** Checks a choice, trims its question and puts its sections in the order of their pages. */
export const reportChoiceSchema = (today: Day) =>
  z
    .object({
      from: z.iso.date({ error: t('figures.choice.badFrom'), abort: true }),
      to: z.iso.date({ error: t('figures.choice.badTo'), abort: true }),
      sections: z
        .array(z.enum(REPORT_SECTIONS))
        .min(1, t('figures.choice.noSection'))
        .overwrite((checked) => REPORT_SECTIONS.filter((section) => checked.includes(section))),
      earlierGrowth: z.boolean(),
      question: z
        .string()
        .trim()
        .max(MAX_QUESTION_LENGTH, t('figures.choice.longQuestion', { max: MAX_QUESTION_LENGTH })),
    })
    .superRefine(({ from, to }, context) => {
      const refuse = (field: keyof DayRange, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (to < from) refuse('to', t('figures.choice.backwards'));
      else if (to > today) refuse('to', t('figures.choice.future'));
      else if (from < earliestStart(to)) refuse('from', t('figures.choice.tooLong', { years: MAX_YEARS }));
    });

export const RANGE_PRESETS = [
  'days7',
  'days14',
  'days30',
  'sinceLastReport',
  'sinceBirth',
  'custom',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export const FIRST_PRESET = 'days14' satisfies RangePreset;

export interface PresetFacts {
  today: Day;
  birthDate: Day;
  lastReport?: Pick<Report, 'to' | 'createdAt'> | null;
}

function presetStart(preset: Exclude<RangePreset, 'custom'>, facts: PresetFacts): Day {
  const { today, birthDate, lastReport } = facts;
  if (preset === 'sinceBirth') return birthDate;
  if (preset !== 'sinceLastReport') return lastDays({ days7: 7, days14: 14, days30: 30 }[preset], today).from;
  if (!lastReport) return presetStart(FIRST_PRESET, facts);
  // A report made on its own last day held only part of it, so the next one takes that day in again.
  return dayOf(lastReport.createdAt) > lastReport.to ? shiftDay(lastReport.to, 1) : lastReport.to;
}

/** The range that a preset stands for today. It is always one that the schema accepts. */
export function presetRange(preset: Exclude<RangePreset, 'custom'>, facts: PresetFacts): DayRange {
  const to = facts.today;
  const [start, earliest] = [presetStart(preset, facts), earliestStart(to)];
  if (start < earliest) return { from: earliest, to };
  return { from: start > to ? to : start, to };
}
