import { publishAd } from '../apps/server/test/ads.ts';
import { ok } from '../apps/server/test/client.ts';
import { addGame } from '../apps/server/test/games.ts';
import { inbox } from '../apps/server/test/mail.ts';
import { plainJpeg } from '../apps/server/test/photos.ts';
import { signedIn } from './support/members.ts';
import { pickGame } from './support/picker.ts';
import { expect, expectAccessible, test } from './support/test.ts';
import { wizardOn } from './support/wizard.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(file);
}

test('a request for a missing game ends in a published ad', async ({ page, newPage, site }) => {
  const seller = await signedIn(page, site);
  const wizard = wizardOn(page);
  await page.goto('/sell');
  await page.getByRole('button', { name: /^Write first/ }).click();
  await wizard.choose('Good');
  await wizard.openStep('Price');
  await wizard.field('Price').fill('17,50');
  await wizard.openStep('Game');
  await page.getByRole('button', { name: /Choose the game/ }).click();
  await field(page, 'Game title').fill('assassins cr');
  await page.getByText('add “assassins cr”').waitFor();
  await expectAccessible(page, 'picker');
  await page.getByRole('radio', { name: 'Switch', exact: true }).click();
  await field(page, 'Game title').fill('puffin postal');
  await shown(page, 'add “puffin postal”').waitFor();
  await expect(shown(page, 'Game not found')).toBeVisible();
  await expectAccessible(page, 'picker-not-found');
  await button(page, 'Request addition').click();
  await expect(shown(page, 'Request sent')).toBeVisible();

  const desk = await newPage();
  await signedIn(desk, site, { moderator: true });
  await desk.goto(`${site.url}/moderation/catalogue`);
  const request = desk.getByRole('group', { name: 'puffin postal' });
  await request.waitFor();
  await expectAccessible(desk, 'curation-requests');
  await button(request, 'Add game').click();
  await field(desk, 'Title').fill('Puffin Postal Service');
  await field(desk, 'Year on Switch').fill('2021');
  await field(desk, 'Description').fill('Deliver letters along a stormy coast.');
  await chooseFile(desk, 'Upload cover', {
    name: 'cover.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainJpeg(),
  });
  await button(desk, 'Remove cover').waitFor();
  await expectAccessible(desk, 'game-editor');
  await button(desk, 'Save').click();
  await expect(shown(desk, 'Puffin Postal Service was saved')).toBeVisible();
  await expect(request).toBeHidden();

  const letter = async () =>
    (await inbox(site, seller.email)).find(({ subject }) => subject.includes('Puffin'));
  await expect.poll(letter, { timeout: 20_000 }).toBeDefined();
  await page.goto(new URL(/http\S+\/sell/.exec((await letter()).text)[0]).pathname);
  await page.getByRole('button', { name: /^No game chosen yet/ }).click();
  await wizard.openStep('Game');
  await page.getByRole('button', { name: /Choose the game/ }).click();
  await shown(page, 'Your requests').waitFor();
  await expectAccessible(page, 'picker-start');
  await page
    .getByRole('button', { name: /^Puffin Postal Service/ })
    .first()
    .click();
  await wizard.openStep('Preview');
  await expect(shown(page, 'Deliver letters along a stormy coast.')).toBeVisible();
  await wizard.button('Publish').click();
  await expect(shown(page, 'Your ad is live')).toBeVisible();
  expect((await ok(site.visitor.get(`/members/${seller.id}/ads`))).items).toMatchObject([
    {
      priceCents: 1750,
      platformId: 'switch',
      title: 'Puffin Postal Service',
      coverUrl: expect.stringContaining('/media/art/'),
    },
  ]);
});

test('a moderator uploads a file, and merges a duplicate into a game from it', async ({
  page,
  site,
}) => {
  const moderator = await signedIn(page, site, { moderator: true });
  const duplicate = await addGame(site, {
    title: 'Marmot Mania Deluxe',
    coverUrl: null,
    screenshotUrls: [],
  });
  const ad = await publishAd(moderator, { gameId: duplicate.id });
  await page.goto('/moderation/catalogue');
  await page.getByRole('tab', { name: 'Import' }).click();
  const buffer = Buffer.from(
    'Title;Platforms;Year;Shelf\nMarmot Manor;PS4;2020;A\nMarmot Kart;Amiga;1991;B\n',
  );
  await chooseFile(page, 'Choose a file', { name: 'shop.csv', mimeType: 'text/csv', buffer });
  await expect(shown(page, /Line 3: platforms: “Amiga”/)).toBeVisible({ timeout: 20_000 });
  await expectAccessible(page, 'curation-import');
  await button(page, 'Import the 1 good row').click();
  await expect(page.getByText('Imported', { exact: true })).toBeVisible({ timeout: 20_000 });

  await page.getByRole('tab', { name: 'Games' }).click();
  await expectAccessible(page, 'curation-games');
  await page.getByRole('button', { name: /^Edit or merge/ }).click();
  await pickGame(page, duplicate.title);
  await button(page, 'Merge into another game').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'game-editor-end');
  await button(page, 'Merge into another game').click();
  await pickGame(page, 'Marmot Manor');
  await button(page, 'Merge').click();
  await expect(shown(page, 'Merged into Marmot Manor')).toBeVisible();
  expect((await ok(site.visitor.get(`/ads/${ad.id}`))).game.title).toBe('Marmot Manor');
});
