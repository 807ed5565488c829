import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { answers, NOTHING_TO_STOP, type Running } from './running';

const PORT = Number(process.env.PIPIT_PORT ?? 8081);
export const APP_URL = `http://localhost:${PORT}`;

const PUBLIC_FOLDER = '.cache/public';
/** The demo build copies `<userId>.db` from here when it first opens that account. */
export const SEED_FOLDER = `${PUBLIC_FOLDER}/seeds`;

const EXPO = require.resolve('expo/bin/cli');
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const DEMO_BUILD = { PIPIT_ADAPTERS: 'dev' };

/** Runs an Expo command for a production build, and gives what it printed. */
export async function runExpo(words: string[], settings = {}): Promise<string> {
  const env = { ...process.env, ...OFFLINE, NODE_ENV: 'production' as const, ...settings };
  return (await promisify(execFile)(process.execPath, [EXPO, ...words], { env, maxBuffer: 2 ** 26 })).stdout;
}

/** Bundles the app into a folder: a release build, unless `settings` choose the demo's adapters. */
export const exportApp = (folder: string, options: string[], settings = {}) =>
  runExpo(
    [
      'export',
      '--output-dir',
      folder,
      '--max-workers',
      String(Math.min(4, availableParallelism())),
      ...options,
    ],
    settings,
  );

/** Builds and serves the demo, or uses the one that is being served already. */
export async function serveDemo(): Promise<Running> {
  if (await answers(APP_URL)) return NOTHING_TO_STOP;
  const folder = `.cache/web-${PORT}`;
  await exportApp(folder, ['--platform', 'web'], DEMO_BUILD);
  mkdirSync(SEED_FOLDER, { recursive: true });
  const seeds = sirv(PUBLIC_FOLDER, { dev: true });
  const app = sirv(folder, { single: true, etag: true });
  const server = createServer((request, response) => seeds(request, response, () => app(request, response)));
  await once(server.listen(PORT, 'localhost'), 'listening');
  return { stop: async () => server.close().closeAllConnections() };
}

/** Serves the demo from Metro, which reloads it on each edit. */
export function watchDemo(): void {
  const metro = spawn(process.execPath, [EXPO, 'start', '--port', String(PORT)], {
    env: { ...process.env, ...OFFLINE, ...DEMO_BUILD, EXPO_PUBLIC_FOLDER: PUBLIC_FOLDER },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => metro.kill());
}
