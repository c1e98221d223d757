import type { Ad } from '@swapshelf/contracts/ads';

/** As much of an ad as a draft has too. */
export type PresentedAd = Pick<
  Ad,
  | 'game'
  | 'platformId'
  | 'edition'
  | 'condition'
  | 'region'
  | 'boxIncluded'
  | 'manualIncluded'
  | 'priceMode'
  | 'priceCents'
  | 'minOfferCents'
  | 'exchangeMode'
  | 'exchangePlatformId'
  | 'topUpAmountCents'
  | 'topUpPayer'
  | 'inPerson'
  | 'codEnabled'
  | 'deliveryCostCents'
  | 'town'
  | 'description'
> & { photos: { url: string }[]; exchangeGame: { title: string } | null; reserved?: boolean };
