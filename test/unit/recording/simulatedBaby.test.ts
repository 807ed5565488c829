import { dayStart, HOUR, shiftDay } from '@/lib/days';
import { parseRecording } from '../../../dev/recording';
import { simulateBaby, simulatePackets } from '../../sim/baby';
import { recorded } from '../../support/recorded';

const BABY = { seed: 5, birthDate: '2026-09-14', sex: 'male' };
const dayAt = (age) => shiftDay(BABY.birthDate, age);
const ages = (first, until) => ({ ...BABY, from: dayStart(dayAt(first)), to: dayStart(dayAt(until)) });

it.each(['body', 'bottle'])(
  'gives the same %s packets whatever the window, also when the clocks change',
  (kind) => {
    const whole = ages(40, 42);
    const cut = whole.from + 34.1 * HOUR;
    const packets = [...simulatePackets(kind, whole)];
    const joined = [
      ...simulatePackets(kind, { ...whole, to: cut }),
      ...simulatePackets(kind, { ...whole, from: cut }),
    ];
    expect(JSON.stringify(joined) === JSON.stringify(packets)).toBe(true);
    expect(packets.at(-1).seq - packets[0].seq + 1).toBe(packets.length);
  },
);

it.each([
  [2, [14, 17], 8],
  [110, [12, 15], 7],
  [300, [12, 15], 4],
  [1500, [10, 13], 1],
])(
  'is believable at %i days, and raises no alert when calm',
  async (age, [fewestHours, mostHours], fewestFeeds) => {
    const lines = [...simulateBaby({ ...ages(age - 1, age + 2), calm: true, bottlePacketsFrom: Infinity })];
    const { figures } = await recorded(
      parseRecording(lines.map((line) => JSON.stringify(line)).join('\n')).lines,
      { now: '2032-01-01' },
    );
    const { sleep, feeding, vitals } = await figures(dayAt(age), dayAt(age + 1));
    expect(sleep.whole.stats.minutesPerDay / 60).toBeGreaterThan(fewestHours);
    expect(sleep.whole.stats.minutesPerDay / 60).toBeLessThan(mostHours);
    expect(feeding.whole.stats.feedsPerDay).toBeGreaterThanOrEqual(fewestFeeds);
    expect(vitals).toMatchObject({
      alerts: [],
      coverage: { share: 1 },
      heartRate: { shares: { inside: 1 } },
    });
  },
);

it('gives eight bottles a day when asked, alike as packets and as finished records', async () => {
  const feedingOf = async (bottlePacketsFrom) => {
    const { figures } = await recorded(
      simulateBaby({ ...ages(330, 331), eightBottles: true, bottlePacketsFrom }),
      { now: '2032-01-01' },
    );
    return (await figures()).feeding.diary.map(({ startAt, endAt, suckedMl, score }) => ({
      startAt,
      endAt,
      suckedMl,
      score,
    }));
  };
  const feeds = await feedingOf(0);
  expect(feeds).toHaveLength(8);
  expect(feeds).toEqual(await feedingOf(Infinity));
});
