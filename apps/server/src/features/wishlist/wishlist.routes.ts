import {
  addWish,
  editWish,
  exportWishlist,
  getWish,
  listWishes,
  listWishMatches,
  removeWish,
} from '@swapshelf/contracts/wishlist';
import type { Platform } from '../../platform/platform.ts';
import type { WishlistService } from './wishlist.service.ts';

export function wishlistRoutes({ api }: Platform, wishlist: WishlistService) {
  api.route(listWishes, ({ viewer, query }) => wishlist.list(viewer.id, query));
  api.route(addWish, ({ viewer, body }) => wishlist.add(viewer.id, body));
  api.route(getWish, ({ viewer, params }) => wishlist.get(viewer.id, params.id));
  api.route(editWish, ({ viewer, params, body }) => wishlist.edit(viewer.id, params.id, body));
  api.route(removeWish, ({ viewer, params }) => wishlist.remove(viewer.id, params.id));
  api.route(listWishMatches, ({ viewer, params, query }) =>
    wishlist.matches(viewer.id, params.id, query.cursor),
  );
  api.route(exportWishlist, ({ viewer, reply }) => {
    reply.header('content-disposition', 'attachment; filename="swapshelf-wishlist.csv"');
    return wishlist.asCsv(viewer.id);
  });
}
