import { t } from '@/locales';
import {
  fromUnit,
  roundTo,
  storedDigits,
  toPoundsAndOunces,
  toUnit,
  unitOf,
  type Quantity,
  type Units,
} from '../units';
import { MINUS, type NumberFormats } from './numbers';

/** A number and its unit, apart. "13 h 34 min" and "7 lb 11.5 oz" have two. */
export interface Part {
  value: string;
  unit: string;
}

/** Every value that these take is metric, as it is stored. */
export function quantityFormats(units: Units, { number, ungrouped }: NumberFormats) {
  const symbols = t('format.units', { returnObjects: true });
  const inPounds = (kind: Quantity) => kind === 'weightKg' && units === 'imperial';
  const unit = (kind: Quantity): string => symbols[unitOf(kind, units).name];
  const toDisplay = (kind: Quantity, stored: number) => toUnit(unitOf(kind, units), stored);
  const joined = (part: Part) => `${part.value}${part.unit === symbols.percent ? '' : ' '}${part.unit}`;

  function durationParts(minutes: number): Part[] {
    const whole = roundTo(minutes);
    if (whole < 60) return [{ value: String(whole), unit: symbols.min }];
    return [
      { value: number(Math.floor(whole / 60)), unit: symbols.h },
      { value: String(whole % 60).padStart(2, '0'), unit: symbols.min },
    ];
  }

  function poundParts(kg: number): Part[] {
    const { pounds, ounces } = toPoundsAndOunces(kg);
    return [
      { value: number(pounds), unit: symbols.lb },
      { value: number(ounces, 0, 2), unit: symbols.oz },
    ];
  }

  function parts(kind: Quantity, stored: number): Part[] {
    if (kind === 'duration') return durationParts(stored);
    if (inPounds(kind)) return poundParts(stored);
    return [{ value: number(toDisplay(kind, stored), unitOf(kind, units).digits), unit: unit(kind) }];
  }

  /** A quantity of two parts changes in the smaller one. */
  const changeKind = (kind: Quantity) =>
    kind === 'duration' ? 'minutes' : inPounds(kind) ? 'weightGain' : kind;

  /** Too many minutes, ounces or grams to take in at a glance. */
  const isLarge = (kind: Quantity, size: number) =>
    (kind === 'duration' && size >= 120) || (kind === 'weightKg' && size >= 1);

  function shownChange(kind: Quantity, difference: number) {
    const { factor, digits } = unitOf(changeKind(kind), units);
    const amount = roundTo(difference * factor, digits);
    return { amount, value: (amount > 0 ? '+' : '') + number(amount, digits) };
  }

  function change(kind: Quantity, difference: number): string {
    const { amount, value } = shownChange(kind, difference);
    if (amount === 0) return t('format.noChange');
    const larger = kind === 'weightGain' ? 'weightKg' : kind;
    if (isLarge(larger, Math.abs(difference)))
      return (amount > 0 ? '+' : MINUS) + quantity(larger, Math.abs(difference));
    const name = kind === 'score' ? t('format.points', { count: Math.abs(amount) }) : unit(changeKind(kind));
    return joined({ value, unit: name });
  }

  const quantity = (kind: Quantity, stored: number) => parts(kind, stored).map(joined).join(' ');

  return {
    unit,
    toDisplay,
    parts,
    quantity,
    duration: (minutes: number) => quantity('duration', minutes),

    /** For a cell under a heading that names the unit: "6.20", "13 h 48". What would be unclear keeps its unit. */
    value(kind: Quantity, stored: number): string {
      const all = parts(kind, stored);
      const unclear = inPounds(kind) || (kind === 'duration' && all.length === 1);
      return all
        .map((part, index) => (unclear || index < all.length - 1 ? joined(part) : part.value))
        .join(' ');
    },

    change,
    changeValue: (kind: Quantity, difference: number) => shownChange(kind, difference).value,

    /** The change between two values as they are shown, so that the three numbers in a row add up. */
    changeBetween(kind: Quantity, from: number, to: number): string {
      const shownIn = unitOf(changeKind(kind), units);
      const asShown = (stored: number) => fromUnit(shownIn, roundTo(toUnit(shownIn, stored), shownIn.digits));
      return change(kind, asShown(to) - asShown(from));
    },

    /** What a field starts with: the value as it was typed, and not rounded for display. */
    editable(kind: Quantity, stored: number): string {
      const { digits, factor } = unitOf(kind, units);
      return ungrouped(toDisplay(kind, stored), digits, factor === 1 ? storedDigits(kind) : digits);
    },

    /** What to store for a number typed in the user's units. */
    toStored: (kind: Quantity, typed: number) =>
      roundTo(fromUnit(unitOf(kind, units), typed), storedDigits(kind)),
  };
}
