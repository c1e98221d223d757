import { MAX_PHOTO_BYTES } from '@swapshelf/contracts/photos';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { tooBusy } from './pictures.ts';

/** About two hundred of the app's photos. */
const MAX_BYTES_IN_FLIGHT = 8 * MAX_PHOTO_BYTES;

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
    if (route.url === url) route.onRequest = [admit, ...[route.onRequest ?? []].flat()];
  });
}
