import { openAttempts } from './attempts';
import { FIELDS } from './fields';
import { MATRIX } from './matrix';
import { OWNERSHIP } from './ownership';

let project;
beforeAll(async () => (project = await openAttempts()));
afterAll(() => project.close());

describe.each([
  ['who may do what', MATRIX],
  ['owners, versions and the server’s fields', OWNERSHIP],
  ['types and sizes', FIELDS],
])('%s', (_, attempts) => {
  test.each(attempts)('$name', async (attempt) => {
    expect(await project.isAllowed(attempt)).toBe(attempt.allowed);
  });
});
