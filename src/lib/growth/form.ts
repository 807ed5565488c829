import { z } from 'zod';
import { t } from '@/locales';
import type { Day } from '../days';
import type { Format } from '../format';
import { dayShape } from '../records';
import { parseTyped } from '../typing';
import { fromPoundsAndOunces, OUNCES_PER_POUND, toPoundsAndOunces } from '../units';
import type { GrowingBaby } from './percentiles';
import { implausibility } from './plausible';
import { MEASURES, type Measure } from './tables';

/** The fields as typed, in the user's units. For an imperial user, `weightKg` holds the pounds. */
export const typedMeasuresShape = z.object({
  weightKg: z.string(),
  ounces: z.string(),
  heightCm: z.string(),
  headCm: z.string(),
});
export type TypedMeasures = z.infer<typeof typedMeasuresShape>;
export type Measures = Record<Measure, number | null>;

export const BLANK_MEASURES: TypedMeasures = { weightKg: '', ounces: '', heightCm: '', headCm: '' };

export const hasMeasures = (values: Measures) => MEASURES.some((measure) => values[measure] !== null);

/** What the fields hold when a stored measurement is opened. */
export function toTypedMeasures(stored: Measures, format: Format): TypedMeasures {
  const typed = { ...BLANK_MEASURES };
  for (const measure of MEASURES) {
    const value = stored[measure];
    if (value !== null) typed[measure] = format.editable(measure, value);
  }
  if (format.units === 'metric' || stored.weightKg === null) return typed;
  const { pounds, ounces } = toPoundsAndOunces(stored.weightKg);
  return { ...typed, weightKg: String(pounds), ounces: format.ungrouped(ounces, 0, 2) };
}

export interface MeasureContext {
  format: Format;
  baby: GrowingBaby;
  date: Day;
  /** The measurement being edited. */
  stored?: Measures;
}

type Reading = { value: number | null } | { field: keyof TypedMeasures; problem: string };

function readPoundsAndOunces(pounds: number | null, ounces: number | null): Reading {
  if (pounds === null && ounces === null) return { value: null };
  if (Number.isNaN(ounces)) return { field: 'ounces', problem: t('growth.form.notANumber') };
  if (pounds && ounces && ounces >= OUNCES_PER_POUND)
    return { field: 'ounces', problem: t('growth.form.tooManyOunces') };
  if (pounds && ounces && !Number.isInteger(pounds))
    return { field: 'weightKg', problem: t('growth.form.wholePounds') };
  return { value: fromPoundsAndOunces(pounds ?? 0, ounces ?? 0) };
}

function readNumber(typed: TypedMeasures, measure: Measure, { format, stored }: MeasureContext): Reading {
  const inPounds = measure === 'weightKg' && format.units === 'imperial';
  const opened = stored && toTypedMeasures(stored, format);
  // Reading an untouched field back would round a value that was typed in other units.
  if (stored && opened?.[measure] === typed[measure] && (!inPounds || opened.ounces === typed.ounces))
    return { value: stored[measure] };

  const number = parseTyped(typed[measure]);
  if (Number.isNaN(number)) return { field: measure, problem: t('growth.form.notANumber') };
  if (inPounds) return readPoundsAndOunces(number, parseTyped(typed.ounces));
  return { value: number === null ? null : format.toStored(measure, number) };
}

/** One measure's metric value, null if it was left blank, or what is wrong with it. */
export function readMeasure(typed: TypedMeasures, measure: Measure, context: MeasureContext): Reading {
  const { format, baby, date } = context;
  const reading = readNumber(typed, measure, context);
  if ('problem' in reading || reading.value === null) return reading;
  const { value } = reading;
  const slip = implausibility(baby, measure, date, value);
  if (!slip) return reading;

  // Grams, millimetres or a missed decimal mark.
  const meant = [10, 100, 1000]
    .map((by) => value / by)
    .find((less) => !implausibility(baby, measure, date, less));
  if (meant === undefined) return { field: measure, problem: t(`growth.form.${slip}`) };
  const suggestion = `${format.ungrouped(format.toDisplay(measure, meant), 0, 3)} ${format.unit(measure)}`;
  return { field: measure, problem: t('growth.form.didYouMean', { suggestion }) };
}

/** For the transform of a form with a `measures` field: gives the values, and reports each problem on its field. */
export function checkMeasures(
  typed: TypedMeasures,
  context: MeasureContext,
  check: z.RefinementCtx,
): Measures {
  const values: Measures = { weightKg: null, heightCm: null, headCm: null };
  for (const measure of MEASURES) {
    const reading = readMeasure(typed, measure, context);
    if ('value' in reading) values[measure] = reading.value;
    else check.addIssue({ code: 'custom', path: ['measures', reading.field], message: reading.problem });
  }
  return values;
}

export const measurementSchema = (context: Omit<MeasureContext, 'date'>, today: Day) =>
  z
    .object({
      date: dayShape
        .refine((day) => day >= context.baby.birthDate, t('format.beforeBirth'))
        .refine((day) => day <= today, t('format.inFuture')),
      measures: typedMeasuresShape,
    })
    .refine(({ measures }) => Object.values(measures).some((text) => text.trim()), {
      path: ['measures', 'weightKg'],
      message: t('growth.form.needsOne'),
    })
    .transform(({ date, measures }, check) => ({
      date,
      ...checkMeasures(measures, { ...context, date }, check),
    }));
