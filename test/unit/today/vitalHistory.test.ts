import { DAY, HOUR } from '@/lib/days';
import { PERIOD_VIEWS, periodWindow } from '@/lib/periodViews';
import { positionSpans } from '@/lib/positions';
import { readVitalHistory } from '@/services/vitalHistory';
import { at, bodyPackets, heartRates, openNursery, times } from '../../support/nursery';

const lived = { from: '2026-06-05', to: '2026-06-15' };

function history({ store, babyId }, metric, view, { last = lived.to, tablesRead } = {}) {
  const { range } = periodWindow(view, last, lived);
  const baby = { id: babyId, birthDate: lived.from };
  return store.read((db) => readVitalHistory(db, baby, { metric, view, range }, at('12:30')), tablesRead);
}

test('stepping stays between birth and today', () => {
  expect(periodWindow('week', lived.to, lived)).toEqual({
    range: { from: '2026-06-09', to: '2026-06-15' },
    earlier: '2026-06-08',
    later: null,
  });
  expect(periodWindow('week', '2026-06-08', lived)).toEqual({
    range: { from: '2026-06-05', to: '2026-06-08' },
    earlier: null,
    later: '2026-06-15',
  });
  expect(periodWindow('month', '2026-06-10', lived).later).toBe(lived.to);
  expect(periodWindow('year', lived.to, lived)).toEqual({ range: lived, earlier: null, later: null });
  expect(periodWindow('day', '2026-01-01', lived).range).toEqual({ from: lived.from, to: lived.from });
});

test('every view gives the same figures, and only Day reads samples', async () => {
  const phone = await openNursery();
  await phone.hear(bodyPackets(at('09:55'), heartRates(99, 100, 130, 160, 160, 161, times(4, 130))));

  for (const view of PERIOD_VIEWS) {
    const tablesRead = new Set();
    const { whole } = await history(phone, 'heartRate', view, { tablesRead });
    expect(whole.stats).toEqual({ readings: 10, min: 99, mean: 133, max: 161 });
    expect(tablesRead.has('samples')).toBe(view === 'day');
  }
  const { series: hours } = await history(phone, 'heartRate', 'week');
  expect(hours).toHaveLength(6 * 24 + 13);
  expect(hours.slice(-5).map((hour) => hour.stats?.max)).toEqual([undefined, 160, 161, undefined, undefined]);
});

test('an alert shows for its own vital, on each day that it touches', async () => {
  const phone = await openNursery();
  await phone.hear(bodyPackets(at('23:55') - DAY, heartRates(times(8, 190), times(3, 130))));
  const count = async (metric, last) => (await history(phone, metric, 'day', { last })).alerts.length;

  expect(await count('heartRate', '2026-06-13')).toBe(0);
  expect(await count('heartRate', '2026-06-14')).toBe(1);
  expect(await count('heartRate', '2026-06-15')).toBe(1);
  expect(await count('spo2', '2026-06-15')).toBe(0);
});

test('an alert that has been open for days still shows today', async () => {
  const phone = await openNursery();
  await phone.hear(bodyPackets(at('12:00') - 72 * HOUR, heartRates(190, 190)));
  expect((await history(phone, 'heartRate', 'day')).alerts).toMatchObject([{ state: 'open' }]);
});

test('the position timeline never bridges a gap', async () => {
  const phone = await openNursery();
  await phone.hear(
    bodyPackets(
      at('08:00'),
      ['back', 'back', 'unknown', 'back', 'left'].map((pos) => ({ pos })),
    ),
  );

  expect(positionSpans((await history(phone, 'position', 'day')).samples)).toEqual([
    { position: 'back', startAt: at('08:00'), endAt: at('08:02') },
    { position: 'back', startAt: at('08:03'), endAt: at('08:04') },
    { position: 'left', startAt: at('08:04'), endAt: at('08:05') },
  ]);
  expect((await history(phone, 'position', 'year')).whole.stats.shares).toMatchObject({
    back: 0.75,
    left: 0.25,
    prone: 0,
  });
});
