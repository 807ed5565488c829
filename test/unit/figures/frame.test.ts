import fc from 'fast-check';
import { daySpan, shiftDay } from '@/lib/days';
import { frameOf } from '@/lib/figures';
import { setZone } from '../../support/zone';

// Santiago's clocks change at midnight, and Lord Howe's by half an hour.
it.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'])(
  'in %s cuts any range into periods that fit and cover each day once',
  (zone) => {
    setZone(zone);
    const lengths = fc.oneof(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 1, max: 1828 }));
    const property = fc.property(fc.nat(400), lengths, (offset, length) => {
      const from = shiftDay('2026-01-01', offset);
      const frame = frameOf({ birthDate: from }, { from, to: shiftDay(from, length - 1) }, 0);
      expect(frame.days).toHaveLength(length);
      expect(frame.days.filter(({ day, startAt }) => daySpan(day).startAt !== startAt)).toEqual([]);
      expect(frame.series.length).toBeLessThanOrEqual(62);
      expect(frame.table.length).toBeLessThanOrEqual(13);
      for (const periods of [frame.series, frame.table, frame.halves ?? [frame.whole]]) {
        const dayAfterEach = periods.map(({ to }) => shiftDay(to, 1));
        expect([from, ...dayAfterEach]).toEqual([
          ...periods.map((period) => period.from),
          shiftDay(from, length),
        ]);
      }
    });
    fc.assert(property, { seed: 7, numRuns: 20 });
  },
);
