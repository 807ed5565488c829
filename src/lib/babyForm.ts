import { z } from 'zod';
import { t } from '@/locales';
import { nameField } from './accountForms';
import { daysBetween, type Day } from './days';
import type { Format } from './format';
import { checkMeasures, typedMeasuresShape } from './growth/form';
import { SEXES } from './records';

// Wide enough for any birth, and narrow enough to catch a wrong year.
const OLDEST_YEARS = 18;
const DUE_WEEKS = { before: 4, after: 20 };

const optionalDay = z.iso.date(t('account.baby.notADate')).nullable();

export const babyDetailsForm = (today: Day) =>
  z
    .object({
      name: nameField(t('account.baby.nameMissing')),
      birthDate: optionalDay.pipe(
        z
          .string(t('account.baby.birthDateMissing'))
          .refine((day) => day <= today, t('account.baby.birthDateFuture'))
          .refine(
            (day) => daysBetween(day, today) <= OLDEST_YEARS * 365.25,
            t('account.baby.birthDateOld', { years: OLDEST_YEARS }),
          ),
      ),
      sex: z
        .enum(SEXES)
        .nullable()
        .pipe(z.enum(SEXES, t('account.baby.sexMissing'))),
      dueDate: optionalDay,
    })
    .refine(
      ({ birthDate, dueDate }) => {
        const weeksEarly = dueDate ? daysBetween(birthDate, dueDate) / 7 : 0;
        return weeksEarly >= -DUE_WEEKS.before && weeksEarly <= DUE_WEEKS.after;
      },
      { path: ['dueDate'], message: t('account.baby.dueDateFar', DUE_WEEKS) },
    );

export type TypedBabyDetails = z.input<ReturnType<typeof babyDetailsForm>>;
export type BabyDetails = z.output<ReturnType<typeof babyDetailsForm>>;

export const newBabyForm = (today: Day, format: Format) =>
  babyDetailsForm(today)
    .safeExtend({ measures: typedMeasuresShape })
    .transform(({ measures, ...baby }, check) => {
      const atBirth = checkMeasures(measures, { format, baby, date: baby.birthDate }, check);
      // A premature baby's true size reads as a slip until there is a due date.
      if (!baby.dueDate && check.issues.some(({ message }) => message === t('growth.form.tooLow'))) {
        check.addIssue({ code: 'custom', path: ['dueDate'], message: t('account.baby.bornEarly') });
      }
      return { details: baby, atBirth };
    });

export type NewBaby = z.output<ReturnType<typeof newBabyForm>>;
