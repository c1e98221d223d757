import type { FastifyInstance } from 'fastify';
import { Problem } from '../problem.ts';

/** Refuses requests beyond `maxOpen` at once, so that those already in keep their speed. */
export function shedLoad(server: FastifyInstance, maxOpen: number) {
  let open = 0;
  const finish = () => open--;
  server.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.config.longLived) return done();
    if (open >= maxOpen) {
      return done(new Problem(503, 'common.errors.busy', { retryAfterSeconds: 2 }));
    }
    open++;
    reply.raw.once('close', finish);
    done();
  });
}
