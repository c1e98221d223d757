import type { SwapLeg } from '@swapshelf/contracts/swaps';
import type { LegDetails } from './market.queries.ts';
import { legsOf } from './ring-rules.ts';
import type { Listing } from './want-graph.ts';

/** The legs of a ring as its members see them, or nothing if one of its ads has gone. */
export function describeRing(ring: Listing[], details: LegDetails): SwapLeg[] | undefined {
  const legs = legsOf(ring).flatMap(({ ad, ...leg }) => {
    const row = details.get(ad.id);
    if (!row) return [];
    return {
      ...leg,
      adId: ad.id,
      game: { id: row.game_id, title: row.title, coverUrl: row.cover_url },
      platformId: row.platform_id,
      condition: row.condition,
      valueCents: ad.valueCents,
      giver: { id: ad.sellerId, displayName: row.display_name, town: row.town },
      deliveryCostCents: leg.handover === 'cod' ? (row.delivery_cost_cents ?? 0) : 0,
    };
  });
  return legs.length === ring.length ? legs : undefined;
}
