import { once } from 'node:events';
import { createServer } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Db } from './db/database.ts';
import { OperatorError } from './operator-error.ts';

function measureRequests(server: FastifyInstance, registry: Registry) {
  const durations = new Histogram({
    name: 'swapshelf_request_seconds',
    help: 'Time taken to answer, by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  server.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

function measureQueues(db: Db, registry: Registry) {
  new Gauge({
    name: 'swapshelf_jobs',
    help: 'Jobs that are waiting, running or have failed for good',
    labelNames: ['queue', 'state'],
    registers: [registry],
    async collect() {
      this.reset();
      const counting = sql<{ queue: string; state: string; count: number }>`
        select name as queue, state, count(*) from pgboss.job
        where state <> 'completed' group by name, state
      `.execute(db);
      // The other metrics matter most when the database is away.
      const { rows } = await counting.catch(() => ({ rows: [] }));
      for (const { count, ...labels } of rows) this.set(labels, count);
    },
  });
}

/** Prometheus metrics on a port of their own, so that the public address never leads to them. */
export async function serveMetrics(server: FastifyInstance, db: Db, host: string, port: number) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  measureRequests(server, registry);
  measureQueues(db, registry);

  const listener = createServer(async (_request, response) => {
    response.setHeader('content-type', registry.contentType).end(await registry.metrics());
  });
  await once(listener.listen(port, host), 'listening').catch((error: Error) => {
    throw new OperatorError(`METRICS_PORT: cannot listen (${error.message})`);
  });
  return () => listener.close().closeAllConnections();
}
