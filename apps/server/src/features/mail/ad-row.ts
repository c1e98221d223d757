import type { AdCard } from '@swapshelf/contracts/ads';
import { formatCents } from '@swapshelf/contracts/money';
import { platforms } from '@swapshelf/contracts/platforms';
import type { AdRow, Reader } from './letter.ts';

function priceOf({ priceMode, priceCents, minOfferCents }: AdCard, { t, locale }: Reader) {
  if (priceMode === 'swap_only') return t('ads.price.swapOnly');
  if (priceMode === 'offers' && minOfferCents) {
    return t('ads.price.offersFrom', { amount: formatCents(minOfferCents, locale) });
  }
  return priceCents === null ? t('ads.price.offers') : formatCents(priceCents, locale);
}

export const adRow = (card: AdCard, reader: Reader): AdRow => ({
  title: card.title,
  path: `/ads/${card.id}`,
  coverUrl: card.coverUrl ?? card.thumbnailUrl,
  price: priceOf(card, reader),
  details: [
    platforms[card.platformId].shortName,
    reader.t(`ads.condition.${card.condition}`),
    card.distanceKm === null
      ? card.town
      : reader.t(card.distanceKm === 0 ? 'mail.layout.townNearby' : 'mail.layout.townAndDistance', {
          town: card.town,
          km: card.distanceKm,
        }),
  ],
});
