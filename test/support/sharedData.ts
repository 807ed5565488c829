import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export const sharedPath = (file) => resolve('../shared/data', file);

/** Says so, loudly, when the reference data is not beside the project. */
export function hasSharedData(what) {
  const present = existsSync(sharedPath('.'));
  if (!present) process.stderr.write(`SKIPPED, ../shared/data is absent: ${what}\n`);
  return present;
}

/** A `describe` for tests of the reference data. Read files inside its tests or hooks. */
export const describeWithSharedData = (name, body) =>
  (hasSharedData(name) ? describe : describe.skip)(name, body);

/** The rows of a reference table, keyed by its header. Numbers are numbers, and an empty cell is null. */
export function readSharedCsv(file) {
  const [header, ...rows] = readFileSync(sharedPath(file), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const valueOf = (cell) => (cell === '' ? null : Number.isNaN(Number(cell)) ? cell : Number(cell));
  return rows.map((row) => Object.fromEntries(header.map((name, column) => [name, valueOf(row[column])])));
}
