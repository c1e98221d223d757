import type { FastifyReply, FastifyRequest } from 'fastify';
import { Problem } from '../problem.ts';

const MEGABYTE = 1024 * 1024;
/** About two hundred of the app's photos. */
const PROCESS_BYTES = 80 * MEGABYTE;
/** So that one member's stalled uploads cannot keep everybody else's out. */
const MEMBER_BYTES = 30 * MEGABYTE;

/** An upload is held whole in memory, so one that finds no room is refused before it is read. */
export function createUploadBudget() {
  const heldByMember = new Map<string | undefined, number>();
  let held = 0;

  function hold(memberId: string | undefined, bytes: number) {
    held += bytes;
    const own = (heldByMember.get(memberId) ?? 0) + bytes;
    if (own > 0) heldByMember.set(memberId, own);
    else heldByMember.delete(memberId);
  }

  return async function admit(
    { headers, routeOptions, viewer }: FastifyRequest,
    reply: FastifyReply,
  ) {
    if (held >= PROCESS_BYTES || (heldByMember.get(viewer?.id) ?? 0) >= MEMBER_BYTES) {
      throw new Problem(503, 'common.errors.busy', { retryAfterSeconds: 2 });
    }
    if (reply.raw.closed) return;
    const bytes = Math.min(Number(headers['content-length'] ?? Infinity), routeOptions.bodyLimit);
    hold(viewer?.id, bytes);
    reply.raw.once('close', () => hold(viewer?.id, -bytes));
  };
}
