import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

interface Push {
  to: string;
  title: string;
  body: string;
  data: { path: string };
}

const notRegistered = (token: string) => ({
  status: 'error',
  message: `"${token}" is not a registered push notification recipient`,
  details: { error: 'DeviceNotRegistered', expoPushToken: token },
});

/** A loopback stand-in for Expo's push service, with the requests and replies of its SDK's source. */
export async function startPushService() {
  const pushes: Push[] = [];
  const tickets = new Map<string, string>();
  /** Whether a token's death shows in its ticket at once, or only in the receipt. */
  const dead = new Map<string, 'ticket' | 'receipt'>();
  const control = { down: false };

  function take(push: Push) {
    if (dead.get(push.to) === 'ticket') return notRegistered(push.to);
    const id = randomUUID();
    tickets.set(id, push.to);
    pushes.push(push);
    return { status: 'ok', id };
  }

  const receiptsFor = (ids: string[]) =>
    Object.fromEntries(
      ids.flatMap((id) => {
        const token = tickets.get(id);
        return token ? [[id, dead.has(token) ? notRegistered(token) : { status: 'ok' }]] : [];
      }),
    );

  const server = createServer(async (request, response) => {
    const answer = (status: number, body: object) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    const refuse = (status: number, code: string, details?: object) =>
      answer(status, { errors: [{ code, message: code, details }] });
    const bytes = await buffer(request);
    const zipped = request.headers['content-encoding'] === 'gzip';
    const body = JSON.parse(String(zipped ? gunzipSync(bytes) : bytes));

    if (control.down) return refuse(503, 'INTERNAL_SERVER_ERROR');
    if (request.url === '/--/api/v2/push/send') {
      if (body.length > 100) return refuse(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
      const projects = Object.groupBy(
        body.map(({ to }: Push) => to),
        (token: string) => (token.includes('[other-') ? '@other/app' : '@test/swapshelf'),
      );
      if (Object.keys(projects).length > 1) {
        return refuse(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', projects);
      }
      return answer(200, { data: body.map(take) });
    }
    if (request.url === '/--/api/v2/push/getReceipts') {
      if (body.ids.length > 1000) return refuse(400, 'PUSH_TOO_MANY_RECEIPTS');
      return answer(200, { data: receiptsFor(body.ids) });
    }
    refuse(404, 'NOT_FOUND');
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return Object.assign(control, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    dead,
    to: (token: string) => pushes.filter((push) => push.to === token),
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  });
}
