import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { PAPERS } from '@/lib/paper';
import { REPORT_SECTIONS, UNIT_SYSTEMS } from '@/lib/records';
import { Refusal } from '@/lib/refusal';
import type { Paper } from '@/lib/units';

export const USAGE = `Usage: npm run -s report -- FILE.jsonl [--from DATE --to DATE] [--sections vitals,feeding,sleep,growth]
    [--units metric|imperial] [--paper a4|letter] [--question TEXT] [--out FILE.pdf] [--figures FILE.json]`;

/** npm runs scripts in the project's folder, but a path means the folder that it was typed in. */
export const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

function oneOf<Name extends string>(option: string, typed: string, names: readonly Name[]): Name {
  const name = names.find((candidate) => candidate === typed.trim().toLowerCase());
  if (!name) throw new Refusal(`--${option} takes ${names.join(', ')}, not "${typed}".`);
  return name;
}

function parse(args: string[]) {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: {
        from: { type: 'string' },
        to: { type: 'string' },
        sections: { type: 'string', default: REPORT_SECTIONS.join() },
        units: { type: 'string', default: 'metric' },
        paper: { type: 'string', default: 'a4' },
        question: { type: 'string', default: '' },
        out: { type: 'string' },
        figures: { type: 'string' },
        help: { type: 'boolean', short: 'h' },
      },
    });
  } catch (error) {
    throw new Refusal(`${(error as Error).message}\n${USAGE}`);
  }
}

/** Null when only help is asked for. */
export function readOptions(args: string[]) {
  const { values, positionals } = parse(args);
  if (values.help) return null;
  if (positionals.length !== 1) {
    const given =
      positionals.length > 0 ? `, not ${positionals.map((word) => `"${word}"`).join(' and ')}` : '';
    throw new Refusal(`Name one recording${given}.\n${USAGE}`);
  }
  const paths = [positionals[0], values.out, values.figures].map((path) =>
    path === undefined ? path : typedPath(path),
  );
  if (paths.some((path, index) => path && paths.indexOf(path) < index))
    throw new Refusal('The recording, --out and --figures must be different files.');
  const [recording, out, figures] = paths;
  const sections = values.sections.split(/[\s,]+/).filter(Boolean);
  return {
    recording: recording!,
    out,
    figures,
    from: values.from?.trim(),
    to: values.to?.trim(),
    question: values.question,
    sections: sections.map((section) => oneOf('sections', section, REPORT_SECTIONS)),
    units: oneOf('units', values.units, UNIT_SYSTEMS),
    paper: oneOf('paper', values.paper, Object.keys(PAPERS) as Paper[]),
  };
}

export type Options = NonNullable<ReturnType<typeof readOptions>>;
