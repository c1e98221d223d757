import { runCli, startProcess } from '../../apps/server/test/site-process.ts';
import { createStore, removeStore } from '../../apps/server/test/stores.ts';

/** A real server on a store of its own, serving the built web app. */
export async function startSite({ env = {}, flags = {} } = {}) {
  const store = await createStore(JSON.parse(process.env.TEMPLATE_STORE));
  const server = await startProcess(store, { env, flags });
  return {
    ...server,
    cli: (...args) => runCli(store, args, env),
    async close() {
      await server.stop();
      await removeStore(store);
    },
  };
}
