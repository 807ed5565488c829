import { DAY, dayStart, MINUTE, SECOND, type Span } from '@/lib/days';
import type { Position, Stage } from '@/lib/samples';
import { roundTo } from '@/lib/units';
import type { PacketLine } from '../../../dev/recording';
import { diceFor, type Dice } from './dice';
import { maturity, type DayPlan, type SimulatedBaby } from './routine';
import { upsetsOf } from './upsets';

/** One sleep cycle: each stage's shortest and longest minutes, and how often it comes. */
const CYCLE: [Stage, number, number, number][] = [
  ['light', 8, 14, 1],
  ['deep', 13, 21, 1],
  ['light', 6, 11, 1],
  ['rem', 13, 21, 1],
  ['awake', 2, 8, 0.4],
];

const BEATS_OVER_DEEP: Record<Stage, number> = { deep: 0, light: 6, rem: 11, awake: 28 };
const BATTERY_MINUTES = 3 * 24 * 60;

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

/** The stage and the position for each minute of the day. */
function eachMinute(plan: DayPlan, dice: Dice) {
  const indexOf = (instant: number) => Math.round((instant - plan.startAt) / MINUTE);
  const stages = Array<Stage>(indexOf(plan.endAt)).fill('awake');
  const positions = Array<Position>(stages.length);

  function lie({ startAt, endAt }: Span, weights: Partial<Record<Position, number>>, longest: number) {
    for (
      let minute = indexOf(startAt);
      minute < indexOf(endAt);
      minute += Math.round(dice.between(4, longest))
    )
      positions.fill(dice.pick(weights), minute, indexOf(endAt));
  }

  lie(plan, { back: 48, upright: 30, prone: 11, left: 6, right: 5 }, 18);
  for (const feed of plan.feeds) lie(feed, { upright: 1 }, 30);
  for (const sleep of plan.sleeps) {
    lie(sleep, { back: 93, left: 4, right: 3 }, 50);
    for (let minute = indexOf(sleep.startAt), step = 0; minute < indexOf(sleep.endAt); step += 1) {
      const [stage, shortest, longest, often] = CYCLE[step % CYCLE.length]!;
      if (!dice.chance(often)) continue;
      stages.fill(stage, minute, indexOf(sleep.endAt));
      minute += Math.round(dice.between(shortest, longest));
    }
  }
  return stages.map((stage, minute) => ({ stage, position: positions[minute]! }));
}

/** A day of the body sensor's packets. Its counter is the minutes since the day of birth began. */
export function bodyLines(baby: SimulatedBaby, plan: DayPlan): PacketLine[] {
  const dice = diceFor(baby.seed, 'body', plan.age);
  const { isSilent, losesContact, disturb } = upsetsOf(baby, plan);
  const born = dayStart(baby.birthDate);
  const restingRate = dice.around(122 - 14 * maturity(plan.age, 150), 0.8);
  const usualTemp = dice.around(36.5, 0.07);
  const [beats, warmth, oxygen] = [dice.wander(0.8, 1.9), dice.wander(0.96, 0.03), dice.wander(0.6, 0.65)];

  return eachMinute(plan, dice).flatMap(({ stage, position }, minute): PacketLine[] => {
    const at = plan.startAt + minute * MINUTE;
    const isAwake = stage === 'awake';
    const rate = clamp(restingRate + BEATS_OVER_DEEP[stage] + beats() * (isAwake ? 2 : 1), 101, 176);
    const temp = usualTemp + 0.2 * Math.cos((2 * Math.PI * (at - plan.at(16.5))) / DAY) + warmth();
    const saturation = clamp((isAwake ? 98.3 : 97.5) + oxygen(), 94, 100);
    if (isSilent(at)) return [];
    const seq = (at - born) / MINUTE + 1;
    const lost = losesContact();
    return [
      {
        type: 'body',
        seq,
        ts: at / SECOND,
        hr: lost ? 0 : Math.round(disturb('heartRate', at, rate)),
        tempC: roundTo(disturb('skinTemp', at, clamp(temp, 35.7, 37.6)), 1),
        spo2: lost ? 0 : Math.round(disturb('spo2', at, saturation)),
        pos: baby.calm && position === 'prone' ? 'back' : position,
        stage,
        bat: Math.round(100 - (65 * (seq % BATTERY_MINUTES)) / BATTERY_MINUTES),
      },
    ];
  });
}
