// npm run demo [-- FILE.jsonl]: the app in a browser, on local emulators. `npm run dev` adds --watch.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { FIRST_FORM } from '@/lib/reportForm';
import { rememberedForm } from '@/services/reports/rememberedForm';
import { simulateBaby } from '../test/sim/baby';
import { demoSimulation } from './demoBaby';
import { emulatorUrl } from './emulatorSettings';
import { hasJava, startEmulators } from './emulators';
import { DEMO_CAREGIVER, DEMO_PARENT, DEMO_PASSWORD } from './logins';
import { parseRecording } from './recording';
import { answers } from './running';
import { seedCaregiver, seedParent, type ParentSeed } from './seed/family';
import { APP_URL, SEED_FOLDER, serveDemo, watchDemo } from './web';

/** A recording may be years old, so Reports starts on its days and not on the last 14. */
const chooseItsDays: ParentSeed['prepare'] = (store, { baby, range }) =>
  store.write((tx) => rememberedForm(baby.id).write(tx, { ...FIRST_FORM, range }));

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { watch: { type: 'boolean' } },
  });
  const [file] = positionals;
  const recording = file ? parseRecording(readFileSync(file, 'utf8')) : null;
  for (const url of [APP_URL, emulatorUrl('auth')]) {
    if (await answers(url)) throw new Error(`${url} is in use. Is the demo running already?`);
  }
  const authOnly = !hasJava();
  if (authOnly) {
    console.log('Java is missing, so the demo runs on the Auth emulator and SQLite alone: nothing syncs.');
  }

  async function seed() {
    await startEmulators({ authOnly });
    rmSync(SEED_FOLDER, { recursive: true, force: true });
    const simulation = demoSimulation(Date.now());
    const lines = recording?.lines ?? simulateBaby(simulation);
    const { inviteCode } = await seedParent(DEMO_PARENT, {
      lines,
      paired: !recording,
      prepare: recording ? chooseItsDays : undefined,
      upload: authOnly ? 'nothing' : 'all',
    });
    if (inviteCode) await seedCaregiver(DEMO_CAREGIVER, inviteCode);
    // The browser's simulated sensors go on with the same baby from where its history ends.
    if (!recording) writeFileSync(`${SEED_FOLDER}/simulation.json`, JSON.stringify(simulation));
  }

  console.log('Building the app and starting the emulators. The first time takes a few minutes.');
  await Promise.all([seed(), values.watch ? watchDemo() : serveDemo()]);

  console.log(`\nPipit is running. These links sign in by themselves, and the password is ${DEMO_PASSWORD}.`);
  console.log(`  Parent     ${APP_URL}/?as=${DEMO_PARENT.email}`);
  if (!authOnly) console.log(`  Caregiver  ${APP_URL}/?as=${DEMO_CAREGIVER.email}  (in a private window)`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
