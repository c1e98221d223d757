import { distanceKm } from '@swapshelf/contracts/distance';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ok } from '../../../test/client.ts';
import { addGame, importCatalogue } from '../../../test/games.ts';
import { signUp } from '../../../test/members.ts';
import { useSite } from '../../../test/site.ts';
import { wishedGame } from '../../../test/wishes.ts';

const site = useSite();

async function allPages(member, path) {
  const items = [];
  for (let query = ''; ;) {
    const page = await ok(member.get(path + query));
    items.push(...page.items);
    if (!page.nextCursor) return items;
    query = `?cursor=${page.nextCursor}`;
  }
}

const refusal = ({ status, body }) => [status, body.errors?.[0]?.field];

describe('the wishlist', () => {
  it('adds with defaults, edits only what is sent, and removes', async () => {
    const { game, wisher, wish } = await wishedGame(site);
    expect(wish).toMatchObject({
      gameId: game.id,
      game: { title: game.title, platforms: ['ps5', 'xsx'] },
      platformId: null,
      maxPriceCents: null,
      maxKm: null,
      alertsOn: true,
      matchCount: 0,
      lowestPriceCents: null,
    });
    const path = `/wishlist/${wish.id}`;
    await ok(wisher.patch(path, { maxPriceCents: 3000, maxKm: 25 }));
    await ok(wisher.patch(path, {}));
    expect(await ok(wisher.patch(path, { maxKm: null }))).toEqual({ ...wish, maxPriceCents: 3000 });
    await ok(wisher.delete(path));
    expect(await allPages(wisher, '/wishlist')).toEqual([]);
  });

  it('refuses a duplicate, counting “any platform” as a value, and says which field is wrong', async () => {
    const { game, wisher, wish } = await wishedGame(site, {}, { country: null });
    const add = async (terms) =>
      refusal(await wisher.post('/wishlist', { gameId: game.id, ...terms }));
    expect(await add({})).toEqual([409, 'platformId']);
    expect(await add({ platformId: 'ps5' })).toEqual([201, undefined]);
    expect(await add({ platformId: 'ps5' })).toEqual([409, 'platformId']);
    expect(refusal(await wisher.patch(`/wishlist/${wish.id}`, { platformId: 'ps5' }))[0]).toBe(409);
    expect(await add({ platformId: 'n64' })).toEqual([422, 'platformId']);
    expect(await add({ gameId: 'no-such-game' })).toEqual([422, 'gameId']);
    expect(await add({ platformId: 'xsx', maxKm: 25 })).toEqual([422, 'maxKm']);
    expect(await add({ maxPriceCents: 2 ** 40 })).toEqual([400, 'maxPriceCents']);
    expect(refusal(await wisher.get('/wishlist?cursor=MTIz'))).toEqual([400, 'cursor']);
  });

  it('holds a hundred wishes and no more, even when they race', async () => {
    const platforms = ['ps5', 'ps4', 'xsx', 'xone', 'switch', 'wii'];
    const games = Array.from({ length: 18 }, (_, index) => ({
      id: `many-${index}`,
      title: `Many Wishes ${index}`,
      platforms,
    }));
    await importCatalogue(site, games);
    const member = await signUp(site);
    const replies = await Promise.all(
      games.flatMap(({ id }) =>
        platforms.map((platformId) => member.post('/wishlist', { gameId: id, platformId })),
      ),
    );
    expect(replies.filter(({ body }) => body.code === 'wishlist.errors.full')).toHaveLength(8);
    expect(new Set((await allPages(member, '/wishlist')).map(({ id }) => id)).size).toBe(100);
  });

  it('exports as CSV with formulas as text, and with the member’s data', async () => {
    const { wisher, wish } = await wishedGame(
      site,
      { platformId: 'ps5', maxPriceCents: 2550 },
      { game: { title: '=1+1, the Game' } },
    );
    const csv = await ok(wisher.get('/wishlist/export'));
    expect(csv.split('\r\n')[1]).toMatch(/^"'=1\+1, the Game",ps5,25.50,,yes,\d{4}-/);
    expect((await ok(wisher.get('/me/export'))).wishlist).toMatchObject([{ id: wish.id }]);
  });

  it('follows a merged game, and two wishes that become one keep the wider terms', async () => {
    const { game, wisher } = await wishedGame(site, { maxPriceCents: 1000, maxKm: 10 });
    const double = await addGame(site);
    await ok(wisher.post('/wishlist', { gameId: double.id, maxPriceCents: 2000 }));
    await ok(wisher.post('/wishlist', { gameId: double.id, platformId: 'xsx' }));
    const moderator = await signUp(site, { moderator: true });
    await ok(moderator.post(`/moderation/games/${double.id}/merge`, { intoId: game.id }));

    expect(await allPages(wisher, '/wishlist')).toMatchObject([
      { gameId: game.id, platformId: 'xsx' },
      { gameId: game.id, platformId: null, maxPriceCents: 2000, maxKm: null },
    ]);
  });
});

describe('a wish’s matches', () => {
  const prices = [
    { priceMode: 'fixed', priceCents: 3000 },
    { priceMode: 'fixed', priceCents: 3001 },
    { priceMode: 'offers' },
    { priceMode: 'offers', priceCents: 5000 },
    { priceMode: 'offers', priceCents: 5000, minOfferCents: 2000 },
    { priceMode: 'offers', minOfferCents: 3500 },
    { priceMode: 'swap_only', exchangeMode: 'any' },
  ];
  const postcodes = ['10999', '14467', '20095'];

  /** The rules of the specification, written a second time. */
  function matches(terms, ad) {
    const { platformId, maxPriceCents: max, maxKm } = terms;
    const needed = { fixed: ad.priceCents, offers: ad.minOfferCents ?? 0, swap_only: Infinity };
    return (
      (!platformId || platformId === ad.platformId) &&
      (max === null || needed[ad.priceMode] <= max) &&
      (maxKm === null || ad.km <= maxKm)
    );
  }

  it('agree with the rules for any terms, cheapest first, with count and lowest price', async () => {
    const { seller, wisher, wish, publish } = await wishedGame(site);
    const home = await ok(wisher.get('/me'));
    const ads = [];
    for (const postcode of postcodes) {
      for (const price of prices) {
        const platformId = ads.length % 2 ? 'ps5' : 'xsx';
        const ad = await publish({ ...price, platformId, country: 'DE', postcode });
        ads.push({ ...ad, km: distanceKm(home, await site.ads.find(site.db, ad.id)) });
      }
    }
    await ok(seller.post(`/ads/${(await publish()).id}/pause`));
    const lowest = (ad) => ad.minOfferCents ?? ad.priceCents ?? Infinity;

    const anyTerms = fc.record({
      platformId: fc.constantFrom(null, 'ps5', 'xsx'),
      maxPriceCents: fc.constantFrom(null, 0, 1999, 2000, 3000, 3500, 5000),
      maxKm: fc.constantFrom(null, ...ads.flatMap(({ km }) => [km - 1, km])),
    });
    const widest = { platformId: null, maxPriceCents: null, maxKm: null };
    await fc.assert(
      fc.asyncProperty(anyTerms, async (terms) => {
        const expected = ads
          .filter((ad) => matches(terms, ad))
          .sort((a, b) => lowest(a) - lowest(b) || a.id.localeCompare(b.id));
        const edited = await ok(wisher.patch(`/wishlist/${wish.id}`, terms));
        const found = await allPages(wisher, `/wishlist/${wish.id}/matches`);
        expect(found.map((ad) => [ad.id, ad.distanceKm])).toEqual(
          expected.map((ad) => [ad.id, ad.km]),
        );
        expect(edited.matchCount).toBe(expected.length);
        expect(edited.lowestPriceCents ?? Infinity).toBe(Math.min(...expected.map(lowest)));
      }),
      { seed: 4, numRuns: 50, examples: [[widest]] },
    );
  });
});
