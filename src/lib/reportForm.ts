import { z } from 'zod';
import { dayOf, type DayRange } from './days';
import { REPORT_SECTIONS, type Report } from './records';
import { FIRST_PRESET, presetRange, RANGE_PRESETS, reportChoiceSchema, type PresetFacts } from './report';

/** The Reports screen as the parent has set it, valid or not. A preset stays one, so it moves with today. */
export const reportFormShape = z.object({
  range: z.union([z.enum(RANGE_PRESETS).exclude(['custom']), z.object({ from: z.string(), to: z.string() })]),
  sections: z.array(z.enum(REPORT_SECTIONS)),
  earlierGrowth: z.boolean(),
  question: z.string(),
});
export type ReportForm = z.infer<typeof reportFormShape>;

export const FIRST_FORM: ReportForm = {
  range: FIRST_PRESET,
  sections: [...REPORT_SECTIONS],
  earlierGrowth: false,
  question: '',
};

/** The parent's last choices, less a question that has already been taken to a visit on an earlier day. */
export function openingForm(last: ReportForm | null, today: string, lastReport?: Report): ReportForm {
  if (!last) return FIRST_FORM;
  const asked = lastReport?.question === last.question.trim() && dayOf(lastReport.createdAt) < today;
  return asked ? { ...last, question: '' } : last;
}

/** The days that a form stands for, and either the choice to make a report from or what is wrong with it. */
export function checkReportForm(form: ReportForm, facts: PresetFacts) {
  const range: DayRange = typeof form.range === 'string' ? presetRange(form.range, facts) : form.range;
  const { data: choice, error } = reportChoiceSchema(facts.today).safeParse({ ...form, ...range });
  const problemWith = (...fields: PropertyKey[]) =>
    error?.issues.find(({ path }) => fields.includes(path[0]!))?.message;
  return {
    range,
    choice,
    problems: {
      range: problemWith('from', 'to'),
      sections: problemWith('sections'),
      question: problemWith('question'),
    },
  };
}
