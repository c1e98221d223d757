import { TestClock } from 'pg-boss';
import { afterAll, beforeAll } from 'vitest';
import { siteCommands } from '../src/cli/site-commands.ts';
import { readConfig } from '../src/config.ts';
import { createLog } from '../src/platform/log.ts';
import { runSite } from '../src/run-site.ts';
import { createClient } from './client.ts';
import { createStore, removeStore } from './stores.ts';

/**
 * A real site on a free loopback port, with its own store and a clock that stands still.
 * Jobs wait for `runJobs`. Pass another site as `beside` to share its store and its clock.
 */
export async function startSite({ env: extraEnv = {}, flags = {}, beside = undefined } = {}) {
  const store = beside?.store ?? (await createStore(JSON.parse(process.env.TEMPLATE_STORE)));
  const queueClock = beside?.queueClock ?? new TestClock(Date.now());
  const clock = { now: () => new Date(queueClock.now()) };
  const env = { RATE_LIMIT_PER_MINUTE: '1000000', ...store.env, ...extraEnv };
  // Only sessions with this setting read the queue's test clock when they enqueue.
  if (env.DATABASE_URL) env.DATABASE_URL += '?options=-c%20pgboss.test_clock%3Don';
  const config = readConfig({ port: '0', dataDir: store.dataDir, devInbox: true, ...flags }, env);

  const logs = [];
  const log = createLog('debug', {
    write(line) {
      logs.push(line);
      if (process.env.TEST_LOG || line.includes('"A request failed"')) console.error(line);
    },
  });
  const { site, stop } = await runSite({ config, env, role: 'server', clock, queueClock, log });
  const url = `http://127.0.0.1:${site.config.port}`;

  /** Runs every due job, and those they cause. Returns how many failed and wait for a retry. */
  async function runJobs() {
    let failures = 0;
    for (let busy = true; busy;) {
      busy = false;
      for (const [name, { batchSize, run }] of site.jobs.consumers) {
        const due = await site.boss.fetch(name, { batchSize });
        if (due.length === 0) continue;
        busy = true;
        for (const { id, status } of await run(due)) {
          if (status === 'failed') failures++;
          await (status === 'failed' ? site.boss.fail(name, id) : site.boss.complete(name, id));
        }
      }
    }
    await site.signals.caughtUp();
    return failures;
  }

  return {
    ...site,
    url,
    store,
    queueClock,
    /** Every line logged so far. */
    logs,
    visitor: createClient(url),
    runJobs,
    advance: (ms) => queueClock.setTime(queueClock.now() + ms),

    /** Runs a scheduled job now, then every job that is due. */
    async runScheduled(name) {
      await site.boss.send(name);
      return runJobs();
    },

    /** Runs a command such as `catalogue import` and returns what it printed. */
    async command(name, args = [], options = {}) {
      const printed = { lines: [], progress: [] };
      await siteCommands
        .find((each) => each.name === name)
        .run(
          site,
          { args, options, cwd: process.cwd(), env },
          {
            line: (text) => printed.lines.push(text),
            progress: (...step) => printed.progress.push(step),
          },
        );
      await site.signals.caughtUp();
      return printed;
    },

    async close() {
      await stop();
      if (!beside) await removeStore(store);
    },
  };
}

/** One site for a file or a `describe`. `options` may be a function, which runs at the start. */
export function useSite(options = {}) {
  const site = {};
  beforeAll(async () => {
    Object.assign(site, await startSite(typeof options === 'function' ? await options() : options));
  });
  afterAll(() => site.close?.());
  return site;
}
