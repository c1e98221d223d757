import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * Stands before a real OpenSearch as Bonsai's proxy does, and asks for a key and a secret.
 * Set `fault` to a function that may answer a request itself, as `{ status, body }` or `'hang'`.
 */
export async function startFaultyProxy(target, { username, password }) {
  const authorization = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
  const proxy = { fault: undefined, mostBulksAtOnce: 0 };
  let bulks = 0;

  async function forward({ method, url, headers }, body) {
    const reply = await fetch(target + url, {
      method,
      body: body || undefined,
      headers: { 'content-type': headers['content-type'] ?? 'application/json' },
    });
    return { status: reply.status, body: await reply.json() };
  }

  async function answer(request) {
    if (request.headers.authorization !== authorization) return { status: 401, body: {} };
    const body = (await buffer(request)).toString();
    return (await proxy.fault?.(request.url, body)) ?? forward(request, body);
  }

  const server = createServer(async (request, response) => {
    const isBulk = Number(request.url.startsWith('/_bulk'));
    proxy.mostBulksAtOnce = Math.max(proxy.mostBulksAtOnce, (bulks += isBulk));
    const reply = await answer(request).finally(() => (bulks -= isBulk));
    if (reply === 'hang') return;
    response.writeHead(reply.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const credentials = [username, password].map(encodeURIComponent).join(':');
  return Object.assign(proxy, {
    url: `http://${credentials}@127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
