import { common } from './en/common.ts';
import { ui } from './en/ui.ts';
import { browse } from './en/browse.ts';
import { adDetail } from './en/ad-detail.ts';
import { accounts } from './en/accounts.ts';
import { moderation } from './en/moderation.ts';
import { catalogue } from './en/catalogue.ts';
import { places } from './en/places.ts';
import { curation } from './en/curation.ts';
import { ads } from './en/ads.ts';
import { wizard } from './en/wizard.ts';
import { photos } from './en/photos.ts';
import { offers } from './en/offers.ts';
import { messages } from './en/messages.ts';
import { members } from './en/members.ts';
import { wishlist } from './en/wishlist.ts';
import { notifications } from './en/notifications.ts';
import { search } from './en/search.ts';
import { shelf } from './en/shelf.ts';
import { swaps } from './en/swaps.ts';
import { prices } from './en/prices.ts';

/** Screens and errors. Mail is kept apart so that the app does not download it. */
export const en = {
  common,
  ui,
  browse,
  adDetail,
  accounts,
  moderation,
  catalogue,
  places,
  curation,
  ads,
  wizard,
  photos,
  offers,
  messages,
  members,
  wishlist,
  notifications,
  search,
  shelf,
  swaps,
  prices,
};
