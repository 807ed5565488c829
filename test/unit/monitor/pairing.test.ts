import { readSamples } from '@/services/ingest';
import { pairSensor, unpairSensor } from '@/services/monitor';
import { findRecord, saveRecord } from '@/services/store';
import { SimulatedSensor } from '../../sim/sensor';
import { CALM, pass, startPhone } from '../../support/monitor';

async function startWithTwins() {
  const phone = await startPhone('09:00');
  await phone.store.write(async (tx) => {
    const mira = await findRecord(tx.db, 'baby', 'mira');
    await saveRecord(tx, 'baby', { ...mira, id: 'noa', babyId: 'noa', name: 'Noa' });
  });
  return Object.assign(phone, {
    spare: phone.link.add(new SimulatedSensor('body', 'PB 0000/B803', { firmware: '2.0.0' })),
    ratesOf: async (babyId) =>
      (await phone.store.read((db) => readSamples(db, babyId, 0, Infinity))).map(
        (sample) => sample.heartRate,
      ),
    async pair(babyId, sensor) {
      const record = await phone.store.write((tx) => pairSensor(tx, babyId, sensor));
      await pass();
      return record;
    },
  });
}

test('twins are watched at once, and an alert names its baby', async () => {
  const phone = await startWithTwins();
  await phone.pair('noa', phone.spare);
  phone.spare.measure({ ...CALM, hr: 140, pos: 'prone' });
  await phone.wear(120);
  expect([await phone.ratesOf('mira'), await phone.ratesOf('noa')]).toEqual([[120], [140]]);
  expect(phone.tray.rung).toEqual(['09:00 Noa: Lying on the tummy']);
});

test('a new sensor takes the place of the old one of its kind', async () => {
  const phone = await startWithTwins();
  await phone.pair('mira', phone.spare);
  expect(phone.overview.sensors.map(({ sensor }) => sensor)).toMatchObject([
    { id: 'mira_anna_PB-0000-B803', firmware: '2.0.0', state: 'connected' },
    { kind: 'bottle' },
  ]);
  expect(phone.body.isSubscribed()).toBe(false);
});

test('a sensor that moves to a twin does not bring the other’s readings along', async () => {
  const phone = await startWithTwins();
  await phone.wear(121, 122);
  await phone.pair('noa', phone.body);
  await phone.wear(141);
  await phone.launch();
  expect([await phone.ratesOf('mira'), await phone.ratesOf('noa')]).toEqual([[121, 122], [141]]);
});

test('pairing a sensor again fills the gap and doubles nothing', async () => {
  const phone = await startWithTwins();
  const { id } = await phone.pair('noa', phone.body);
  await phone.wear(121);
  await phone.store.write((tx) => unpairSensor(tx, id));
  await phone.wear(122, 123);
  await phone.pair('noa', phone.body);
  expect(await phone.ratesOf('noa')).toEqual([121, 122, 123]);
});

test('another member’s pairing is never displaced', async () => {
  const phone = await startWithTwins();
  const asCaregiver = phone.store.write((tx) => pairSensor({ ...tx, userId: 'ben' }, 'mira', phone.spare));
  await expect(asCaregiver).rejects.toThrow('paired on another member’s phone');
});
