import { statfsSync } from 'node:fs';
import type { FastifyInstance } from 'fastify';
import { Problem } from '../problem.ts';

/** Room for two more segments of the write-ahead log, and for what is under way. */
const RESERVE_BYTES = 64 * 1024 * 1024;

/** A database that cannot write its log stops, so the embedded one is never let get that far. */
export function guardDiskSpace(server: FastifyInstance, dataDir: string) {
  server.addHook('onRequest', ({ method, log }, _reply, done) => {
    if (method === 'GET' || method === 'HEAD' || method === 'DELETE') return done();
    const { bavail, bsize } = statfsSync(dataDir);
    if (bavail * bsize >= RESERVE_BYTES) return done();
    log.error({ dataDir }, 'The disk is nearly full, so writes are refused');
    done(new Problem(507, 'common.errors.diskFull'));
  });
}
