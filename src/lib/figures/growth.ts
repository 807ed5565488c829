import { sort } from 'd3-array';
import { daysBetween, type Day, type DayRange } from '../days';
import {
  gainBetween,
  growthPoints,
  type Gain,
  type GrowingBaby,
  type GrowthPoint,
  type Measure,
} from '../growth';
import type { Measurement } from '../records';
import type { Frame } from './types';

export interface ReportPoint extends GrowthPoint {
  /** From before the range: a hollow point. */
  earlier: boolean;
}

export interface MeasureFigures {
  /** Oldest first. */
  points: ReportPoint[];
  /** The last one in the range. */
  latest: ReportPoint | null;
  /** Up to the latest, from the range's first point or else the one before it. */
  gain: Gain | null;
  /** The last point in each half of the range. */
  halves: [ReportPoint | null, ReportPoint | null];
}

export interface GrowthEntry extends Record<Measure, ReportPoint | null> {
  date: Day;
  /** Since birth, never corrected. */
  ageDays: number;
  earlier: boolean;
}

export interface GrowthFigures extends Record<Measure, MeasureFigures> {
  /** The table's rows, newest first. */
  entries: GrowthEntry[];
  entriesInRange: number;
}

function measureFigures(frame: Frame, all: GrowthPoint[]): MeasureFigures {
  const points = all.map((point) => ({ ...point, earlier: point.date < frame.whole.from }));
  const within = (range?: DayRange) =>
    range ? points.filter(({ date }) => date >= range.from && date <= range.to) : [];
  const lastIn = (range?: DayRange) => within(range).at(-1) ?? null;
  const [first] = within(frame.whole);
  const latest = lastIn(frame.whole);
  return {
    points,
    latest,
    gain: first && latest && first.date < latest.date ? gainBetween(first, latest) : (latest?.gain ?? null),
    halves: [lastIn(frame.halves?.[0]), lastIn(frame.halves?.[1])],
  };
}

/** Every gain is between two of the measurements given, so none tells of one that was left out. */
export function growthFigures(frame: Frame, baby: GrowingBaby, measurements: Measurement[]): GrowthFigures {
  const figuresOf = (measure: Measure) => measureFigures(frame, growthPoints(baby, measurements, measure));
  const [weightKg, heightCm, headCm] = [figuresOf('weightKg'), figuresOf('heightCm'), figuresOf('headCm')];
  const oldestFirst = sort(
    measurements,
    ({ date }) => date,
    ({ updatedAt }) => updatedAt,
  );
  const entries = oldestFirst.reverse().map(({ id, date }): GrowthEntry => {
    const pointOf = ({ points }: MeasureFigures) => points.find((point) => point.id === id) ?? null;
    return {
      date,
      ageDays: daysBetween(baby.birthDate, date),
      earlier: date < frame.whole.from,
      weightKg: pointOf(weightKg),
      heightCm: pointOf(heightCm),
      headCm: pointOf(headCm),
    };
  });
  return {
    weightKg,
    heightCm,
    headCm,
    entries,
    entriesInRange: entries.filter((entry) => !entry.earlier).length,
  };
}
