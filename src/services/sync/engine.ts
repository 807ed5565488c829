import mitt from 'mitt';
import { z } from 'zod';
import { rangeSpan, SECOND, type DayRange } from '@/lib/days';
import { preference } from '../store';
import { followAccount } from './account';
import { REPORTED_KINDS } from './collections';
import { isMember, type SyncOptions } from './context';
import { holdsSpan } from './coverage';
import { Scope } from './scope';
import { keepReleasing, keepSending } from './sender';
import type { SyncServer } from './server';

/** Firestore also answers from its cache for a moment while it is well. */
const UNREACHABLE_AFTER = 3 * SECOND;
/** Half of the time that a report has in all. */
const RANGE_PATIENCE = 15 * SECOND;
/** For a phone that lacks nothing as far as it knows, so that a weak signal does not hold a report up. */
const NEWS_PATIENCE = 2 * SECOND;
const RANGE_CHECKED_EVERY = 200;

/** Set once the server has answered for the account's user, its memberships and each of those babies. */
export const accountKnown = preference('accountKnown', z.literal(true));

export interface Sync {
  isOffline(): boolean;
  /** Calls the listener when `isOffline` may have changed. Gives a function that stops it. */
  onStatus(listener: () => void): () => void;
  /** Takes the phone's own word on its network, which comes sooner than the server's silence. */
  setConnected(connected: boolean): void;
  /** Gives a range's records a while to arrive, and says whether this phone then has them all. */
  ensureRange(babyId: string, range: DayRange): Promise<boolean>;
  stop(): void;
}

/** Keeps one account's store and the server in step, until it is stopped. */
export function startSync(options: SyncOptions): Sync {
  const { store, clock, onFailure } = options;
  const events = mitt<{ status: void; online: void }>();
  const on = (type: 'status' | 'online') => (listener: () => void) => {
    events.on(type, listener);
    return () => events.off(type, listener);
  };
  const scope = new Scope(clock, onFailure, on('online'));

  const reach = { network: true, server: true };
  const isOffline = () => !reach.network || !reach.server;
  function setReach(of: keyof typeof reach, reached: boolean) {
    if (reach[of] === reached) return;
    reach[of] = reached;
    events.emit('status');
    if (reached) events.emit('online');
  }

  let doubt: Scope | null = null;
  function onReach(reached: boolean) {
    if (reached) {
      doubt?.end();
      doubt = null;
      setReach('server', true);
    } else if (!doubt) {
      doubt = scope.child();
      void doubt.rest(UNREACHABLE_AFTER).then(() => setReach('server', false));
    }
  }

  let known = false;
  function onKnown() {
    if (!known) void scope.persist(() => store.write((tx) => accountKnown.write(tx, true)));
    known = true;
  }

  let link: ({ server: SyncServer } & ReturnType<typeof followAccount>) | undefined;
  void scope.persist(options.connect).then((server) => {
    const context = { ...options, server, scope };
    link = { server, ...followAccount(context, { onReach, onKnown }) };
    void keepSending(context);
    void keepReleasing(context);
  });

  return {
    isOffline,
    onStatus: on('status'),
    setConnected(connected) {
      if (connected && !reach.network) link?.server.reconnect().catch(onFailure);
      setReach('network', connected);
    },
    async ensureRange(babyId, range) {
      const { userId } = store;
      const shared = await store.read((db) => isMember(db, babyId, userId));
      const askedAt = clock.now();
      for (;;) {
        const now = clock.now();
        const live = !isOffline() && REPORTED_KINDS.every((kind) => link?.isCurrent(babyId, kind));
        const whole = await store.read((db) =>
          holdsSpan(db, { userId, babyId, span: rangeSpan(range), now, live }),
        );
        const waitedEnough = now - askedAt >= (whole ? NEWS_PATIENCE : RANGE_PATIENCE);
        if ((whole && live) || !shared || isOffline() || waitedEnough) return whole;
        await scope.rest(RANGE_CHECKED_EVERY);
      }
    },
    stop: () => scope.end(),
  };
}
