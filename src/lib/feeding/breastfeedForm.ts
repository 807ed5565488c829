import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { t } from '@/locales';
import { dayOf, dayStart, MINUTE, type Day, type Span } from '../days';
import { dayShape } from '../records';
import { parseTyped } from '../typing';

export const MAX_BREASTFEED_MINUTES = 240;

const typedShape = z.object({
  minutes: z.string(),
  /** Null until a start is picked. Till then a new feed has just ended, and a stored one stays where it is. */
  start: z.object({ day: dayShape, time: z.iso.time() }).nullable(),
});
export type TypedBreastfeed = z.infer<typeof typedShape>;

export const wallClockOf = (instant: number) => ({
  day: dayOf(instant),
  time: lightFormat(instant, 'HH:mm'),
});

export const typedMinutesOf = ({ startAt, endAt }: Span) => String(Math.round((endAt - startAt) / MINUTE));

function lengthOf(typed: string, stored?: Span): number | null {
  if (stored && typed === typedMinutesOf(stored)) return stored.endAt - stored.startAt;
  const minutes = parseTyped(typed) ?? NaN;
  return minutes >= 1 && minutes <= MAX_BREASTFEED_MINUTES ? Math.round(minutes * MINUTE) : null;
}

/**
 * The feed that the form describes. Of an hour that the clocks repeat it takes the first, and a time that
 * they skip moves forward. The end is real minutes after the start, whatever the clocks do in between.
 */
export function breastfeedSpan({ minutes, start }: TypedBreastfeed, now: number, stored?: Span): Span {
  const length = lengthOf(minutes, stored) ?? 0;
  const startAt = start
    ? parseISO(`${start.day}T${start.time}`).getTime()
    : (stored?.startAt ?? now - length);
  return { startAt, endAt: startAt + length };
}

export const breastfeedSchema = (birthDate: Day, now: number, stored?: Span) =>
  typedShape.transform((typed, check) => {
    const span = breastfeedSpan(typed, now, stored);
    const refuse = (field: keyof TypedBreastfeed, message: string) =>
      check.addIssue({ code: 'custom', path: [field], message });

    if (lengthOf(typed.minutes, stored) === null)
      refuse('minutes', t('feeding.form.badMinutes', { max: MAX_BREASTFEED_MINUTES }));
    if (span.startAt < dayStart(birthDate)) refuse('start', t('format.beforeBirth'));
    else if (span.startAt > now) refuse('start', t('format.inFuture'));
    else if (span.endAt > now) refuse('start', t('feeding.form.endsInFuture'));
    return span;
  });
