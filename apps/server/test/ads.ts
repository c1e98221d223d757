import { ok } from './client.ts';

/** A valid ad: the starter list's Mario Kart 8 Deluxe, in good condition, 25 €, in person. */
export async function adBody(member, overrides = {}) {
  const starterGame = async () => (await ok(member.get('/games?q=Mario+Kart+8+Deluxe'))).items[0];
  const game = overrides.gameId
    ? await ok(member.get(`/games/${overrides.gameId}`))
    : await starterGame();
  const isFixed = (overrides.priceMode ?? 'fixed') === 'fixed';
  return {
    gameId: game.id,
    platformId: game.platforms[0],
    condition: 'good',
    priceMode: 'fixed',
    ...(isFixed && { priceCents: 2500 }),
    inPerson: true,
    ...overrides,
  };
}

export const publishAd = async (member, overrides = {}) =>
  ok(member.post('/ads', await adBody(member, overrides)));
