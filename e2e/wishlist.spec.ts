import { publishAd } from '../apps/server/test/ads.ts';
import { ok } from '../apps/server/test/client.ts';
import { findGame } from '../apps/server/test/games.ts';
import { inbox } from '../apps/server/test/mail.ts';
import { mailgunWebhook, startMailgun } from '../apps/server/test/mailgun-server.ts';
import { signUp } from '../apps/server/test/members.ts';
import { signedIn } from './support/members.ts';
import { enterPlace, pickGame } from './support/picker.ts';
import { startSite } from './support/site.ts';
import { expect, expectAccessible, test } from './support/test.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Acceptance check 8. `mailsTo` reads whichever mailer the site uses. */
async function wishAndBeAlertedOnce(page, site, mailsTo, look) {
  const title = 'Bloodborne';
  const wisher = await signedIn(page, site);
  await page.goto(`${site.url}/wishlist`);
  await expect(page.getByText('Never miss a game')).toBeVisible();
  await look(page, 'wishlist-empty');
  await button(page, 'Add a game').click();
  await pickGame(page, title);
  await page.getByRole('textbox', { name: 'Maximum price' }).fill('30');
  await look(page, 'wish-sheet');
  await button(page, 'Add to wishlist').click();
  await button(page, 'Yes, e-mail me').click();
  await expect.poll(async () => (await ok(wisher.get('/me'))).emailAlerts).toBe(true);

  const seller = await signUp(site, { postcode: '10999' });
  const gameId = (await findGame(site, title)).id;
  const logged = async () => (await ok(wisher.get('/wishlist/alerts'))).items;
  const alerts = async () =>
    (await mailsTo(wisher.email)).filter(({ subject }) => subject.includes(title));
  const ad = await publishAd(seller, { gameId, priceCents: 2500 });
  await expect.poll(logged).toMatchObject([{ adId: ad.id, status: 'sent' }]);
  expect(await alerts()).toHaveLength(1);

  // A second ad's alert shows that the jobs before it have run.
  await ok(seller.patch(`/ads/${ad.id}`, { priceCents: 2400 }));
  await publishAd(seller, { gameId, priceCents: 2900 });
  await expect.poll(logged).toMatchObject([{ status: 'sent' }, { status: 'sent' }]);
  const aboutTheAd = (await alerts()).filter(({ text }) => text.includes(ad.id));
  expect(aboutTheAd).toHaveLength(1);
  return { wisher, ad, mail: aboutTheAd[0] };
}

test('check 8: a wish gets one e-mail, which leads to the ad and can end the alerts', async ({
  page,
  site,
}) => {
  const mailsTo = (address) => inbox(site, address);
  const { wisher, ad } = await wishAndBeAlertedOnce(page, site, mailsTo, expectAccessible);

  await page.reload();
  await page.getByRole('link', { name: /2 ads.*from 24\s€/i }).click();
  await expect(page.getByTestId('ad-card').filter({ visible: true })).toHaveCount(2);
  await expectAccessible(page, 'wish-matches');

  await page.goto(`/dev/mail?to=${wisher.email}`);
  await expectAccessible(page, 'web-inbox');
  await page.getByRole('link', { name: /Bloodborne for PS4: 25/ }).click();
  await expectAccessible(page, 'mail-alert');
  const mailAddress = page.url();
  await page.getByRole('link', { name: 'See the ad' }).click();
  await expect(page).toHaveURL(`/ads/${ad.id}`);
  await expect(button(page, 'On your wishlist')).toBeVisible();

  await page.goto(mailAddress);
  await page.getByRole('link', { name: 'Turn off e-mail alerts' }).click();
  await expectAccessible(page, 'unsubscribe');
  await button(page, 'Turn off e-mail alerts').click();
  await expect(page.getByRole('heading', { name: 'E-mail alerts are off' })).toBeVisible();
  expect((await ok(wisher.get('/me'))).emailAlerts).toBe(false);
});

test('check 8: the same through Mailgun, and Account tells of a bounce', async ({ page }) => {
  await using cleanUp = new AsyncDisposableStack();
  const mailgun = cleanUp.adopt(await startMailgun(), (running) => running.close());
  const started = await startSite({ env: mailgun.env, flags: { devInbox: false } });
  cleanUp.defer(started.close);
  const site = { ...started, lastCode: mailgun.lastCode };

  const { mail } = await wishAndBeAlertedOnce(page, site, mailgun.to, () => undefined);

  const bounce = { event: 'failed', severity: 'permanent', reason: 'bounce' };
  const data = mailgunWebhook(mail, bounce, { at: new Date() });
  await expect(await page.request.post(`${site.url}/webhooks/mailgun`, { data })).toBeOK();
  await page.goto(`${site.url}/account`);
  await expect(page.getByText('Our e-mails do not reach you')).toBeVisible();
  await expectAccessible(page, 'account-bounce');
  await page.close();
});

test('a wish is added from an ad, swiped away, brought back and exported', async ({
  page,
  site,
}) => {
  const ad = await publishAd(await signUp(site));
  const member = await signedIn(page, site, { country: null });
  const wishes = async () => (await ok(member.get('/wishlist'))).items;
  await page.goto(`/ads/${ad.id}`);
  await button(page, 'Add game to wishlist').click();
  await page.getByRole('radio', { name: '25 km' }).click();
  await enterPlace(page, '10999', 'Germany');
  await button(page, 'Add to wishlist').click();
  await button(page, 'Not now').click();
  await expect(button(page, 'On your wishlist')).toBeVisible();

  await page.goto('/wishlist');
  const row = page.getByRole('link', { name: /within 25 km/ });
  await expect(button(page, 'Turn on e-mail alerts')).toBeVisible();
  await expectAccessible(page, 'wishlist');
  await page.getByRole('switch', { name: `Alerts for ${ad.title}` }).press('Space');
  await expect.poll(wishes).toMatchObject([{ alertsOn: false }]);

  const { x, y, width, height } = await row.boundingBox();
  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= 12; step++) {
    await touch.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - 20 - 18 * step, y: y + height / 2 }],
    });
    await page.waitForTimeout(16);
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(row).toBeHidden();
  await button(page, 'Undo').click();
  await expect(row).toBeVisible();
  expect(await wishes()).toMatchObject([{ platformId: ad.platformId, maxKm: 25, alertsOn: false }]);

  const download = page.waitForEvent('download');
  await button(page, 'Export the wishlist as CSV').click();
  const lines = await (await (await download).createReadStream()).toArray();
  expect(lines.join('')).toContain(`${ad.title},${ad.platformId},,25,no`);
});
