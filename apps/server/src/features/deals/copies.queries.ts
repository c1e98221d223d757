import type { Copy } from '@swapshelf/contracts/deals';
import type { Db } from '../../platform/db/database.ts';
import type { AdRecord } from '../ads/ads.tables.ts';
import { photoUrls } from '../photos/photo-urls.ts';
import type { CopyColumns } from './deals.tables.ts';

export const copyOf = (ad: AdRecord): CopyColumns => ({
  ad_id: ad.id,
  game_id: ad.gameId,
  platform_id: ad.platformId,
  condition: ad.condition,
});

/** Reads the titles and pictures of several copies, and returns the way to describe each. */
export async function loadCopies(db: Db, copies: CopyColumns[]) {
  const games = await db
    .selectFrom('games')
    .select(['id', 'title', 'cover_url'])
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(copies.map((copy) => copy.game_id)))))
    .execute();
  const adIds = copies.flatMap((copy) => copy.ad_id ?? []);
  const photos = await db
    .selectFrom('ads')
    .leftJoin('ad_photos', 'ad_photos.ad_id', 'ads.id')
    .select(['ads.id', 'ad_photos.photo_id'])
    .where((eb) => eb('ads.id', '=', eb.fn.any(eb.val(adIds))))
    .where('ads.status', 'in', ['active', 'paused', 'sold'])
    .orderBy('ad_photos.position')
    .execute();

  return (copy: CopyColumns): Copy => {
    const game = games.find(({ id }) => id === copy.game_id);
    const ofAd = photos.filter(({ id }) => id === copy.ad_id);
    return {
      adId: ofAd.length > 0 ? copy.ad_id : null,
      gameId: copy.game_id,
      title: game?.title ?? '',
      coverUrl: game?.cover_url ?? null,
      thumbnailUrls: ofAd.flatMap(({ photo_id }) =>
        photo_id ? photoUrls(photo_id).thumbnailUrl : [],
      ),
      platformId: copy.platform_id,
      condition: copy.condition,
    };
  };
}
