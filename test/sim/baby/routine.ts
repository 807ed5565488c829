import { addDays, parseISO } from 'date-fns';
import { DAY, MINUTE, SECOND, type Day, type Span } from '@/lib/days';
import { expectedMl } from '@/lib/feeding';
import type { Feed, Sex } from '@/lib/records';
import { diceFor, type Dice } from './dice';

export interface SimulatedBaby {
  seed: number;
  birthDate: Day;
  sex: Sex;
  /** Eight bottle feeds a day at every age, and no breastfeeds. */
  eightBottles?: boolean;
  /** The same days without gaps, episodes or tummy time, so that the default limits raise nothing. */
  calm?: boolean;
}

export interface PlannedFeed extends Span {
  source: Feed['source'];
  ml: number;
}

/** From one morning's waking to the next. */
export interface DayPlan extends Span {
  age: number;
  /** The instant of an hour on the clock. Those of the next morning go on from 24. */
  at(hour: number): number;
  feeds: PlannedFeed[];
  sleeps: Span[];
}

interface Routine {
  untilAge: number;
  breast: number[];
  bottle: number[];
  sleeps: [from: number, to: number][];
}

const WAKING_HOUR = 6.9;

// In hours on the clock. Each feed has room for its length, and for JITTER_HOURS either way.
const JITTER_HOURS = 0.17;
// prettier-ignore
const ROUTINES: Routine[] = [
  { untilAge: 56, breast: [7.2, 13, 19, 28], bottle: [10, 16, 22, 25],
    sleeps: [[8, 9.6], [10.9, 12.6], [13.9, 15.6], [17, 18.6], [19.8, 21.6], [22.8, 24.6], [25.8, 27.6], [28.7, 30.7]] },
  { untilAge: 190, breast: [7.2, 17.4, 28.5], bottle: [10, 12.4, 14.9, 19.2, 25],
    sleeps: [[8.4, 9.5], [10.9, 11.9], [13.3, 14.4], [15.9, 16.8], [20, 24.65], [25.75, 28.15], [29.15, 30.7]] },
  { untilAge: 365, breast: [7.2, 27.8], bottle: [11.2, 15.4, 19],
    sleeps: [[9.2, 10.6], [13.2, 14.8], [19.8, 27.4], [28.5, 30.7]] },
  { untilAge: 1200, breast: [], bottle: [7.3, 19], sleeps: [[12.6, 14.4], [19.9, 30.6]] },
  { untilAge: Infinity, breast: [], bottle: [19], sleeps: [[19.9, 30.6]] },
];
const LAST_WITH_EIGHT_FEEDS = 189;

/** How far along the baby is: 0 at birth, and close to 1 after a few times this many days. */
export const maturity = (age: number, days: number) => 1 - Math.exp(-Math.max(0, age) / days);

function planFeed(
  dice: Dice,
  age: number,
  startAt: number,
  source: Feed['source'],
  appetite: number,
): PlannedFeed {
  const ml = expectedMl(age) * (0.62 + 0.36 * maturity(age, 140)) * appetite * dice.between(0.85, 1.15);
  const flow = (4.4 + 5.4 * maturity(age, 110)) * appetite * dice.between(0.92, 1.08);
  const length =
    source === 'bottle'
      ? Math.round(Math.min(24, ml / flow) * 60) * SECOND
      : Math.round(dice.between(11, 18)) * MINUTE;
  return { source, ml, startAt, endAt: startAt + length };
}

export function planDay({ seed, birthDate, eightBottles }: SimulatedBaby, age: number): DayPlan {
  const dice = diceFor(seed, 'plan', age);
  const date = addDays(parseISO(birthDate), age);
  const onClock = (hour: number) => new Date(date).setHours(0, Math.round(hour * 60));
  const [startAt, endAt] = [onClock(WAKING_HOUR), onClock(WAKING_HOUR + 24)];
  // When the clocks change, the whole day stretches or shrinks, so that its order holds.
  const at = (hour: number) =>
    startAt + Math.round(((hour - WAKING_HOUR) * 60 * (endAt - startAt)) / DAY) * MINUTE;
  // A day runs early or late as a whole, most of all at its middle.
  const lateness = dice.between(-0.4, 0.4);
  const near = (hour: number) =>
    at(
      hour +
        lateness * Math.sin(((hour - WAKING_HOUR) / 24) * Math.PI) +
        dice.between(-JITTER_HOURS, JITTER_HOURS),
    );

  const routineAge = eightBottles ? Math.min(age, LAST_WITH_EIGHT_FEEDS) : age;
  const routine = ROUTINES.find(({ untilAge }) => routineAge < untilAge)!;
  const appetite = dice.between(0.93, 1.07);
  const feeds = [...routine.breast, ...routine.bottle]
    .sort((a, b) => a - b)
    .map((hour) =>
      planFeed(
        dice,
        age,
        near(hour),
        eightBottles || routine.bottle.includes(hour) ? 'bottle' : 'breast',
        appetite,
      ),
    );
  const sleeps = routine.sleeps.map(([from, to]) => ({ startAt: near(from), endAt: near(to) }));

  // Past the first weeks, the baby sometimes sleeps through the night's first feed.
  const bedtime = routine.sleeps.findIndex(([from]) => from > 19);
  const [first, second] = sleeps.slice(bedtime);
  if (first && second && !eightBottles && routine !== ROUTINES[0] && dice.chance(0.3)) {
    sleeps.splice(bedtime, 2, { startAt: first.startAt, endAt: second.endAt });
    feeds.splice(
      feeds.findIndex((feed) => feed.startAt >= first.endAt),
      1,
    );
  }
  return { age, startAt, endAt, at, feeds, sleeps };
}
