import type { AdCard } from '@swapshelf/contracts/ads';
import { platforms } from '@swapshelf/contracts/platforms';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format';

export type PriceTerms = Pick<AdCard, 'priceMode' | 'priceCents' | 'minOfferCents'>;

/** Joins short facts into one line, leaving out those that are missing. */
export const dotted = (...facts: (string | null | undefined | false)[]) =>
  facts.filter(Boolean).join(' · ');

/** The phrases in which every list and page describes an ad. */
export function useAdLabels() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return {
    price({ priceMode, priceCents, minOfferCents }: PriceTerms) {
      if (priceMode === 'swap_only') return t('ads.price.swapOnly');
      if (priceCents !== null) return money(priceCents);
      return minOfferCents
        ? t('ads.price.offersFrom', { amount: money(minOfferCents) })
        : t('ads.price.offers');
    },
    copy: ({ platformId, condition }: Pick<AdCard, 'platformId' | 'condition'>) =>
      dotted(platforms[platformId].shortName, t(`ads.condition.${condition}`)),
    place: ({ town, distanceKm: km }: Pick<AdCard, 'town' | 'distanceKm'>) =>
      dotted(
        town,
        km !== null && t(km === 0 ? 'browse.card.nearby' : 'browse.card.distance', { km }),
      ),
    delivery({
      codEnabled,
      deliveryCostCents: cost,
    }: Pick<AdCard, 'codEnabled' | 'deliveryCostCents'>) {
      if (!codEnabled) return undefined;
      return cost
        ? t('browse.card.delivery', { amount: money(cost) })
        : t('browse.card.freeDelivery');
    },
  };
}
