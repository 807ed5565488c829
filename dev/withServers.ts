// Runs a command while the emulators, and with --app the demo build, are up: tsx dev/withServers.ts [--app] COMMAND...
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from './emulators';
import { serveDemo } from './web';

async function main(): Promise<number> {
  const words = process.argv.slice(2);
  const withApp = words[0] === '--app';
  const [command, ...options] = words.slice(withApp ? 1 : 0);
  const servers = await Promise.all([startEmulators(), withApp ? serveDemo() : null]);
  const [status] = await once(spawn(command!, options, { stdio: 'inherit' }), 'exit');
  await Promise.all(servers.map((server) => server?.stop()));
  return status ?? 1;
}

void main().then(process.exit);
