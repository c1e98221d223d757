import { needsMyAnswer, type SwapProposal } from '@swapshelf/contracts/swaps';
import type { Tone } from '../../ui/theme';

const TONES = {
  proposed: 'accent',
  yourTurn: 'warning',
  agreed: 'success',
  completed: 'success',
  dissolved: 'neutral',
} satisfies Record<string, Tone>;

export function standingOf(proposal: SwapProposal) {
  const standing = needsMyAnswer(proposal) ? 'yourTurn' : proposal.status;
  return { text: `swaps.status.${standing}`, tone: TONES[standing] } as const;
}
