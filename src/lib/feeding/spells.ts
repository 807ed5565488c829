import { hasFlow, type FlowPoint } from './flow';

/** This long without flow ends a bottle session. */
export const IDLE_SECONDS = 3 * 60;

/** A bottle that is left on is cut this often, so that no spell grows without end. */
const IDLE_SPELL_SECONDS = 10 * 60;

/** A piece of a bottle's stream: a session with the idle minutes that close it, or idle time between sessions. */
export interface Spell {
  isSession: boolean;
  firstTs: number;
  lastTs: number;
  /** Null if nothing flowed. */
  lastFlowTs: number | null;
  points: FlowPoint[];
}

/** The second at which a session is over unless more flows. */
export const closingTs = (spell: Spell) => (spell.lastFlowTs ?? spell.firstTs) + IDLE_SECONDS;

/**
 * Cuts points that are sorted by time. A session starts with the first packet after a silence, or
 * with flow if the bottle never stopped sending. `idleAtFirst` says that the first point is not after a silence.
 */
export function cutSpells(points: FlowPoint[], idleAtFirst = false): Spell[] {
  const spells: Spell[] = [];
  let spell: Spell | undefined;
  for (const point of points) {
    const { ts } = point;
    const flows = hasFlow(point);
    if (!spell?.isSession || ts > closingTs(spell)) {
      const isSession: boolean = flows || (spell ? ts - spell.lastTs > IDLE_SECONDS : !idleAtFirst);
      if (!spell || isSession || spell.isSession || ts - spell.firstTs >= IDLE_SPELL_SECONDS) {
        spell = { isSession, firstTs: ts, lastTs: ts, lastFlowTs: null, points: [] };
        spells.push(spell);
      }
    }
    spell.points.push(point);
    spell.lastTs = ts;
    if (flows) spell.lastFlowTs = ts;
  }
  return spells;
}
