import { EARTH_RADIUS_KM } from '@swapshelf/contracts/distance';
import { sql } from 'kysely';

const kmApart = sql<number>`
  ${sql.lit(2 * EARTH_RADIUS_KM)} * asin(sqrt(least(1,
    sind((ad.lat - member.lat) / 2) ^ 2
    + cosd(member.lat) * cosd(ad.lat) * sind((ad.lng - member.lng) / 2) ^ 2
  )))`;

/**
 * The one rule for alerts and for a wish's current matches, over the aliases `wish`, `member`
 * (its owner) and `ad`. Distance is judged as it is shown, in whole km.
 */
export const adMatchesWish = sql<boolean>`(
  ad.status = 'active'
  and ad.game_id = wish.game_id
  and (wish.platform_id is null or ad.platform_id = wish.platform_id)
  and (wish.max_price_cents is null or case ad.price_mode
    when 'fixed' then ad.price_cents <= wish.max_price_cents
    when 'offers' then coalesce(ad.min_offer_cents, 0) <= wish.max_price_cents
    else false
  end)
  and (wish.max_km is null or member.lat is null or ${kmApart} < wish.max_km + 0.5)
  and ad.seller_id <> member.id
  and not exists (select from blocks where blocker_id = member.id and blocked_id = ad.seller_id)
  and not exists (select from blocks where blocker_id = ad.seller_id and blocked_id = member.id)
)`;

export const NO_PRICE = 2_000_000_000;

/** The least that an ad's seller says they would take, or `NO_PRICE`. An index holds it. */
export const lowestPrice = sql<number>`
  coalesce(least(ad.price_cents, nullif(ad.min_offer_cents, 0)), ${sql.lit(NO_PRICE)})`;
