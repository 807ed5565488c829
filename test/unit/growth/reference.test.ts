import { max } from 'd3-array';
import { zScore } from '@/lib/growth';
import { describeWithSharedData, readSharedCsv } from '../../support/sharedData';

// d3's max passes over NaN, which must fail.
const worst = (errors) => max(errors, (error) => (Number.isNaN(error) ? Infinity : Math.abs(error)));

describeWithSharedData("z-scores against WHO's daily tables and other people's cases", () => {
  test.each([
    ['weightKg', 'weight-for-age'],
    ['heightCm', 'length-height-for-age'],
    ['headCm', 'head-circumference-for-age'],
  ])('%s is within 0.02 on every day, from z = −5 to 5', (measure, file) => {
    const rows = readSharedCsv(`who/${file}.csv`);
    const errors = rows.flatMap(({ sex, day, l, m, s }) =>
      [-5, -3, 0, 3, 5].map((z) => zScore(sex, measure, day, m * (1 + l * s * z) ** (1 / l)) - z),
    );
    expect(rows).toHaveLength(3654);
    expect(worst(errors)).toBeLessThan(0.02);
  });

  test('every case is within 0.02', () => {
    const cases = readSharedCsv('growth-cases.csv');
    const errors = cases.map((row) => zScore(row.sex, row.measure, row.ageDays, row.value) - row.expectedZ);
    expect(cases).toHaveLength(2606);
    expect(worst(errors)).toBeLessThan(0.02);
  });
});
