import type { Deal, DealParty } from '@swapshelf/contracts/deals';
import type { Db } from '../../platform/db/database.ts';
import { loadCopies } from './copies.ts';
import { type DealRecord, findThreadOfDeal, starsGivenBy } from './deals.queries.ts';
import type { DealPartyRow } from './deals.tables.ts';
import { loadContacts } from './parties.ts';

/** Those whom a member gives to or gets from. In a ring of four, that leaves one party out. */
export const partnersOf = ({ legs }: DealRecord, memberId: string) => [
  ...new Set([
    ...legs.filter((leg) => leg.giver_id === memberId).map((leg) => leg.receiver_id),
    ...legs.filter((leg) => leg.receiver_id === memberId).map((leg) => leg.giver_id),
  ]),
];

export async function viewDeal(db: Db, deal: DealRecord, reader: DealPartyRow): Promise<Deal> {
  const contactOf = await loadContacts(
    db,
    deal.parties.map((party) => party.member_id),
  );
  const describe = await loadCopies(db, deal.legs);
  const given = await starsGivenBy(db, deal.id, reader.member_id);
  const partners = partnersOf(deal, reader.member_id);

  const viewParty = ({ member_id, confirmation }: DealPartyRow): DealParty => {
    const { party, address, isActive } = contactOf(member_id);
    const isPartner = partners.includes(member_id);
    const myStars = given.find((rating) => rating.rated_id === member_id)?.stars ?? null;
    const mayKnow = isPartner || member_id === reader.member_id;
    return {
      ...party,
      confirmation,
      contactEmail: mayKnow && deal.status !== 'cancelled' ? address : null,
      canBeRated: isPartner && isActive && deal.status === 'completed' && myStars === null,
      myStars,
    };
  };

  return {
    id: deal.id,
    kind: deal.kind,
    status: deal.status,
    reason: deal.reason,
    threadId: (await findThreadOfDeal(db, deal.id))?.thread_id ?? null,
    me: viewParty(reader),
    others: deal.parties.filter((party) => party.member_id !== reader.member_id).map(viewParty),
    legs: deal.legs.map((leg) => ({
      copy: describe(leg),
      giverId: leg.giver_id,
      receiverId: leg.receiver_id,
      paymentCents: (leg.price_cents ?? 0) + leg.top_up_cents,
      handover: leg.handover,
      deliveryCostCents: leg.delivery_cost_cents,
    })),
    createdAt: deal.created_at.toISOString(),
    endedAt: deal.ended_at?.toISOString() ?? null,
  };
}
