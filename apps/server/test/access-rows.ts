import { signUp } from './members.ts';

/*
 * Each feature's `*.access.ts` exports `access`, with a row for each of its routes:
 *
 *   'POST /ads/:id/pause': {
 *     visitor: 401, stranger: 404, owner: 200,
 *     request: async ({ site, owner, member }) => ({ path: `/ads/${id}/pause`, body: {} }),
 *   }
 *
 * `request` makes whatever the owner owns. It may be left out for a route without parameters
 * or body. `member()` signs up one more member; `moderator: true` makes the owner a moderator.
 */
const tables = import.meta.glob('../src/**/*.access.ts', { eager: true, import: 'access' });
export const rows = Object.values(tables).flatMap((table) => Object.entries(table));

/** Signs up an owner and makes what the row's route needs. Returns a request that they may send. */
export async function prepareRow(site, route, row) {
  const [method, plainPath] = route.split(' ');
  const member = (profile = {}) => signUp(site, profile);
  const owner = await member({ moderator: row.moderator });
  return { owner, method, path: plainPath, ...(await row.request?.({ site, owner, member })) };
}
