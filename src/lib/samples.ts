export const VITALS = ['heartRate', 'skinTemp', 'spo2'] as const;
export type Vital = (typeof VITALS)[number];

export const METRICS = [...VITALS, 'position'] as const;
export type Metric = (typeof METRICS)[number];

// Positions and stages are stored and synced as their index here, so only ever add to the end.
export const POSITIONS = ['back', 'left', 'right', 'prone', 'upright'] as const;
export type Position = (typeof POSITIONS)[number];

export const STAGES = ['awake', 'light', 'deep', 'rem'] as const;
export type Stage = (typeof STAGES)[number];

/** The order in which screens and the report show stages. */
export const DEEPEST_FIRST: Stage[] = ['deep', 'light', 'rem', 'awake'];

/** One body packet as it is stored: all integers, with null for a missing reading. */
export interface Sample {
  seq: number;
  /** Epoch seconds. */
  ts: number;
  heartRate: number | null;
  /** Tenths of a °C. */
  skinTemp: number | null;
  spo2: number | null;
  /** An index into POSITIONS. */
  position: number | null;
  /** An index into STAGES. */
  stage: number | null;
}

/** Stored integers for each bpm, °C or %. */
export const VITAL_SCALE: Record<Vital, number> = { heartRate: 1, skinTemp: 10, spo2: 1 };

/** A sample's reading in bpm, °C or %. */
export function readingOf(sample: Sample, vital: Vital): number | null {
  const stored = sample[vital];
  return stored === null ? null : stored / VITAL_SCALE[vital];
}
