import type { Locale } from '@swapshelf/contracts/fields';
import { sql, type Insertable } from 'kysely';
import { anyOf, type Db, type Tables } from '../../platform/db/database.ts';
import { adMatchesWish } from '../wishlist/wish-match.ts';

export interface Wisher {
  id: string;
  email: string;
  locale: Locale;
  time_zone: string;
  email_alerts: boolean;
  lat: number | null;
  lng: number | null;
  wish_ids: string[];
}

/** The next members, in id order, with a wish that wants to hear of this ad. */
export async function wishersOf(
  db: Db,
  ad: { id: string; gameId: string },
  afterMemberId: string,
  limit: number,
) {
  const { rows } = await sql<Wisher>`
    select id, email, locale, time_zone, email_alerts, lat, lng, wish_ids
    from (
      select wish.member_id as id, array_agg(wish.id::text) as wish_ids
      from wishlist_items wish
      join members member on member.id = wish.member_id
      join ads ad on ad.id = ${ad.id}
      where wish.game_id = ${ad.gameId} and wish.member_id > ${afterMemberId}
        and wish.alerts_on and member.status = 'active' and ${adMatchesWish}
      group by wish.member_id order by wish.member_id limit ${limit}
    ) found
    join members using (id)
    order by id
  `.execute(db);
  return rows;
}

const returned = ['id', 'member_id', 'mail_id'] as const;

/** Returns those that are new. It locks no earlier alert, which a sender may be holding. */
export const insertAlerts = (trx: Db, alerts: Insertable<Tables['alerts']>[]) =>
  trx
    .insertInto('alerts')
    .values(alerts)
    .onConflict((conflict) => conflict.columns(['member_id', 'ad_id']).doNothing())
    .returning(returned)
    .execute();

/** A skipped alert sent nothing, so these members' first e-mail about the ad is still to come. */
export const reviveAlerts = (trx: Db, adId: string, memberIds: string[]) =>
  trx
    .updateTable('alerts')
    .set({ status: 'pending', mail_id: sql`gen_random_uuid()`, in_digest: false })
    .where('ad_id', '=', adId)
    .where('member_id', '=', anyOf(memberIds))
    .where('status', '=', 'skipped')
    .where('maybe_sent', '=', false)
    .returning(returned)
    .execute();

/** A wish that was removed a moment ago is passed over. */
export async function logWishes(trx: Db, entries: { id: string; alert: string; wish: string }[]) {
  await sql`
    insert into alert_log (id, alert_id, wishlist_item_id)
    select entry.id, entry.alert, entry.wish
    from jsonb_to_recordset(${JSON.stringify(entries)}::text::jsonb)
      entry(id uuid, alert uuid, wish uuid)
    join wishlist_items on wishlist_items.id = entry.wish
    for key share of wishlist_items skip locked
    on conflict do nothing
  `.execute(trx);
}
