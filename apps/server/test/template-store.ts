import { openSite } from '../src/app.ts';
import { readConfig } from '../src/config.ts';
import { createStore, removeStore } from './stores.ts';

/** Migrates and seeds one store for the whole run. Each test site starts from a copy. */
export default async function setup() {
  const store = await createStore();
  const env = { ...store.env, LOG_LEVEL: 'warn' };
  const site = await openSite({ config: readConfig(store, env), env, role: 'command' });
  await site.close();
  process.env.TEMPLATE_STORE = JSON.stringify(store);
  return () => removeStore(store);
}
