import { parseISO } from 'date-fns/parseISO';
import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Day } from '@/lib/days';

/** An area that opens the platform's own date or time picker. */
export interface CalendarButtonProps extends PropsWithChildren {
  mode: 'date' | 'time';
  label: string;
  /** 'YYYY-MM-DD' for a date, 'HH:mm' for a time. */
  value: string | null;
  /** The value in words, for a screen reader. */
  spoken: string;
  min?: Day;
  max?: Day;
  onChange: (value: string) => void;
  style: StyleProp<ViewStyle>;
}

/**
 * Noon exists on every date, and every time exists on a date without a clock change. That date is a recent one:
 * Hermes gives every year today's offset from UTC, while the phone's picker knows the zone's history.
 */
export const toPickerDate = (mode: 'date' | 'time', value: string) =>
  parseISO(mode === 'date' ? `${value}T12:00` : `${new Date().getFullYear()}-01-10T${value}`);
