import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { sum } from 'd3-array';
import { exportApp } from '../../dev/web';

/** Makes a platform's release bundle, and gives ways to look into it. */
export async function exportRelease(platform) {
  const folder = `.cache/release/${platform}`;
  await exportApp(folder, ['--platform', platform, '--source-maps', '--no-bytecode']);
  const names = readdirSync(folder, { recursive: true });
  const read = (name) => readFileSync(`${folder}/${name}`, 'utf8');
  const ending = (end) => names.filter((name) => name.endsWith(end)).map(read);
  return {
    code: ending('.js').join('\n'),
    sources: ending('.js.map').flatMap((map) => JSON.parse(map).sources),
    /** On the web: the gzipped kB of the scripts that must load before anything is drawn. */
    firstScreenKb: () =>
      sum(
        read('index.html').matchAll(/<script src="(.*?)"/g),
        ([, script]) => gzipSync(read(script)).length,
      ) / 1000,
  };
}
