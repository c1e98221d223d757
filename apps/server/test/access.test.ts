import { describe, expect, test } from 'vitest';
import { useSite } from './site.ts';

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
const rows = Object.values(tables).flatMap((table) => Object.entries(table));

const site = useSite();

test('every route has a row', () => {
  const routes = site.api.endpoints.map(({ method, path }) => `${method} ${path}`);
  expect(rows.map(([route]) => route).sort()).toEqual(routes.sort());
});

describe('as visitor, stranger and owner', () => {
  test.each(rows)('%s', async (route, row) => {
    const { signUp } = await import('./members.ts');
    const [method, plainPath] = route.split(' ');
    const member = (profile = {}) => signUp(site, profile);
    const owner = await member({ moderator: row.moderator });
    const callers = { visitor: site.visitor, stranger: await member(), owner };
    const {
      path = plainPath,
      body,
      headers,
    } = (await row.request?.({ site, owner, member })) ?? {};

    for (const [role, caller] of Object.entries(callers)) {
      const reply = await caller.request(method, path, body, headers);
      const text = JSON.stringify(reply.body);
      expect(reply.status, `${role}: ${text}`).toBe(row[role]);
      if (role !== 'owner') expect(text, role).not.toContain(owner.email);
    }
  });
});
