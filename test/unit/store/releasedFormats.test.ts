import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { version } from '../../../package.json';
import { readContents } from '../../formats/contents';
import { openTestStore } from '../../support/store';

const kept = (name) => gunzipSync(readFileSync(`test/formats/${name}.gz`));
const releases = readdirSync('test/formats').flatMap((name) => name.match(/^(.*)\.db\.gz$/)?.[1] ?? []);
const schemaOf = ({ driver }) => driver.query('select sql from sqlite_master order by name', []);

test('this version has kept a database', () => {
  expect(releases).toContain(version);
});

test.each(releases)('a database written by %s opens whole', async (release) => {
  const written = JSON.parse(String(kept(`${release}.json`)));
  const store = await openTestStore({ source: kept(`${release}.db`) });
  expect(Object.keys(written).filter((part) => written[part].length === 0)).toEqual([]);
  expect(await store.read(readContents)).toMatchObject(written);
  expect(await schemaOf(store)).toEqual(await schemaOf(await openTestStore()));
});
