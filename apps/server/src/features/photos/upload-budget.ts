import { MAX_PHOTO_BYTES } from '@swapshelf/contracts/photos';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { tooBusy } from './pictures.ts';

/** About two hundred of the app's photos. */
const MAX_BYTES_IN_FLIGHT = 8 * MAX_PHOTO_BYTES;

const MAX_DISCARDED_BYTES = 5 * MAX_PHOTO_BYTES;

/**
 * Fastify hangs up on a body that is too large, and a client that is still sending then sees a
 * broken pipe in place of the reason. With the connection kept, Node discards the rest.
 */
async function letSenderFinish(request: FastifyRequest, reply: FastifyReply) {
  const announced = Number(request.headers['content-length']);
  if (reply.statusCode === 413 && announced <= MAX_DISCARDED_BYTES)
    reply.removeHeader('connection');
}

/** An upload is held whole in memory, so one that would not fit is refused before it is read. */
export function limitBytesInFlight(server: FastifyInstance, url: string) {
  let inFlight = 0;

  async function admit(request: FastifyRequest, reply: FastifyReply) {
    const announced = Number(request.headers['content-length'] ?? MAX_PHOTO_BYTES);
    const bytes = Math.min(announced, MAX_PHOTO_BYTES);
    if (inFlight + bytes > MAX_BYTES_IN_FLIGHT) throw tooBusy();
    if (reply.raw.closed) return;
    inFlight += bytes;
    reply.raw.once('close', () => (inFlight -= bytes));
  }

  server.addHook('onRoute', (route) => {
    if (route.url !== url) return;
    route.onRequest = [admit, ...[route.onRequest ?? []].flat()];
    route.onSend = [letSenderFinish, ...[route.onSend ?? []].flat()];
  });
}
