import { daySpan, type Span } from '@/lib/days';
import { scoreOf } from '@/lib/feeding';
import type { Baby } from '@/lib/records';
import { sleepScore } from '@/lib/sleep';
import { saveRecord, type Tx } from '@/services/store';
import { instantOf, type LineOf } from './lines';

export type EntryLine = LineOf<'feed' | 'sleep' | 'measurement'>;

export const spanOfEntry = (line: EntryLine): Span =>
  line.type === 'measurement'
    ? daySpan(line.date)
    : { startAt: instantOf(line.startAt), endAt: instantOf(line.endAt) };

function feedFields(line: LineOf<'feed'>, span: Span, { birthDate }: Baby) {
  const measured: Partial<LineOf<'feed'>> = line.source === 'bottle' ? line : {};
  const {
    initialMl = null,
    suckedMl = null,
    avgFlowMlMin = null,
    peakFlowMlMin = null,
    liquidTempC = null,
  } = measured;
  const score = measured.score ?? scoreOf({ ...span, suckedMl, avgFlowMlMin }, birthDate)?.score ?? null;
  return { source: line.source, initialMl, suckedMl, avgFlowMlMin, peakFlowMlMin, liquidTempC, score };
}

/** Saves a line that is a finished record. `number` tells it from others of the same moment. */
export async function saveEntry(tx: Tx, baby: Baby, line: EntryLine, number: number): Promise<void> {
  const span = spanOfEntry(line);
  const key = { id: `${baby.id}-${line.type}-${span.startAt}-${number}`, babyId: baby.id };
  const session = { ...key, ...span, sensorId: null, ongoing: false };
  if (line.type === 'feed') {
    await saveRecord(tx, 'feed', { ...session, ...feedFields(line, span, baby) });
  } else if (line.type === 'sleep') {
    const { awakeMin, lightMin, deepMin, remMin } = line;
    await saveRecord(tx, 'sleep', {
      ...session,
      awakeMin,
      lightMin,
      deepMin,
      remMin,
      score: sleepScore(line),
      stages: null,
    });
  } else {
    const { date, weightKg = null, heightCm = null, headCm = null } = line;
    await saveRecord(tx, 'measurement', { ...key, date, weightKg, heightCm, headCm });
  }
}
