import { cpSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import getPort from 'get-port';
import { run } from '../run.ts';
import { condaPackage, daemonFolder, startDaemon, unprivileged } from './daemon.ts';

interface Options {
  heapMb?: number;
  /** Kept when the node stops, and reused if it is there. */
  dataDir?: string;
}

export async function startOpenSearch({ heapMb = 512, dataDir }: Options = {}) {
  const prefix = condaPackage('opensearch', 'opensearch=3.5');
  const home = join(prefix, 'libexec/opensearch');
  for (const name of ['plugins', 'extensions']) mkdirSync(join(home, name), { recursive: true });
  const folder = daemonFolder('opensearch', dataDir);
  cpSync(join(home, 'config'), join(folder, 'config'), { recursive: true });
  for (const name of ['logs', 'tmp']) mkdirSync(join(folder, name), { recursive: true });
  if (unprivileged) run('chown', ['-R', String(unprivileged.uid), folder, join(home, 'logs')]);

  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    'discovery.type': 'single-node',
    'network.host': '127.0.0.1',
    'http.port': port,
    'transport.port': await getPort({ host: '127.0.0.1' }),
    'path.data': join(folder, 'data'),
    'path.logs': join(folder, 'logs'),
    'cluster.routing.allocation.disk.threshold_enabled': false,
  };
  const daemon = await startDaemon({
    program: join(home, 'bin/opensearch'),
    args: Object.entries(settings).map((setting) => `-E${setting.join('=')}`),
    folder,
    env: {
      OPENSEARCH_JAVA_HOME: join(prefix, 'lib/jvm'),
      OPENSEARCH_PATH_CONF: join(folder, 'config'),
      OPENSEARCH_TMPDIR: join(folder, 'tmp'),
      OPENSEARCH_JAVA_OPTS: `-Xms${heapMb}m -Xmx${heapMb}m`,
    },
    isReady: async () => (await fetch(`${url}/_cluster/health?wait_for_status=yellow`)).ok,
  });

  return {
    url,
    kill: () => daemon.end('SIGKILL'),
    start: daemon.start,
    async stop() {
      await daemon.end('SIGTERM');
      if (!dataDir) rmSync(folder, { recursive: true });
    },
  };
}
