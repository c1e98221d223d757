import { existsSync, globSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import getPort from 'get-port';
import pg from 'pg';
import which from 'which';
import { canInstallDebianPackages, installDebianPackage } from '../debian.ts';
import { run } from '../run.ts';
import { condaPackage, daemonFolder, startDaemon, unprivileged } from './daemon.ts';

function installedPrograms() {
  const initdb =
    globSync('/usr/lib/postgresql/*/bin/initdb').sort().at(-1) ??
    which.sync('initdb', { nothrow: true });
  return initdb ? dirname(initdb) : undefined;
}

function programsFolder() {
  if (!installedPrograms() && canInstallDebianPackages()) installDebianPackage('postgresql');
  return installedPrograms() ?? join(condaPackage('postgresql'), 'bin');
}

interface Options {
  /** Kept when the server stops, and reused if it is there. */
  dataDir?: string;
  settings?: Record<string, string>;
}

export async function startPostgres({ dataDir, settings = {} }: Options = {}) {
  const programs = programsFolder();
  const folder = daemonFolder('postgres', dataDir);
  const data = join(folder, 'data');
  if (!existsSync(data)) {
    const args = ['-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8'];
    run(join(programs, 'initdb'), args, { ...unprivileged, cwd: folder, stdio: 'ignore' });
  }
  const port = await getPort({ host: '127.0.0.1' });
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    ...settings,
  };
  const daemon = await startDaemon({
    program: join(programs, 'postgres'),
    args: ['-D', data, ...Object.entries(all).flatMap((setting) => ['-c', setting.join('=')])],
    folder,
    async isReady() {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
      return true;
    },
  });

  return {
    url,
    /** Ends without a checkpoint, as in a crash, and starts again. */
    restart: () => daemon.end('SIGQUIT').then(daemon.start),
    async stop() {
      await daemon.end('SIGINT');
      if (!dataDir) rmSync(folder, { recursive: true });
    },
  };
}
