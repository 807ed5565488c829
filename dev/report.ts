// Plays a recording through the app's own ingest, store and report code. See docs/recordings.md.
import { composeReport } from '@/components/document';
import type { DayRange } from '@/lib/days';
import { frameOf } from '@/lib/figures';
import { createFormat } from '@/lib/format';
import { Refusal } from '@/lib/refusal';
import { reportChoiceSchema, type ReportChoice } from '@/lib/report';
import { reportFileName } from '@/lib/reportFileName';
import { openStore } from '@/services/store';
import { nodeDriver } from './nodeDriver';
import { knownZone, parseRecording, playRecording } from './recording';
import { readReportFonts } from './reportFonts';
import { figuresJson } from './reporting/figures';
import { checkWritable, readText, writeWhole } from './reporting/files';
import { readOptions, typedPath, USAGE, type Options } from './reporting/options';
import { printPdf } from './reporting/print';

const LINES_NAMED = 10;

function choose(options: Options, recorded: DayRange): ReportChoice {
  const { from = recorded.from, to = recorded.to, sections, question } = options;
  // A recording has no today of its own, so no day is in its future.
  const choice = reportChoiceSchema(to).safeParse({ from, to, sections, question, earlierGrowth: false });
  if (choice.success) return choice.data;
  const { path, message } = choice.error.issues[0]!;
  const option =
    path[0] === 'from' || path[0] === 'to' ? `--from ${from} --to ${to}` : `--${String(path[0])}`;
  throw new Refusal(`${option}: ${message}`);
}

function warnOfDropped(lines: number[]): void {
  const named = lines.slice(0, LINES_NAMED).map((number) => `line ${number}`);
  if (lines.length > LINES_NAMED) named.push(`and ${lines.length - LINES_NAMED} more`);
  console.error(
    `Dropped, as a phone drops a packet that lacks seq or ts or is too long: ${named.join(', ')}.`,
  );
}

async function report(options: Options): Promise<void> {
  for (const path of [options.out, options.figures]) if (path) checkWritable(path);
  const recording = parseRecording(readText(options.recording));
  if (recording.dropped.length > 0) warnOfDropped(recording.dropped);
  const { timeZone } = recording.baby;
  process.env.TZ = knownZone(timeZone)!;

  const store = await openStore(nodeDriver(), { userId: 'parent', clock: Date.now });
  const { baby, range, endAt } = await playRecording(store, recording.lines, { ended: true });
  const choice = choose(options, range);
  // Nothing in a recording is still to come, even if its dates are.
  const now = Math.max(Date.now(), endAt);

  if (options.figures) {
    const frame = frameOf(baby, choice, now);
    writeWhole(options.figures, await store.read((db) => figuresJson(db, baby, frame, choice.sections)));
    if (!options.out) return;
  }
  const format = createFormat({ units: options.units, locale: 'en-GB' });
  const order = { baby, choice, format, timeZone, now, paper: options.paper, fonts: readReportFonts() };
  const { html } = await composeReport(store, order);
  const out = options.out ?? typedPath(reportFileName(baby.name, choice));
  writeWhole(out, await printPdf(html));
  console.log(`Wrote ${out}`);
}

async function main(): Promise<void> {
  const options = readOptions(process.argv.slice(2));
  if (options) await report(options);
  else console.log(USAGE);
}

main().catch((error: unknown) => {
  console.error(error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
});
