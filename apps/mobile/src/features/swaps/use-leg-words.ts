import type { SwapLeg } from '@swapshelf/contracts/swaps';
import { useTranslation } from 'react-i18next';

/** The words for a swap whose first leg is the reader's. */
export function useLegWords(legs: SwapLeg[]) {
  const { t } = useTranslation();
  const nameOf = (leg: SwapLeg | undefined) => leg?.giver.displayName ?? t('accounts.deletedUser');
  const sentences = legs.map((leg, position) => {
    const role = position === 0 ? 'given' : position === legs.length - 1 ? 'received' : 'other';
    const to = nameOf(legs[position + 1]);
    return t(`swaps.legs.${role}`, { title: leg.game.title, from: nameOf(leg), to });
  });
  return {
    nameOf,
    sentences,
    kind: legs.length === 2 ? t('swaps.direct') : t('swaps.ringOf', { members: legs.length }),
  };
}
