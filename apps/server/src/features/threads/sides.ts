import type { TradeRole } from '@swapshelf/contracts/offers';

/** A thread or an offer. */
interface TwoSided {
  buyer_id: string;
  seller_id: string;
}

export const sidesOf = (between: TwoSided) => [between.buyer_id, between.seller_id];

export const roleOf = (between: TwoSided, memberId: string): TradeRole =>
  between.buyer_id === memberId ? 'buyer' : 'seller';

export const otherSide = (between: TwoSided, memberId: string) =>
  between.buyer_id === memberId ? between.seller_id : between.buyer_id;
