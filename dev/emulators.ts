import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import which from 'which';
import { EMULATORS, emulatorUrl, PROJECT_ID } from './emulatorSettings';
import { answers, NOTHING_TO_STOP, type Running } from './running';

const LOG_FOLDER = '.cache/emulators';
const LOG = `${LOG_FOLDER}/output.log`;
const LOCAL_PUSH = '--alias:@adapters/pushGateway=../dev/adapters/serverPushGateway';

/** The Firestore emulator is a Java program. */
export const hasJava = () => spawnSync('java', ['-version']).status === 0;

/** The emulator allows everything until it has rules, so load the real ones and see a stranger refused. */
export async function loadRules(projectId = PROJECT_ID): Promise<void> {
  const rules = readFileSync('firestore.rules', 'utf8');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { ...EMULATORS.firestore, rules },
  });
  setLogLevel('silent');
  await assertFails(environment.authenticatedContext('stranger').firestore().doc('users/someone').set({}));
  await environment.cleanup();
}

async function launch(authOnly: boolean): Promise<Running> {
  mkdirSync(LOG_FOLDER, { recursive: true });
  if (!authOnly) execFileSync('npm', ['run', '-s', 'build', '--prefix', 'functions', '--', LOCAL_PUSH]);
  const [command, ...before] = which.sync('firebase', { nothrow: true })
    ? (['firebase'] as const)
    : (['npx', '--yes', 'firebase-tools@14'] as const);
  const only = authOnly ? 'auth' : 'auth,firestore,functions';
  const log = openSync(LOG, 'w');
  const child = spawn(
    command,
    [
      ...before,
      'emulators:start',
      '--only',
      only,
      '--project',
      PROJECT_ID,
      '--config',
      resolve('test/firebase.json'),
    ],
    {
      cwd: LOG_FOLDER,
      env: { ...process.env, METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      stdio: ['ignore', log, log],
      // Out of reach of the terminal's Ctrl-C: a second signal would make it exit and leave Java running.
      detached: true,
    },
  );
  const exited = once(child, 'exit');
  const interrupt = () => void child.kill('SIGINT');
  process.once('exit', interrupt);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(130));
  // Their ports answer before the functions' triggers are in place, so only this line means ready.
  while (!readFileSync(LOG, 'utf8').includes('All emulators ready')) {
    if (child.exitCode !== null)
      throw new Error(`The Firebase emulators stopped:\n${readFileSync(LOG, 'utf8')}`);
    await pause(250);
  }
  return {
    async stop() {
      process.off('exit', interrupt);
      interrupt();
      await exited;
    },
  };
}

/** Starts the emulators with the real rules, or uses the ones that are running already. */
export async function startEmulators({ authOnly = false } = {}): Promise<Running> {
  const running = (await answers(emulatorUrl('auth'))) ? NOTHING_TO_STOP : await launch(authOnly);
  if (!authOnly) await loadRules();
  return running;
}
