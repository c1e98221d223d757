import { describe, expect, test } from 'vitest';
import { prepareRow, rows } from './access-rows.ts';
import { signUp } from './members.ts';
import { useSite } from './site.ts';

const site = useSite();

test('every route has a row', () => {
  const routes = site.api.endpoints.map(({ method, path }) => `${method} ${path}`);
  expect(rows.map(([route]) => route).sort()).toEqual(routes.sort());
});

describe('as visitor, stranger and owner', () => {
  test.each(rows)('%s', async (route, row) => {
    const { owner, method, path, body, headers } = await prepareRow(site, route, row);
    const callers = { visitor: site.visitor, stranger: await signUp(site), owner };

    for (const [role, caller] of Object.entries(callers)) {
      const reply = await caller.request(method, path, body, headers);
      const text = JSON.stringify(reply.body);
      expect(reply.status, `${role}: ${text}`).toBe(row[role]);
      if (role !== 'owner') expect(text, role).not.toContain(owner.email);
    }
  });
});
