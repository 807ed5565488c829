import { MINUTE, SECOND } from '@/lib/days';
import type { Clock } from '../clock';

const FIRST_RETRY = SECOND;
const LAST_RETRY = MINUTE;

/** Starts something that calls `done` later, and gives a function that calls it off. */
type Start = (done: () => void) => () => void;

/**
 * The lifetime of some background work: an account's or a baby's.
 * When it ends, its timers and listeners are called off and whatever waits for them never goes on.
 */
export class Scope {
  ended = false;
  private readonly cleanups = new Set<() => void>();

  constructor(
    private readonly clock: Clock,
    private readonly onFailure: (error: unknown) => void,
    /** Tells that a failed job may now succeed. */
    private readonly onChance: Start,
  ) {}

  end(): void {
    this.ended = true;
    this.cleanups.forEach((cleanup) => cleanup());
  }

  /** Gives a function that runs the clean-up early. It runs once. */
  onEnd(cleanup: () => void): () => void {
    const once = () => void (this.cleanups.delete(once) && cleanup());
    this.cleanups.add(once);
    if (this.ended) once();
    return once;
  }

  child(): Scope {
    const child = new Scope(this.clock, this.onFailure, this.onChance);
    child.onEnd(this.onEnd(() => child.end()));
    return child;
  }

  /** Waits for `ms`, or less if any of `cutShort` calls back. */
  rest(ms: number, ...cutShort: Start[]): Promise<void> {
    return new Promise((resolve) => {
      const done = () => {
        callOff();
        resolve();
      };
      const started = cutShort.map((start) => start(done));
      if (ms < Infinity) started.push(this.clock.after(ms, done));
      const callOff = this.onEnd(() => started.forEach((stop) => stop()));
    });
  }

  /** Runs a job again after each failure, ever later, until it is through. */
  async persist<T>(job: () => Promise<T>, ...otherChances: Start[]): Promise<T> {
    let delay = FIRST_RETRY;
    for (;;) {
      const startedAt = this.clock.now();
      try {
        if (!this.ended) return await job();
      } catch (error) {
        if (!this.ended) this.onFailure(error);
      }
      if (this.clock.now() - startedAt > LAST_RETRY) delay = FIRST_RETRY;
      await this.rest(delay, this.onChance, ...otherChances);
      delay = Math.min(2 * delay, LAST_RETRY);
    }
  }
}
