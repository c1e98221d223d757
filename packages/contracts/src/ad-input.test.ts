import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { adInput, exchangeModes, priceModes, settleTerms, topUpPayers } from './ad-input.ts';

const amount = fc.constantFrom(null, -1, 0, 49, 50, 2500, 5000, 5001, 500_000, 500_001);
const game = { gameId: 'ico', platformId: 'ps2', condition: 'good' };
const sentAds = fc.record(
  {
    priceMode: fc.constantFrom(...priceModes),
    priceCents: amount,
    minOfferCents: amount,
    exchangeMode: fc.constantFrom(...exchangeModes),
    exchangeGameId: fc.constantFrom(null, 'okami'),
    exchangePlatformId: fc.constantFrom(null, 'wii'),
    topUpAmountCents: amount,
    topUpPayer: fc.constantFrom(null, ...topUpPayers),
    inPerson: fc.boolean(),
    codEnabled: fc.boolean(),
    deliveryCostCents: amount,
  },
  { requiredKeys: [] },
);
const within = (cents, min, max) => cents !== null && cents >= min && cents <= max;

it('stores only terms that keep every rule, and that can be saved again unchanged', async () => {
  const accepted = (await fc.sample(sentAds, { seed: 2027, numRuns: 5000 })).flatMap(
    (sent) => adInput.safeParse({ ...game, ...sent }).data ?? [],
  );
  expect(accepted.length).toBeGreaterThan(100);

  for (const ad of accepted.map(settleTerms)) {
    const kept = {
      price:
        within(ad.priceCents, 50, 500_000) || (ad.priceCents === null && ad.priceMode !== 'fixed'),
      minimum: ad.minOfferCents === null || within(ad.minOfferCents, 0, ad.priceCents ?? 500_000),
      swap: ad.priceMode !== 'swap_only' || (ad.exchangeMode !== 'off' && ad.priceCents === null),
      wanted: (ad.exchangeMode === 'specific') === !!(ad.exchangeGameId && ad.exchangePlatformId),
      topUp: (ad.topUpAmountCents ?? 0) > 0 === (ad.topUpPayer !== null),
      handover: ad.inPerson || ad.codEnabled,
      delivery: ad.codEnabled === within(ad.deliveryCostCents, 0, 5000),
    };
    expect(
      Object.keys(kept).filter((rule) => !kept[rule]),
      JSON.stringify(ad),
    ).toEqual([]);
    expect(settleTerms(adInput.parse({ ...game, ...ad }))).toEqual(ad);
  }
});
