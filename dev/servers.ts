import { startEmulators } from './emulators';
import { serveDemo } from './web';

/** Runs a job while the emulators, and with `app` the demo build, are up. */
export async function whileServing<Result>({ app }: { app: boolean }, job: () => Promise<Result>) {
  const servers = await Promise.all([startEmulators(), app ? serveDemo() : null]);
  try {
    return await job();
  } finally {
    await Promise.all(servers.map((server) => server?.stop()));
  }
}
