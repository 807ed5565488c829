import { max, mean } from 'd3-array';
import { SECOND, type Day } from '../days';
import { roundTo } from '../units';
import { scoreOf } from './score';
import type { Spell } from './spells';
import { hasLevel, suckedVolume } from './volume';

/** Drops the noise that summing leaves, and nothing that could move a score. */
const tidy = (value: number | undefined) => (value === undefined ? null : roundTo(value, 10));

/** A session ends at its last packet with flow: the idle minutes after that count toward nothing. */
export const feedingPoints = ({ points, firstTs, lastFlowTs }: Spell) =>
  points.filter((point) => point.ts <= (lastFlowTs ?? firstTs));

export function sessionFigures(spell: Spell, birthDate: Day) {
  const points = feedingPoints(spell);
  const endTs = spell.lastFlowTs ?? spell.firstTs;
  const [startAt, endAt] = [spell.firstTs * SECOND, endTs * SECOND];
  const suckedMl = suckedVolume(spell.points, endTs);
  const avgFlowMlMin = tidy(mean(points, (point) => point.flowMlMin));
  return {
    startAt,
    endAt,
    initialMl: spell.points.find(hasLevel)?.remainingMl ?? null,
    suckedMl,
    avgFlowMlMin,
    peakFlowMlMin: max(points, (point) => point.flowMlMin) ?? null,
    liquidTempC: tidy(mean(points, (point) => point.tempC)),
    score: scoreOf({ startAt, endAt, suckedMl, avgFlowMlMin }, birthDate)?.score ?? null,
  };
}
