import { MINUTE } from '@/lib/days';
import { at, bodyPackets, openNursery } from '../../support/nursery';
import { describeWithSharedData, readSharedCsv } from '../../support/sharedData';

const START = at('21:17:59');
const minuteOf = (instant) => (instant - START) / MINUTE;

describeWithSharedData('a real infant’s night', () => {
  async function play(high) {
    const readings = readSharedCsv('real/night-hr-sleep-1min.csv').map(({ heartRate, stage }) => ({
      hr: heartRate,
      stage,
    }));
    const packets = bodyPackets(START, readings).map((packet) => ({ ...packet, heardAt: packet.ts * 1000 }));
    const phone = await openNursery();
    await phone.setLimit(START, 'heartRate', { low: 100, high });
    while (packets.length > 0) await phone.backfill(packets.splice(0, 7));
    return phone;
  }

  test.each([
    [180, []],
    [160, ['44-47']],
    [150, ['43-47', '58-62', '342-345', '349-360', '519-525', '531-536', '540-544']],
  ])('has these alerts over %d, none of which fires twice', async (high, expected) => {
    const alerts = await (await play(high)).alerts();
    expect(alerts.map((alert) => `${minuteOf(alert.startAt)}-${minuteOf(alert.endedAt)}`)).toEqual(expected);
    expect(alerts.filter((alert) => alert.firings !== 1)).toEqual([]);
  });

  test('has two sleeps, and a doze that is discarded', async () => {
    const sleeps = await (await play(180)).sleeps();
    expect(sleeps.map((sleep) => [minuteOf(sleep.startAt), minuteOf(sleep.endAt) - 1])).toEqual([
      [79, 338],
      [377, 517],
    ]);
    expect(sleeps).toMatchObject([
      { awakeMin: 16, lightMin: 6, deepMin: 112, remMin: 126, score: 93 },
      { awakeMin: 2, lightMin: 10, deepMin: 75, remMin: 54, score: 95 },
    ]);
  });
});
