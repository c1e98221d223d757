import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { sql } from 'kysely';
import type { Db as QueueDb } from 'pg-boss';
import type { Db } from './db/database.ts';
import type { Log } from './log.ts';

/** A kind of message between processes. Its payload must stay under 7 kB as JSON. */
export interface Signal<Payload> {
  name: string;
  payload?: Payload;
}

export const defineSignal = <Payload>(name: string): Signal<Payload> => ({ name });

const CHANNEL = 'swapshelf';
const GAP = 'gap';
const ECHO_WAIT_MS = 2000;

export type Signals = ReturnType<typeof createSignals>;

/** Tells every process, this one included, about a change once its transaction commits. */
export function createSignals(db: Db, log: Log) {
  const received = new EventEmitter().setMaxListeners(0);
  let publishedCount = 0;

  const notify = (within: Db, name: string, payload?: unknown) =>
    sql`select pg_notify(${CHANNEL}, ${JSON.stringify([name, payload])})`.execute(within);

  function emit(name: string, payload?: unknown) {
    try {
      received.emit(name, payload);
    } catch (err) {
      log.error({ err, signal: name }, 'A signal handler failed');
    }
  }

  return {
    async publish<Payload>(within: Db, signal: Signal<Payload>, payload: Payload) {
      publishedCount++;
      await notify(within, signal.name, payload);
    },

    /** `onGap` runs after a lost connection, when signals may have been missed: drop caches. */
    subscribe<Payload>(
      signal: Signal<Payload>,
      onSignal: (payload: Payload) => void,
      onGap?: () => void,
    ) {
      received.on(signal.name, onSignal);
      if (onGap) received.on(GAP, onGap);
    },

    publishedCount: () => publishedCount,

    /** Resolves once this process has heard every signal committed so far. */
    async caughtUp() {
      // Notifications arrive in commit order, so our own echo comes after them all.
      const echo = randomUUID();
      const heard = once(received, echo, { signal: AbortSignal.timeout(ECHO_WAIT_MS) });
      await Promise.all([heard, notify(db, echo)]).catch(() => emit(GAP));
    },

    /** Listens through the queue's connection, which reconnects by itself. */
    async listen(connection: QueueDb) {
      const onMessage = (message: string) => emit(...(JSON.parse(message) as [string, unknown]));
      return connection.listen?.(CHANNEL, onMessage, () => emit(GAP));
    },
  };
}
