import { expect, test } from 'vitest';
import { adBody } from '../../test/ads.ts';
import { ok } from '../../test/client.ts';
import { proposePrice, publishOpenAd } from '../../test/deals.ts';
import { inbox } from '../../test/mail.ts';
import { signUp } from '../../test/members.ts';
import { useSite } from '../../test/site.ts';

const site = useSite();
const german = { 'accept-language': 'de-AT' };

test.each([
  ['de', 'Melde dich dafür an'],
  ['DE-at,en;q=0.8', 'Melde dich dafür an'],
  ['mt-MT, de;q=0.9, en;q=0.8', 'Melde dich dafür an'],
  ['en;q=0.2, de ; q=0.7', 'Melde dich dafür an'],
  ['en-GB,de;q=0.9', 'Sign in to do this'],
  ['de;q=0', 'Sign in to do this'],
  ['del', 'Sign in to do this'],
  [';q=,,*', 'Sign in to do this'],
])('Accept-Language: %s is answered with “%s”', async (header, detail) => {
  const { body } = await site.visitor.get('/me', { 'accept-language': header });
  expect(body).toMatchObject({ code: 'common.errors.signInRequired', detail });
});

test('a field’s error is German, and so are its numbers and amounts', async () => {
  const [seller, buyer] = [await signUp(site), await signUp(site)];
  const tooLong = await adBody(seller, { description: 'a'.repeat(2001) });
  expect((await seller.post('/ads', tooLong, german)).body.errors).toMatchObject([
    { field: 'description', message: 'Verwende höchstens 2.000 Zeichen' },
  ]);

  const ad = await publishOpenAd(seller, { minOfferCents: 125_050 });
  const offer = { type: 'price', amountCents: 100 };
  expect((await buyer.post(`/ads/${ad.id}/offers`, offer, german)).body.errors).toMatchObject([
    { message: 'Angebote sind ab 1.250,50\u00a0€ möglich' },
  ]);
});

test('mail is in its reader’s language, whatever the language of who caused it', async () => {
  const seller = await signUp(site, { displayName: 'Sina', locale: 'de' });
  const buyer = await signUp(site, { displayName: 'Ben' });
  const offer = await proposePrice(buyer, await publishOpenAd(seller), { amountCents: 1850 });
  await site.runJobs();
  await ok(seller.post(`/offers/${offer.id}/accept`, undefined, german));
  await site.runJobs();

  const [toSeller] = await inbox(site, seller.email);
  expect(toSeller.subject).toMatch(/^Ben bietet 18,50\s€ für Mario Kart 8 Deluxe$/);
  expect(toSeller.text).toContain('Du hast 7 Tage Zeit');
  expect(toSeller.html).toContain('<html lang="de">');
  const [toBuyer] = await inbox(site, buyer.email);
  expect(toBuyer.subject).toBe('Sina accepted your offer for Mario Kart 8 Deluxe');
});
