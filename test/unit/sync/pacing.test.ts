import { HOUR, MINUTE, SECOND } from '@/lib/days';
import { deleteFeed, settle } from '@/services/ingest';
import { updateSensor } from '@/services/monitor/pairing';
import { ingest, SENSOR_IDS, stream, syncedFamily } from '../../support/sync/family';
import { at, bodyPackets, bottlePackets, drinking, heartRates, stages, times } from '../../support/nursery';

const changeSensor = (phone, changes) =>
  phone.store.write((tx) => updateSensor(tx, SENSOR_IDS.body, changes));

test.each([
  ['rides with the readings', 5, 5 + 3],
  ['has its own writes when no body sensor is worn', 0, 3 + 3],
])('a bottle feed shows on the other phone as it goes, and %s', async (_, bodyMinutes, writes) => {
  const { anna, sam, clock, moment } = await syncedFamily();
  anna.meter.writes = 0;
  const body = bodyPackets(at('08:00'), heartRates(times(bodyMinutes, 130)));
  const ages = [];
  await stream(anna, [...body, ...bottlePackets(at('08:00:20'), drinking(120, 90, 230))], ({ kind }) => {
    if (kind === 'bottle') ages.push(clock.now() - sam.rows('feeds')[0].endAt);
  });
  expect(Math.max(...ages)).toBeLessThan(75 * SECOND);

  await anna.store.write((tx) => settle(tx, SENSOR_IDS.bottle, 'disconnect'));
  await moment();
  expect(sam.rows('feeds')).toMatchObject([{ ongoing: 0, suckedMl: 30 }]);
  expect(sam.rows('flows')).toEqual(anna.rows('flows'));
  expect(anna.meter.writes).toBe(writes);
});

test('a deleted feed leaves none of its progress on the server', async () => {
  const { anna, database, clock, moment } = await syncedFamily();
  const blocksWithFeed = () =>
    database.all('babies/mira/sampleBlocks').filter(({ fields }) => fields.progress.includes('suckedMl'));
  const body = bodyPackets(at('08:00'), heartRates(times(5, 130)), 177);
  await stream(anna, [...body, ...bottlePackets(at('08:00:20'), drinking(120, 90, 230))]);
  await ingest(anna, bodyPackets(at('05:04'), heartRates(times(50, 130))));
  await moment();
  await anna.store.write((tx) => settle(tx, SENSOR_IDS.bottle, 'disconnect'));
  await clock.advance(2 * HOUR);
  expect(blocksWithFeed()).not.toEqual([]);

  await anna.restart();
  await anna.store.write((tx) => deleteFeed(tx, anna.rows('feeds')[0]));
  await moment();
  expect(blocksWithFeed()).toEqual([]);
});

test('a sleep and the battery stay current without writes of their own, and reach their documents at last', async () => {
  const { anna, sam, clock, database } = await syncedFamily();
  anna.meter.writes = 0;
  await stream(anna, bodyPackets(at('08:00'), stages(['light', 40])), async ({ seq }) => {
    expect(sam.rows('sleeps')).toEqual(anna.rows('sleeps'));
    expect(sam.rows('sensors')).toEqual(anna.rows('sensors'));
    if (seq < 40) await changeSensor(anna, { batteryPct: 100 - seq });
  });
  expect(anna.meter.writes).toBe(40 + 1);

  await clock.advance(HOUR + MINUTE);
  expect(database.all('babies/mira/sleeps')[0].fields.lightMin).toBe(40);
  expect([anna.count('outbox'), anna.meter.writes]).toEqual([0, 40 + 3]);
});

test("an alert's firings and its end are written at once, and nothing between them is", async () => {
  const { anna, database } = await syncedFamily();
  const rising = times(12, 190).map((hr, minute) => hr + minute);
  const written = new Map();
  await stream(anna, bodyPackets(at('08:00'), heartRates(rising, times(3, 130))), ({ ts }) => {
    for (const { fields } of database.all('babies/mira/alertEvents')) {
      if (!written.has(fields)) written.set(fields, [ts * SECOND, fields.firings, fields.endedAt]);
    }
  });
  expect([...written.values()]).toEqual([
    [at('08:01'), 1, null],
    [at('08:11'), 2, null],
    [at('08:14'), 2, at('08:14')],
  ]);
});

test('a rename or a lost link is written at once, and tries to reconnect are not', async () => {
  const { anna, sam, moment } = await syncedFamily();
  anna.meter.writes = 0;
  for (const changes of [
    { name: 'Sock' },
    { state: 'disconnected' },
    { state: 'connecting' },
    { state: 'disconnected' },
  ]) {
    await changeSensor(anna, changes);
    await moment();
  }
  expect(sam.rows('sensors')[0]).toMatchObject({ name: 'Sock', state: 'disconnected' });
  expect(anna.meter.writes).toBe(2);
});

test('after an outage the alert and the newest readings go ahead of the backlog', async () => {
  const { anna, database, moment } = await syncedFamily();
  const commit = jest.spyOn(database, 'commit');
  await ingest(anna, bodyPackets(at('08:00') - 60 * HOUR, heartRates(times(3598, 130), 190, 190)));
  await moment();
  const [[, firstBatch], ...later] = commit.mock.calls;
  expect(firstBatch[0].fields).toMatchObject({ metric: 'heartRate', firings: 1 });
  expect(firstBatch[1].fields.happenedAt).toBe(at('07:59'));
  expect(later).toHaveLength(1);
});

test("progress that rides in one member's block cannot change another's record", async () => {
  const { anna, database, clock, moment } = await syncedFamily();
  const before = anna.rows('sensors');
  const riders = ['anna', 'sam'].map((ownerId) => ({
    kind: 'sensor',
    entry: { ...before[0], ownerId, state: 'unpaired', updatedAt: clock.now() },
  }));
  const block = {
    ownerId: 'sam',
    sensorId: 'mira_sam_PB',
    samples: { 1: '1781503200,,,,,' },
    progress: JSON.stringify(riders),
  };
  database.put('babies/mira/sampleBlocks/mira_sam_PB_0', block, clock.now());
  await moment();
  expect([anna.count('samples'), anna.rows('sensors')]).toEqual([1, before]);
});

test('setting the clock back does not keep progress waiting', async () => {
  const { anna, sam, clock, moment } = await syncedFamily();
  await changeSensor(anna, { batteryPct: 15 });
  await moment();
  anna.clockAhead = -50 * SECOND;
  await clock.advance(65 * SECOND);
  expect(sam.rows('sensors')[0].batteryPct).toBe(15);
});
