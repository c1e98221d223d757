import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmod, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Site } from '../app.ts';
import { OperatorError } from '../platform/operator-error.ts';
import type { Invocation, Output, SiteCommand } from './site-command.ts';

const SOCKET_NAME = 'control.sock';

type Message =
  { line: string } | { progress: Parameters<Output['progress']> } | { end: { error?: string } };

/** A socket's path may be only about 100 bytes long, so it is reached through a short link. */
async function atSocketPath<Result>(dataDir: string, use: (path: string) => Promise<Result>) {
  if (process.platform === 'win32') return use(join('\\\\?\\pipe', dataDir, SOCKET_NAME));
  const link = join(tmpdir(), `swapshelf-${randomUUID().slice(0, 13)}`);
  await symlink(dataDir, link);
  return use(join(link, SOCKET_NAME)).finally(() => rm(link));
}

/** An embedded store has room for one process, so the serving one does commands' work too. */
export async function acceptCommands(site: Site, commands: SiteCommand[]) {
  async function answer(socket: Socket) {
    socket.on('error', () => undefined);
    const send = (message: Message) => void socket.write(`${JSON.stringify(message)}\n`);
    try {
      const [request] = (await once(createInterface(socket), 'line')) as [string];
      const { name, invocation } = JSON.parse(request) as { name: string; invocation: Invocation };
      const command = commands.find((each) => each.name === name);
      if (!command) throw new OperatorError(`The running server has no command "${name}".`);
      await command.run(site, invocation, {
        line: (line) => send({ line }),
        progress: (...progress) => send({ progress }),
      });
      await site.signals.caughtUp();
      send({ end: {} });
    } catch (err) {
      if (!(err instanceof OperatorError)) site.log.error({ err }, 'A command failed');
      send({ end: { error: (err as Error).message } });
    }
    socket.end();
  }

  const server = createServer((socket) => void answer(socket));
  const file = join(site.config.dataDir, SOCKET_NAME);
  await rm(file, { force: true });
  await atSocketPath(site.config.dataDir, (path) => once(server.listen(path), 'listening'));
  if (process.platform !== 'win32') await chmod(file, 0o600);
  site.onClose(async () => {
    server.close();
    await rm(file, { force: true });
  });
}

export async function handToServer(
  dataDir: string,
  request: { name: string; invocation: Invocation },
  output: Output,
) {
  const socket = await atSocketPath(dataDir, async (path) => {
    const connection = connect(path);
    await once(connection, 'connect');
    return connection;
  }).catch(() => {
    throw new OperatorError(`${dataDir} is busy with a command or a start-up. Try again shortly.`);
  });
  socket.write(`${JSON.stringify(request)}\n`);
  for await (const text of createInterface(socket)) {
    const message = JSON.parse(text) as Message;
    if ('line' in message) output.line(message.line);
    else if ('progress' in message) output.progress(...message.progress);
    else if (message.end.error === undefined) return;
    else throw new OperatorError(message.end.error);
  }
  throw new OperatorError('The server stopped before the command had finished.');
}
