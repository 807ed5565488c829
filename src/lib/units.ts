import type { Units } from './records';

export type { Units };
export type Paper = 'a4' | 'letter';

const IMPERIAL_REGIONS = ['US', 'LR', 'MM', 'PR', 'GU', 'VI', 'AS', 'MP'];
const LETTER_REGIONS = 'US CA MX PR GU VI AS MP BZ CL CO CR GT NI PA PH SV VE'.split(' ');

export const unitsForRegion = (region: string | null): Units =>
  IMPERIAL_REGIONS.includes(region ?? '') ? 'imperial' : 'metric';

export const paperForRegion = (region: string | null): Paper =>
  LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'a4';

/** Rounds halves away from zero as a person would: 1.005 gives 1.01, though it is stored as 1.00499…. */
export function roundTo(value: number, digits = 0): number {
  const scale = 10 ** digits;
  // Adding 0 turns −0 into 0.
  return (Math.sign(value) * Math.round(Math.abs(value) * scale + 1e-9)) / scale + 0;
}

export const OUNCES_PER_POUND = 16;
const KG_PER_POUND = 0.45359237;
const KG_PER_OUNCE = KG_PER_POUND / OUNCES_PER_POUND;
const CM_PER_INCH = 2.54;
const ML_PER_US_FLUID_OUNCE = 29.5735295625;

/** A shown number is the stored one × `factor` + `offset`, to `digits` decimals. */
const unit = <Name extends string>(name: Name, digits: number, factor = 1, offset = 0) => ({
  name,
  digits,
  factor,
  offset,
});

const everywhere = <T>(same: T) => ({ metric: same, imperial: same });
const length = { metric: unit('cm', 1), imperial: unit('in', 2, 1 / CM_PER_INCH) };
const temperature = { metric: unit('celsius', 1), imperial: unit('fahrenheit', 1, 1.8, 32) };

const UNITS = {
  weightKg: { metric: unit('kg', 2), imperial: unit('lb', 1, 1 / KG_PER_POUND) },
  weightGain: { metric: unit('g', 0, 1000), imperial: unit('oz', 1, 1 / KG_PER_OUNCE) },
  heightCm: length,
  headCm: length,
  volume: { metric: unit('ml', 0), imperial: unit('flOz', 1, 1 / ML_PER_US_FLUID_OUNCE) },
  flow: { metric: unit('mlPerMin', 1), imperial: unit('flOzPerMin', 2, 1 / ML_PER_US_FLUID_OUNCE) },
  milkTemp: temperature,
  skinTemp: temperature,
  heartRate: everywhere(unit('bpm', 0)),
  spo2: everywhere(unit('percent', 0)),
  duration: everywhere(unit('h', 1, 1 / 60)),
  minutes: everywhere(unit('min', 0)),
  score: everywhere(unit('score', 0)),
};

/** A kind of number. It is stored in kg, cm, ml, ml/min, °C, bpm, % or minutes, whatever it is shown in. */
export type Quantity = keyof typeof UNITS;
export type Unit = (typeof UNITS)[Quantity][Units];

export const unitOf = (kind: Quantity, units: Units): Unit => UNITS[kind][units];

export const toUnit = ({ factor, offset }: Unit, stored: number) => stored * factor + offset;
export const fromUnit = ({ factor, offset }: Unit, shown: number) => (shown - offset) / factor;

/** Fine enough that a value typed in °F, inches or ounces comes back unchanged. */
export const storedDigits = (kind: Quantity) => (kind === 'weightKg' || kind === 'weightGain' ? 3 : 2);

export const fromPoundsAndOunces = (pounds: number, ounces: number): number =>
  roundTo(pounds * KG_PER_POUND + ounces * KG_PER_OUNCE, storedDigits('weightKg'));

/** Ounces are given in tenths, or in quarters where only that can have been typed: baby scales show either. */
export function toPoundsAndOunces(kg: number): { pounds: number; ounces: number } {
  const tenths = roundTo(kg / KG_PER_OUNCE, 1);
  const quarters = roundTo((kg / KG_PER_OUNCE) * 4) / 4;
  const total = [tenths, quarters].find((ounces) => fromPoundsAndOunces(0, ounces) === kg) ?? tenths;
  return { pounds: Math.floor(total / OUNCES_PER_POUND), ounces: roundTo(total % OUNCES_PER_POUND, 2) };
}
