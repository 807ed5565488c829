import type { Day } from '@/lib/days';
import { growthAge, LAST_TABLE_DAY, type GrowingBaby } from '@/lib/growth';
import { t } from '@/locales';

/** Why that day's percentiles are missing or use corrected age. Null in the usual case. */
export function ageNote(baby: GrowingBaby, day: Day): string | null {
  const { days, corrected } = growthAge(baby, day);
  if (days > LAST_TABLE_DAY) return t('growth.pastTables');
  if (!corrected) return null;
  return t(days < 0 ? 'growth.beforeDueDate' : 'growth.corrected');
}
