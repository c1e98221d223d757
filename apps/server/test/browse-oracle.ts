// The specification's in-memory filter, over rows of `ads`. Both engines must agree with it.
import { distanceKm, haversineKm } from '@swapshelf/contracts/distance';

const HOURS = { '24h': 24, '7d': 168, '30d': 720 };

const METHODS = {
  sale: (ad) => ad.price_mode !== 'swap_only',
  exchange: (ad) => ad.exchange_mode !== 'off',
  cod: (ad) => ad.cod_enabled,
  in_person: (ad) => ad.in_person,
};

const priceOf = (ad) => ad.price_cents ?? ad.min_offer_cents;

function passes(ad, query, { now, matchingGames, hiddenSellers }) {
  const { gameId, platform, method, region, minPriceCents, maxPriceCents, maxKm } = query;
  const price = priceOf(ad);
  return (
    ad.status === 'active' &&
    !hiddenSellers.includes(ad.seller_id) &&
    (!query.q || matchingGames.includes(ad.game_id)) &&
    (!gameId || ad.game_id === gameId) &&
    (!platform || platform.includes(ad.platform_id)) &&
    (!region || region.includes(ad.region)) &&
    (!method || method.some((name) => METHODS[name](ad))) &&
    (minPriceCents === undefined || (price !== null && price >= minPriceCents)) &&
    (maxPriceCents === undefined || (price !== null && price <= maxPriceCents)) &&
    (maxKm === undefined || distanceKm(query, ad) <= maxKm) &&
    (!query.postedWithin || now - ad.created_at <= HOURS[query.postedWithin] * 3_600_000)
  );
}

const SORT_KEYS = {
  newest: (ad) => -ad.created_at,
  cheapest: (ad) => priceOf(ad) ?? Number.MAX_SAFE_INTEGER,
  nearest: (ad, query) => haversineKm(query, ad),
};

/** Every ad that a query finds, in order. */
export const oracle = (ads, query, world) =>
  ads
    .filter((ad) => passes(ad, query, world))
    .map((ad) => ({ ad, key: SORT_KEYS[query.sort ?? 'newest'](ad, query) }))
    .sort((a, b) => a.key - b.key || (a.ad.id < b.ad.id ? 1 : -1))
    .map(({ ad }) => ad);
