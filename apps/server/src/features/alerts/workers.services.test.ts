import { afterEach, beforeEach, expect, test } from 'vitest';
import { publishAd } from '../../../test/ads.ts';
import { addGame } from '../../../test/games.ts';
import { mailgunWebhook, startMailgun } from '../../../test/mailgun-server.ts';
import { signUp } from '../../../test/members.ts';
import { startProcess } from '../../../test/site-process.ts';
import { startSite } from '../../../test/site.ts';
import { MINUTE } from '../../adapters/clock.ts';

// Where it is about noon, so that no member's day ends during a test.
const hoursWest = new Date().getUTCHours() - 12;
const time_zone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;

let mailgun, site, seller, workers;

beforeEach(async () => {
  mailgun = await startMailgun();
  site = await startSite({ env: mailgun.env });
  seller = await signUp(site);
  workers = [];
});

afterEach(async () => {
  await mailgun.close();
  await Promise.all(workers.map((worker) => worker.stop()));
  await site.close();
});

/** Each worker has its own sender, which shows who sent what. */
async function startWorker() {
  const env = { ...mailgun.env, MAIL_FROM: `worker-${crypto.randomUUID()}@mg.swapshelf.test` };
  const flags = { devInbox: false };
  workers.push(await startProcess(site.store, { command: 'worker', env, flags }));
  return workers.at(-1);
}

/** Returns a function that publishes so many ads of a game that all these members wish for. */
async function wishers(group, count) {
  const { id: game_id } = await addGame(site);
  const created_at = site.clock.now();
  const rows = Array.from({ length: count }, (_, index) => ({
    email: `${group}-${index}@example.com`,
    display_name: 'Player',
    email_alerts: true,
    time_zone,
    created_at,
  }));
  const members = await site.db.insertInto('members').values(rows).returning('id').execute();
  const wishes = members.map(({ id }) => ({ member_id: id, game_id, created_at }));
  await site.db.insertInto('wishlist_items').values(wishes).execute();
  return (ads) =>
    Promise.all(Array.from({ length: ads }, () => publishAd(seller, { gameId: game_id })));
}

const alertsTo = (group) => mailgun.messages.filter(({ to }) => to.startsWith(`${group}-`));
const distinct = (messages, keyOf) => new Set(messages.map(keyOf)).size;
const memberAndAd = ({ to, text }) => to + /\/ads\/\S+/.exec(text)[0];

async function logged() {
  const rows = await site.db.selectFrom('alerts').select(['status', 'in_digest']).execute();
  const groups = Map.groupBy(rows, (row) => (row.in_digest ? 'digest' : row.status));
  return Object.fromEntries([...groups].map(([state, { length }]) => [state, length]));
}

const untilLogged = (counts) =>
  expect.poll(logged, { timeout: 100_000, interval: 250 }).toEqual(counts);

test('two workers turn 1,000 matches into 1,000 e-mails, and keep the cap', async () => {
  await Promise.all([startWorker(), startWorker()]);
  const [publishForCrowd, publishForEager] = [
    await wishers('crowd', 100),
    await wishers('eager', 3),
  ];

  const ads = await publishForCrowd(10);
  // Edits match again while the first alerts are leaving.
  await Promise.all(ads.map(({ id }) => seller.patch(`/ads/${id}`, { priceCents: 2000 })));
  await untilLogged({ sent: 1000 });
  expect(alertsTo('crowd')).toHaveLength(1000);
  expect(distinct(alertsTo('crowd'), memberAndAd)).toBe(1000);
  expect(distinct(alertsTo('crowd'), ({ from }) => from)).toBe(2);

  await Promise.all([publishForEager(50), publishForCrowd(2)]);
  await untilLogged({ sent: 1030, digest: 3 * 40 + 200 });
  const perMember = Map.groupBy([...alertsTo('crowd'), ...alertsTo('eager')], ({ to }) => to);
  expect([...perMember.values()].map(({ length }) => length)).toEqual(Array(103).fill(10));
  expect(workers.flatMap(({ logs }) => logs).join()).not.toContain('A job failed');
});

test('a worker killed midway loses no alert, and repeats only one that nobody reported', async () => {
  const doomed = await startWorker();
  const publish = await wishers('crowd', 100);
  const unanswered = [];
  mailgun.fault = (message) => {
    if (mailgun.messages.length < 300) return undefined;
    unanswered.push(message);
    return 'take-and-hang';
  };
  await publish(10);
  await expect.poll(() => unanswered.length, { timeout: 60_000 }).toBeGreaterThan(1);
  await doomed.stop('SIGKILL');

  mailgun.fault = () => undefined;
  const heir = await startWorker();
  await heir.runScheduled('mail.due');
  await expect
    .poll(async () => (await logged()).sent, { timeout: 100_000 })
    .toBeGreaterThanOrEqual(980);

  const [unreported, ...reported] = unanswered;
  for (const message of reported) {
    const payload = mailgunWebhook(message, { event: 'accepted' }, { at: site.clock.now() });
    await site.server.inject({ method: 'POST', url: '/webhooks/mailgun', payload });
  }
  await heir.advance(16 * MINUTE);
  await heir.runScheduled('mail.due');
  await untilLogged({ sent: 1000 });

  const sent = alertsTo('crowd');
  expect(distinct(sent, memberAndAd)).toBe(1000);
  expect(sent).toHaveLength(1001);
  expect(sent.filter((each) => each['h:Message-Id'] === unreported['h:Message-Id'])).toHaveLength(
    2,
  );
});
