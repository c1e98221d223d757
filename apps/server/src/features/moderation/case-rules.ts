import { adAllows } from '@swapshelf/contracts/ad-lifecycle';
import type { CaseStatus, ModerationAction } from '@swapshelf/contracts/moderation';
import type { Standing } from './cases.queries.ts';

/** What a moderator can do with a case. The server enforces it and the app draws its buttons. */
export function possibleActions(status: CaseStatus, { subject, ad, messageHidden }: Standing) {
  const isPossible: Record<ModerationAction, boolean> = {
    hide: (ad !== null && adAllows('hide', ad)) || messageHidden === false,
    dismiss: status === 'open',
    restore: status === 'actioned' && (ad === 'hidden' || messageHidden === true),
    suspend: subject === 'active',
    reinstate: status === 'actioned' && subject === 'suspended',
  };
  return (Object.keys(isPossible) as ModerationAction[]).filter((action) => isPossible[action]);
}
