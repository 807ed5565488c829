import { openStore } from '@/services/store';
import { startSync } from '@/services/sync/engine';
import { Denied } from '@/services/sync/server';
import { nodeDriver } from '../../../dev/nodeDriver';
import { memoryFiles } from '../../sim/memoryFiles';
import { memoryServer } from './memoryServer';
import { meteredServer } from './meteredServer';

/** A phone with the real store and the real sync, which can lose its network, its clock or its life. */
export class Phone {
  files = memoryFiles();
  meter = { reads: 0, writes: 0 };
  /** What went wrong in sync for any other reason than an outage or the rules. */
  faults = [];
  clockAhead = 0;
  online = true;
  running = false;
  /** The app is killed just before this many more steps on its database, its files or the server. */
  stepsToLive = Infinity;

  constructor(world, userId, image) {
    Object.assign(this, { world, userId, disk: nodeDriver(image) });
    this.clock = { now: () => world.clock.now() + this.clockAhead, after: world.clock.after };
  }

  async start() {
    const { world, userId, clock, online } = this;
    const server = memoryServer(world.database, userId, { online, weather: world.weather });
    const isAlive = () => this.server === server;
    const mortal = (effects, names) => {
      const step =
        (name) =>
        (...input) => {
          if (isAlive() && this.running && this.stepsToLive-- <= 0) this.kill();
          return isAlive() ? effects[name](...input) : new Promise(() => {});
        };
      return { ...effects, ...Object.fromEntries(names.map((name) => [name, step(name)])) };
    };
    this.server = server;
    this.store = await openStore(mortal(this.disk, ['exec', 'query']), { userId, clock: clock.now });
    this.sync = startSync({
      store: this.store,
      files: mortal(this.files, ['write', 'remove']),
      connect: async () => mortal(meteredServer(server, this.meter), ['commit', 'get', 'page']),
      clock,
      onFailure: (error) =>
        error instanceof Denied || error.message === 'unavailable' || this.faults.push(error),
    });
    this.running = true;
    return this;
  }

  kill() {
    this.sync.stop();
    this.server?.close();
    Object.assign(this, { server: null, running: false, stepsToLive: Infinity });
    if (this.disk.database.inTransaction) this.disk.database.exec('rollback');
  }

  restart() {
    this.kill();
    return this.start();
  }

  setOnline(online) {
    this.online = online;
    this.server?.setOnline(online);
  }

  backUp() {
    return { image: this.disk.database.serialize(), files: new Map(this.files.stored) };
  }

  restore({ image, files }) {
    this.kill();
    this.disk.database.close();
    this.disk = nodeDriver(image);
    this.files = memoryFiles();
    files.forEach((bytes, path) => this.files.stored.set(path, bytes));
    return this.start();
  }

  count(table) {
    return this.disk.database.prepare(`select count(*) from ${table}`).pluck().get();
  }

  /** A table as it is on the disk. */
  rows(table, order = 'id') {
    return this.disk.database.prepare(`select * from ${table} order by ${order}`).all();
  }
}
