// Runs a command while the emulators, and with --app the demo build, are up: tsx dev/withServers.ts [--app] COMMAND...
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { whileServing } from './servers';

const words = process.argv.slice(2);
const app = words[0] === '--app';
const [command, ...options] = words.slice(app ? 1 : 0);

void whileServing({ app }, () => once(spawn(command!, options, { stdio: 'inherit' }), 'exit')).then(
  ([status]) => process.exit(status ?? 1),
);
