// npx tsx test/rules/loosen.ts, with the Firestore emulator running.
// Loosens firestore.rules in one place at a time and names a test that then fails. Exits with 1 if none does.
import { sort } from 'd3-array';
import { RULES } from '../support/firestoreProject';
import { openAttempts } from './attempts';
import { FIELDS } from './fields';
import { MATRIX } from './matrix';
import { OWNERSHIP } from './ownership';

const CONDITION = /^(.* \? |\s*(?:return|&&|:|allow [a-z, ]+: if) ).+?(;?)$/;
const DENIALS = [...FIELDS, ...OWNERSHIP, ...MATRIX].filter((attempt) => !attempt.allowed);

function looserLines(line) {
  if (CONDITION.test(line)) return [line.replace(CONDITION, '$1true$2')];
  if (line.includes('match /databases')) return [`${line} match /plans/{id} { allow write: if true; }`];
  if (line.includes('match /'))
    return ['create', 'update', 'delete', 'get', 'list'].map((it) => `${line} allow ${it}: if true;`);
  return [];
}

/** Only saves time: the tests that share the most words with the rule are tried first. */
function likeliestFirst(rule) {
  const wordsOf = (text) => text.match(/[A-Z]?[a-z]+/g).map((word) => word.toLowerCase().replace(/s$/, ''));
  const words = new Set(wordsOf(rule));
  return sort(DENIALS, ({ name }) => -wordsOf(name).filter((word) => word !== 'i' && words.has(word)).length);
}

async function firstToFail(project, attempts) {
  for (const attempt of attempts) if (await project.isAllowed(attempt)) return attempt;
  return null;
}

async function main() {
  const project = await openAttempts();
  const lines = RULES.split('\n');
  const counts = { loosened: 0, unnoticed: 0 };
  let heading = '';
  for (const [index, line] of lines.entries()) {
    if (line.endsWith('{')) heading = line;
    for (const looser of looserLines(line)) {
      await project.replaceRules(lines.with(index, looser).join('\n'));
      const failed = await firstToFail(project, likeliestFirst(`${heading} ${line} ${looser}`));
      counts.loosened += 1;
      if (!failed) counts.unnoticed += 1;
      console.log(
        `line ${index + 1}: ${looser.trim()}\n  ${failed ? `fails "${failed.name}"` : 'NO TEST FAILS'}`,
      );
    }
  }
  await project.close();
  console.log(`Loosened in ${counts.loosened} ways, of which ${counts.unnoticed} went unnoticed.`);
  return counts.unnoticed === 0 ? 0 : 1;
}

main().then(process.exit);
