import { offerAnswers } from '@swapshelf/contracts/offers';
import { errorMessage } from '../i18n/errors';
import { i18n } from '../i18n/i18n';
import { toast, useToast } from '../ui/toast';
import { hasStatus, isTemporary } from './api-error';
import { call } from './client';
import { refetchAfterTrade } from './refetch';
import { heldDeclines as held } from './unsent';

/** Those that can still be undone, or are on their way. */
const busy = new Set<string>();

export const useIsDeclining = (offerId: string) => held.useItems((ids) => ids.includes(offerId));

const forget = (offerId: string) => held.change((ids) => ids.filter((id) => id !== offerId));

export async function sendHeldDeclines() {
  for (const id of await held.read()) {
    if (busy.has(id)) continue;
    busy.add(id);
    try {
      await call(offerAnswers.decline, { params: { id } });
    } catch (error) {
      if (isTemporary(error) || hasStatus(error, 401)) continue;
      toast(errorMessage(error), { tone: 'danger' });
    } finally {
      busy.delete(id);
    }
    await refetchAfterTrade();
    await forget(id);
  }
}

/** A decline is mailed and is final, so it is held back for as long as its toast offers undo. */
export async function declineWithUndo(offerId: string) {
  busy.add(offerId);
  await held.change((ids) => [...ids, offerId]);
  toast(i18n.t('offers.actions.done.decline'), { undo: () => void forget(offerId) });
  const stop = useToast.subscribe(() => {
    stop();
    // Pressing undo closes the toast first, so give it its turn.
    setTimeout(() => {
      busy.delete(offerId);
      void sendHeldDeclines();
    });
  });
}
