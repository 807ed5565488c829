import { z } from 'zod';
import { t } from '@/locales';
import type { Format } from '../format';
import type { Vital } from '../samples';
import { parseTyped } from '../typing';
import { roundTo, unitOf } from '../units';
import { DEFAULT_LIMITS, LIMIT_BOUNDS, type Limit, type Limits } from './limits';

export const LIMIT_SIDES = ['low', 'high'] as const;
export type LimitSide = (typeof LIMIT_SIDES)[number];

const textOf = (vital: Vital, value: number | null, format: Format) =>
  value === null ? '' : format.editable(vital, value);

/** The value to store for what was typed, which is null for no limit, or why it is refused. */
function readLimit(
  vital: Vital,
  text: string,
  format: Format,
): { value: number | null } | { refusal: string } {
  const typed = parseTyped(text);
  if (typed === null) return { value: null };
  if (Number.isNaN(typed)) {
    return {
      refusal: t('notify.errors.notNumber', { example: textOf(vital, DEFAULT_LIMITS[vital].low, format) }),
    };
  }
  const value = format.toStored(vital, typed);
  const { min, max } = LIMIT_BOUNDS[vital];
  if (value < min || value > max) {
    return {
      refusal: t('notify.errors.outOfRange', {
        min: format.value(vital, min),
        max: format.quantity(vital, max),
      }),
    };
  }
  const { digits } = unitOf(vital, format.units);
  if (roundTo(typed, digits) !== typed)
    return { refusal: t(digits === 0 ? 'notify.errors.notWhole' : 'notify.errors.tooFine') };
  return { value };
}

const vitalShape = (vital: Vital, stored: Limit, format: Format) =>
  z.object({ enabled: z.boolean(), low: z.string(), high: z.string() }).transform((typed, context): Limit => {
    const refuse = (side: LimitSide, message: string) =>
      context.addIssue({ code: 'custom', path: [side], message });
    const limit = { enabled: typed.enabled, low: stored.low, high: stored.high };
    for (const side of LIMIT_SIDES) {
      // An untouched field keeps its stored value, which its text may have rounded.
      if (typed[side] === textOf(vital, stored[side], format)) continue;
      const read = readLimit(vital, typed[side], format);
      if ('refusal' in read) refuse(side, read.refusal);
      else limit[side] = read.value;
    }
    if (context.issues.length > 0) return limit;
    const { enabled, low, high } = limit;
    if (low !== null && high !== null && low >= high) refuse('low', t('notify.errors.crossed'));
    if (enabled && low === null && high === null) refuse('low', t('notify.errors.noLimit'));
    return limit;
  });

/** Checks limits as they were typed, in the user's units, and gives them as they are stored. */
export const limitsShape = (stored: Limits, format: Format) =>
  z.object({
    heartRate: vitalShape('heartRate', stored.heartRate, format),
    skinTemp: vitalShape('skinTemp', stored.skinTemp, format),
    spo2: vitalShape('spo2', stored.spo2, format),
    position: z
      .object({ enabled: z.boolean() })
      .transform(({ enabled }): Limit => ({ enabled, low: null, high: null })),
  });

export type TypedLimits = z.input<ReturnType<typeof limitsShape>>;

export function typedLimits(limits: Limits, format: Format): TypedLimits {
  const typed = (vital: Vital) => {
    const { enabled, low, high } = limits[vital];
    return { enabled, low: textOf(vital, low, format), high: textOf(vital, high, format) };
  };
  return {
    heartRate: typed('heartRate'),
    skinTemp: typed('skinTemp'),
    spo2: typed('spo2'),
    position: { enabled: limits.position.enabled },
  };
}

/** In whichever unit is shown. */
const STEPS: Record<Vital, number> = { heartRate: 5, skinTemp: 0.1, spo2: 1 };

/** A field's text after a press of − or +. */
export function stepLimit(
  vital: Vital,
  side: LimitSide,
  text: string,
  direction: 1 | -1,
  format: Format,
): string {
  const { min, max } = LIMIT_BOUNDS[vital];
  const usual = DEFAULT_LIMITS[vital][side];
  const typed = parseTyped(text);
  if (typed === null || Number.isNaN(typed)) return textOf(vital, usual ?? max, format);
  const stepped = format.toStored(
    vital,
    roundTo(typed + direction * STEPS[vital], unitOf(vital, format.units).digits),
  );
  // A limit that is usually absent can be stepped away again.
  return stepped > max && usual === null ? '' : textOf(vital, Math.min(max, Math.max(min, stepped)), format);
}
