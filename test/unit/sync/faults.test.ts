import { playFaultSchedule } from '../../support/sync/faultSchedule';

test.each([0, 50, 100, 150])(
  'two phones end equal and lose nothing in 50 fault schedules from seed %i',
  async (first) => {
    let kills = 0;
    for (let seed = first; seed < first + 50; seed += 1) {
      const outcome = await playFaultSchedule(seed);
      expect(outcome).toMatchObject({ seed, lost: [], unsettled: [] });
      kills += outcome.kills;
    }
    expect(kills).toBeGreaterThan(20);
  },
);
