import { expect, test } from 'vitest';
import { useSite } from '../../../test/site.ts';

const site = useSite();

test('reports health and readiness', async () => {
  expect((await site.visitor.get('/health')).body).toEqual({ status: 'ok' });
  expect((await site.visitor.get('/ready')).body).toEqual({ status: 'ready' });
});

test('describes every route in OpenAPI', async () => {
  const { body } = await site.visitor.get('/openapi.json');
  const described = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const served = site.api.endpoints.map(
    ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`,
  );
  expect(described.sort()).toEqual(served.sort());
});

test('answers an unknown route with a problem', async () => {
  const { status, body, headers } = await site.visitor.get('/nothing-here');
  expect(status).toBe(404);
  expect(headers.get('content-type')).toContain('application/problem+json');
  expect(body).toMatchObject({ status: 404, code: 'common.errors.notFound' });
});

test('runs its scheduled jobs', async () => {
  for (const [name, { cron }] of site.jobs.consumers) {
    if (cron) expect(await site.runScheduled(name), name).toBe(0);
  }
});
