import { platforms } from '@swapshelf/contracts/platforms';
import { MAX_COUNTED_MATCHES, type Wish } from '@swapshelf/contracts/wishlist';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../components/ad-labels';
import { useFormat } from '../../i18n/format';

export function useWishLabels(wish: Wish) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { platformId, maxPriceCents, maxKm, matchCount: count, lowestPriceCents } = wish;
  const terms = [
    platformId ? platforms[platformId].shortName : t('wishlist.terms.anyPlatform'),
    maxPriceCents !== null && t('wishlist.terms.upTo', { amount: money(maxPriceCents) }),
    maxKm !== null && t('wishlist.terms.within', { km: maxKm }),
  ];
  return {
    terms: dotted(...terms),
    matches:
      count >= MAX_COUNTED_MATCHES
        ? t('wishlist.matches.many', { limit: MAX_COUNTED_MATCHES })
        : t('wishlist.matches.count', { count }),
    lowestPrice:
      lowestPriceCents === null
        ? undefined
        : t('wishlist.matches.from', { amount: money(lowestPriceCents) }),
  };
}
