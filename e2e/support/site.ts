import { runCli, startProcess } from '../../apps/server/test/site-process.ts';
import { startStack } from '../../apps/server/test/stack.ts';
import { createStore, removeStore } from '../../apps/server/test/stores.ts';

/**
 * A real site on a store of its own, serving the built web app: one embedded process or, with
 * TEST_STACK set, two servers and a worker on PostgreSQL, OpenSearch and S3.
 */
export async function startSite({ env = {}, flags = {} } = {}) {
  const onStack = Boolean(process.env.TEST_STACK) && !flags.demo;
  const template = flags.demo ? undefined : JSON.parse(process.env.TEMPLATE_STORE);
  const store = await createStore(template, { postgres: onStack });
  const site = await (onStack ? startStack : startProcess)(store, { env, flags });
  return {
    ...site,
    cli: (...args) => runCli(store, args, site.env),
    async close() {
      await site.stop();
      await removeStore(store);
    },
  };
}
