import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { hasSharedData, sharedPath } from '../support/sharedData';

const RECORDING = `{"type":"baby","name":"Mira","sex":"female","birthDate":"2026-01-01","timeZone":"America/Los_Angeles"}
{"type":"body","seq":1,"ts":1770593400,"hr":190}
{"type":"body","seq":2,"ts":1770593460,"hr":195}
{"type":"feed","source":"bottle","startAt":"2026-02-09T03:30:00Z","endAt":"2026-02-09T03:45:00Z","suckedMl":80}
{"type":"measurement","date":"2026-02-09","weightKg":4.6}
`;

const NO_BROWSER = { CHROMIUM_PATH: '/no/such/browser' };

/** A folder that holds a recording, and the tool run from inside it. */
function folderWith(recording) {
  const folder = test.info().outputPath('desk');
  mkdirSync(folder);
  writeFileSync(join(folder, 'mira.jsonl'), recording);
  return {
    files: () => readdirSync(folder),
    json: (file) => JSON.parse(readFileSync(join(folder, file), 'utf8')),
    pdfText: (file) => execFileSync('pdftotext', ['-layout', file, '-'], { cwd: folder, encoding: 'utf8' }),
    run: (args, env = {}) =>
      spawnSync('npm', ['run', '-s', '--prefix', process.cwd(), 'report', '--', ...args], {
        cwd: folder,
        env: { ...process.env, ...env },
        encoding: 'utf8',
      }),
  };
}

test('the report tool prints a real year', () => {
  test.skip(!hasSharedData('the report tool on a real year'));
  const { run, json, pdfText } = folderWith('');
  expect(run([sharedPath('real/year.jsonl'), '--out', 'year.pdf', '--figures', 'year.json']).status).toBe(0);
  expect(json('year.json')).toMatchObject({
    days: 360,
    feeding: { feeds: 2317 },
    sleep: { minutes: 279300 },
    vitals: { spo2: { readings: 0 } },
  });
  const text = pdfText('year.pdf');
  for (const words of ['Nora', '1,331 bottle feeds', '211,614 ml', '986 breastfeeds', 'No data'])
    expect(text).toContain(words);
});

test('it writes the checked sections’ figures in the recording’s zone, without a browser', () => {
  const { run, json } = folderWith(RECORDING);
  expect(run(['mira.jsonl', '--sections', 'Vitals, feeding', '--figures', 'f.json'], NO_BROWSER).status).toBe(
    0,
  );
  expect(Object.keys(json('f.json'))).toEqual(['days', 'feeding', 'vitals']);
  expect(json('f.json')).toMatchObject({
    days: 2,
    feeding: {
      daysWithData: 1,
      feeds: 1,
      bottleMl: 80,
      breastMin: 0,
      meanScore: null,
      byDay: [{ date: '2026-02-08', feeds: 1, bottleMl: 80 }],
    },
    vitals: {
      heartRate: { readings: 2, min: 190, mean: 192.5, max: 195 },
      alerts: [{ metric: 'heartRate', startAt: '2026-02-08T23:31:00.000Z', extreme: 195, limit: 180 }],
    },
  });
});

for (const { fault, more = '', args = [], message } of [
  { fault: 'an unreadable line', more: '{"type":"fe', message: 'line 6' },
  { fault: 'a bad range', args: ['--from', '2026-03-01'], message: 'ends before it starts' },
  { fault: 'an unknown section', args: ['--sections', 'notes'], message: '--sections takes' },
  { fault: 'a missing folder', args: ['--out', 'nowhere/r.pdf'], message: 'no such file or folder' },
  { fault: 'writing over the recording', args: ['--out', 'mira.jsonl'], message: 'different files' },
  { fault: 'a missing browser', message: 'Chromium did not start' },
]) {
  test(`it names ${fault}, and leaves nothing behind`, () => {
    const { run, files } = folderWith(RECORDING + more);
    expect(run(['mira.jsonl', ...args], NO_BROWSER)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message),
    });
    expect(files()).toEqual(['mira.jsonl']);
  });
}
