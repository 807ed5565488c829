import { t } from '@/locales';
import { roundTo } from '../units';

export const MINUS = '−';
const ORDINAL_FORMS = ['later', 'first', 'second', 'third'] as const;

export function numberFormats(locale: string) {
  // Building an Intl formatter costs far more than using one, above all on Hermes.
  const formatters = new Map<string, Intl.NumberFormat>();

  function write(value: number, least: number, most: number, useGrouping = true): string {
    const key = `${least} ${most} ${useGrouping}`;
    let formatter = formatters.get(key);
    if (!formatter) {
      const options = { minimumFractionDigits: least, maximumFractionDigits: most, useGrouping };
      formatter = new Intl.NumberFormat(locale, { ...options, numberingSystem: 'latn' });
      formatters.set(key, formatter);
    }
    const rounded = roundTo(value, most);
    return (rounded < 0 ? MINUS : '') + formatter.format(Math.abs(rounded));
  }

  /** "46th". The ends of the scale are never claimed. */
  function ordinal(percentile: number): string {
    if (percentile < 1) return t('format.belowFirst');
    if (percentile > 99) return t('format.aboveLast');
    const n = roundTo(percentile);
    const teen = n > 10 && n < 20;
    return t(`format.ordinal.${ORDINAL_FORMS[teen ? 0 : n % 10] ?? 'later'}`, { n });
  }

  return {
    /** With `digits` decimals, or up to `most` where they are not zeros. */
    number: (value: number, digits = 0, most = digits) => write(value, digits, most),
    /** An axis label, without trailing zeros. */
    tick: (value: number) => write(value, 0, 2),
    /** Without a thousands mark, which a field would read as a decimal one. */
    ungrouped: (value: number, digits: number, most: number) => write(value, digits, most, false),

    /** A share from 0 to 1. Only none is 0% and only all is 100%. */
    percent(share: number): string {
      const rounded = roundTo(share * 100);
      if (rounded === 0 && share > 0) return '<1%';
      if (rounded === 100 && share < 1) return '>99%';
      return `${rounded}%`;
    },

    ordinal,
    percentile: (percentile: number): string => t('format.percentile', { ordinal: ordinal(percentile) }),
  };
}

export type NumberFormats = ReturnType<typeof numberFormats>;
