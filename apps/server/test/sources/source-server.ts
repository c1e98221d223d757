import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * A data source on loopback. `answer` gives `{ status, headers, body }`, with an object as JSON.
 * `faults` maps a request's number to `drop`, which cuts its reply off halfway, or to a function
 * that may give another reply.
 */
export async function startSourceServer(answer) {
  const requests = [];
  const faults = new Map();
  const server = createServer(async (incoming, outgoing) => {
    const { method, headers } = incoming;
    const url = new URL(incoming.url, 'http://localhost');
    const request = { method, headers, url, at: performance.now(), body: await text(incoming) };
    const fault = faults.get(requests.push(request));
    const reply = (typeof fault === 'function' && fault(request)) || answer(request);
    const { status = 200, body = '' } = reply;
    const bytes = Buffer.from(
      typeof body === 'string' || ArrayBuffer.isView(body) ? body : JSON.stringify(body),
    );
    request.status = status;
    outgoing.writeHead(status, { 'content-length': bytes.length, ...reply.headers });
    if (fault === 'drop')
      outgoing.write(bytes.subarray(0, bytes.length / 2), () => outgoing.destroy());
    else outgoing.end(bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    faults,
    async close() {
      server.closeAllConnections();
      await server[Symbol.asyncDispose]();
    },
  };
}
