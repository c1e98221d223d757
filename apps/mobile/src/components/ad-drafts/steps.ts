import type { AdChanges } from '@swapshelf/contracts/ad-input';
import type { FieldError } from '@swapshelf/contracts/errors';

export const steps = [
  'game',
  'condition',
  'price',
  'exchange',
  'handover',
  'details',
  'preview',
] as const;
export type Step = (typeof steps)[number];

const fieldsOfStep: Record<Step, (keyof AdChanges)[]> = {
  game: ['gameId', 'platformId', 'edition', 'region'],
  condition: ['condition', 'boxIncluded', 'manualIncluded'],
  price: ['priceMode', 'priceCents', 'minOfferCents'],
  exchange: [
    'exchangeMode',
    'exchangeGameId',
    'exchangePlatformId',
    'topUpAmountCents',
    'topUpPayer',
  ],
  handover: ['inPerson', 'codEnabled', 'deliveryCostCents', 'country', 'postcode', 'town'],
  details: ['description', 'photos'],
  preview: [],
};

export const stepOf = ({ field }: Pick<FieldError, 'field'>): Step =>
  steps.find((step) => fieldsOfStep[step].some((name) => name === field)) ?? 'preview';

/** The earliest step that still needs something, or the preview when none does. */
export const firstOpenStep = (errors: FieldError[]): Step =>
  steps.find((step) => errors.some((error) => stepOf(error) === step)) ?? 'preview';
