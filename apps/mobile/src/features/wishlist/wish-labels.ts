import { formatCents } from '@swapshelf/contracts/money';
import { platforms } from '@swapshelf/contracts/platforms';
import { MAX_COUNTED_MATCHES, type Wish } from '@swapshelf/contracts/wishlist';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';

export function useWishLabels(wish: Wish) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { platformId, maxPriceCents, maxKm, matchCount: count, lowestPriceCents } = wish;
  const terms = [
    platformId ? platforms[platformId].shortName : t('wishlist.terms.anyPlatform'),
    maxPriceCents !== null &&
      t('wishlist.terms.upTo', { amount: formatCents(maxPriceCents, locale) }),
    maxKm !== null && t('wishlist.terms.within', { km: maxKm }),
  ];
  return {
    terms: terms.filter(Boolean).join(' · '),
    matches:
      count >= MAX_COUNTED_MATCHES
        ? t('wishlist.matches.many', { limit: MAX_COUNTED_MATCHES })
        : t('wishlist.matches.count', { count }),
    lowestPrice:
      lowestPriceCents === null
        ? undefined
        : t('wishlist.matches.from', { amount: formatCents(lowestPriceCents, locale) }),
  };
}
