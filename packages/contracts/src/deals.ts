import * as z from 'zod';
import { condition } from './ad-input.ts';
import { endpoint } from './endpoint.ts';
import { id, idParams, timestamp } from './fields.ts';
import { dealStatuses, endReasons } from './offer-lifecycle.ts';
import { platformId } from './platforms.ts';

export const handover = z.enum(['in_person', 'cod']);
export type Handover = z.infer<typeof handover>;

/** A member as another one sees them. A deleted account has no name. */
export const partySchema = z.object({ id, displayName: z.string().nullable() });
export type Party = z.infer<typeof partySchema>;

/** One copy of a game, as it was when it was asked about, offered or agreed on. */
export const copySchema = z.object({
  /** Null without an ad, or once that ad has gone. */
  adId: id.nullable(),
  gameId: z.string(),
  title: z.string(),
  coverUrl: z.string().nullable(),
  /** The photos of its ad. */
  thumbnailUrls: z.array(z.string()),
  platformId,
  condition,
});
export type Copy = z.infer<typeof copySchema>;

const legSchema = z.object({
  copy: copySchema,
  giverId: id,
  receiverId: id,
  /** What the receiver pays the giver: the price of a sale, or the top-up of a swap. */
  paymentCents: z.int(),
  handover,
  deliveryCostCents: z.int(),
});
export type DealLeg = z.infer<typeof legSchema>;

const dealPartySchema = partySchema.extend({
  /** Only of those whom the reader gives to or gets from, and not after a call-off. */
  contactEmail: z.string().nullable(),
  /** The deal completes when no party's confirmation is awaited. */
  confirmation: z.enum(['not_needed', 'awaited', 'given']),
  canBeRated: z.boolean(),
  /** The stars that the reader gave this party. */
  myStars: z.int().nullable(),
});
export type DealParty = z.infer<typeof dealPartySchema>;

const dealKinds = ['sale', 'swap', 'ring'] as const;
export type DealKind = (typeof dealKinds)[number];

export const dealSchema = z.object({
  id,
  kind: z.enum(dealKinds),
  status: z.enum(dealStatuses),
  reason: z.enum(endReasons).nullable(),
  /** Where the offer was made. A ring has none. */
  threadId: id.nullable(),
  me: dealPartySchema,
  others: z.array(dealPartySchema),
  legs: z.array(legSchema),
  createdAt: timestamp,
  endedAt: timestamp.nullable(),
});
export type Deal = z.infer<typeof dealSchema>;

export const getDeal = endpoint({
  method: 'GET',
  path: '/deals/:id',
  access: 'member',
  summary: 'A deal, for one of its parties',
  params: idParams,
  response: dealSchema,
});

export const getAdDeal = endpoint({
  method: 'GET',
  path: '/ads/:id/deal',
  access: 'member',
  summary: 'The open deal in which the caller gives this ad away, if there is one',
  params: idParams,
  response: z.object({ deal: dealSchema.nullable() }),
});

export const completeDeal = endpoint({
  method: 'POST',
  path: '/deals/:id/complete',
  access: 'member',
  summary: 'Confirm the handover. The last confirmation that is awaited marks the ads sold',
  params: idParams,
  response: dealSchema,
});

export const cancelDeal = endpoint({
  method: 'POST',
  path: '/deals/:id/cancel',
  access: 'member',
  summary: 'Call an open deal off and release its ads',
  params: idParams,
  response: dealSchema,
});
