import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND, type Clock } from '../../adapters/clock.ts';
import type { Db } from '../db/database.ts';
import { addToCounters, counterKey } from '../limits.ts';
import { Problem } from '../problem.ts';

interface Tally {
  count: number;
  endsAt: number;
}

const MAX_CLIENTS = 100_000;
const MAX_CLIENTS_A_SYNC = 10_000;

/**
 * The general limit on requests from one client. A query for each request would cost more than
 * the request, so each process counts alone and, given `shared`, pools its counts once a second.
 */
export async function limitClients(
  server: FastifyInstance,
  { max, clock, shared }: { max: number; clock: Clock; shared: Db | undefined },
) {
  const tallies = new LRUCache<string, Tally>({ max: MAX_CLIENTS });
  let unshared = new Map<string, number>();

  class Store implements FastifyRateLimitStore {
    incr(client: string, done: (error: null, result: { current: number; ttl: number }) => void) {
      const now = clock.now().getTime();
      let tally = tallies.get(client);
      if (!tally || tally.endsAt <= now) {
        tally = { count: 0, endsAt: now + MINUTE };
        tallies.set(client, tally);
      }
      if (shared) unshared.set(client, (unshared.get(client) ?? 0) + 1);
      done(null, { current: ++tally.count, ttl: tally.endsAt - now });
    }
    child() {
      return this;
    }
  }

  async function share(db: Db) {
    const counted = [...unshared].slice(0, MAX_CLIENTS_A_SYNC);
    if (counted.length === 0) return;
    unshared = new Map();
    const clients = new Map<string, string>();
    const counts = counted.map(([client, count]): [string, number] => {
      const key = counterKey('requests', client);
      clients.set(key, client);
      return [key, count];
    });
    for (const { key, count, expires_at } of await addToCounters(db, clock.now(), MINUTE, counts)) {
      const client = clients.get(key) as string;
      const since = unshared.get(client) ?? 0;
      tallies.set(client, { count: count + since, endsAt: expires_at.getTime() });
    }
  }

  if (shared) {
    // While the database is away, each process limits by its own counts.
    const timer = setInterval(() => void share(shared).catch(() => undefined), SECOND).unref();
    server.addHook('onClose', async () => clearInterval(timer));
  }

  await server.register(rateLimit, {
    max,
    timeWindow: MINUTE,
    store: Store,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => new Problem(429, 'common.errors.tooManyRequests'),
  });
}
