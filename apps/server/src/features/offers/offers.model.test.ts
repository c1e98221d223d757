import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok } from '../../../test/client.ts';
import { publishOpenAd } from '../../../test/deals.ts';
import { MarketModel } from '../../../test/market-model.ts';
import { signIn, signUp } from '../../../test/members.ts';
import { useSite } from '../../../test/site.ts';
import { HOUR } from '../../adapters/clock.ts';

const SEED = Number(process.env.MODEL_SEED ?? 3);
const STEPS = Number(process.env.MODEL_STEPS ?? 300);

const site = useSite();

const onOffer = (action) => (member, offer) => member.post(`/offers/${offer.id}/${action}`);
const offerRequests = {
  accept: onOffer('accept'),
  decline: onOffer('decline'),
  withdraw: onOffer('withdraw'),
  cancel: onOffer('cancel'),
  counter: (member, { id, linked }) =>
    member.post(
      `/offers/${id}/counter`,
      linked ? { topUpAmountCents: 300, topUpPayer: 'seller' } : { amountCents: 1800 },
    ),
  sellTo: (member, offer) => member.post(`/ads/${offer.ad.id}/sold`, { offerId: offer.id }),
  rate: (member, offer) => member.post(`/deals/${offer.dealId ?? offer.id}/ratings`, { stars: 4 }),
};
const adRequests = {
  offer: (member, ad, linked) =>
    member.post(
      `/ads/${ad.id}/offers`,
      linked ? { type: 'exchange', offeredAdId: linked.id } : { type: 'price', amountCents: 1500 },
    ),
  pause: (member, ad) => member.post(`/ads/${ad.id}/pause`),
  resume: (member, ad) => member.post(`/ads/${ad.id}/resume`),
  sellElsewhere: (member, ad) => member.post(`/ads/${ad.id}/sold`, {}),
  delete: (member, ad) => member.delete(`/ads/${ad.id}`),
  changeCondition: (member, ad) =>
    member.patch(`/ads/${ad.id}`, { condition: ad.isWorn ? 'good' : 'worn' }),
};

const weights = {
  offer: 12,
  accept: 7,
  counter: 3,
  decline: 1,
  withdraw: 1,
  cancel: 2,
  sellTo: 3,
  rate: 3,
  pause: 1,
  resume: 2,
  sellElsewhere: 1,
  delete: 1,
  changeCondition: 1,
  wait: 2,
};
const step = fc.record({
  action: fc.constantFrom(
    ...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  dice: fc.array(fc.nat(9999), { minLength: 5, maxLength: 5 }),
});

const pick = (things, die) => things[die % things.length];
/** Mostly what a member would really act on, and now and then anything at all. */
const mostly = (things, isLikely, die) => {
  const likely = things.filter(isLikely);
  return pick(likely.length > 0 && die % 5 > 0 ? likely : things, Math.floor(die / 5));
};

test('random actions by four members keep every rule while the clock moves', async () => {
  const members = await Promise.all(Array.from({ length: 4 }, () => signUp(site)));
  const model = new MarketModel();
  const succeeded = new Set();

  async function restock() {
    for (const member of members) {
      if (model.ads.some((ad) => ad.seller === member && ad.status === 'active')) continue;
      model.publish(member);
      model.ads.at(-1).id = (await publishOpenAd(member)).id;
    }
  }

  async function wait([hours, runsJob]) {
    const ms = (hours % 240) * HOUR;
    model.now += ms;
    await site.advance(ms);
    if (runsJob % 2) await site.runScheduled('offers.expire');
    // Nobody stays signed in for months, so the members sign in again now and then.
    if (model.now - (model.signedInAt ?? 0) < 15 * 24 * HOUR) return;
    model.signedInAt = model.now;
    for (const member of members) Object.assign(member, await signIn(site, member.email));
  }

  function chooseForOffer(action, [first, second]) {
    const deal = { cancel: 'open', sellTo: 'open', rate: 'completed' }[action];
    const offer = mostly(
      model.offers,
      (each) => (deal ? each.deal === deal : model.statusOf(each) === 'pending'),
      first,
    );
    const isEntitled = (member) =>
      model.isParty(member, offer) &&
      (deal || (member === offer.author) === (action === 'withdraw'));
    return offer && [mostly(members, isEntitled, second), offer];
  }

  function chooseForAd(action, [first, second, third, fourth]) {
    const ad = mostly(
      model.ads,
      ({ status }) => status === (action === 'resume' ? 'paused' : 'active'),
      first,
    );
    const member = mostly(members, (each) => (each === ad.seller) !== (action === 'offer'), second);
    const own = mostly(
      model.ads,
      (each) => each.seller === member && each.status === 'active',
      third,
    );
    return [member, ad, action === 'offer' && fourth % 2 ? own : undefined];
  }

  async function act(action, dice) {
    const chosen = (action in offerRequests ? chooseForOffer : chooseForAd)(action, dice);
    if (!chosen) return;
    const { status, body } = await { ...offerRequests, ...adRequests }[action](...chosen);
    const isAllowed = model[action](...chosen);
    expect(status, JSON.stringify(body)).toBeOneOf(
      isAllowed ? [200, 201, 204] : [403, 404, 409, 422],
    );
    if (!isAllowed) return;
    succeeded.add(action);
    if (status === 201 && action !== 'rate') model.offers.at(-1).id = body.id;
    if (action === 'accept') chosen[1].dealId = body.dealId;
  }

  async function compare(member, { everyPage }) {
    const seen = [];
    for (let query = ''; query !== null;) {
      const { items, nextCursor } = await ok(member.get(`/offers${query}`));
      seen.push(...items);
      query = everyPage && nextCursor ? `?cursor=${nextCursor}` : null;
    }
    const expected = model.offers.filter((offer) => model.isParty(member, offer)).reverse();
    expect(
      seen.map(({ id, status, dealStatus, contactEmail }) => ({
        id,
        status,
        dealStatus,
        contactEmail,
      })),
    ).toEqual(
      expected.slice(0, everyPage ? undefined : 20).map((offer) => ({
        id: offer.id,
        status: model.statusOf(offer),
        dealStatus: offer.deal,
        contactEmail:
          offer.status === 'accepted'
            ? (member === offer.buyer ? offer.ad.seller : offer.buyer).email
            : null,
      })),
    );
    const ads = await site.db
      .selectFrom('ads')
      .select(['id', 'status', 'reserved'])
      .orderBy('id')
      .execute();
    expect(ads).toEqual(
      model.ads.map((ad) => ({ id: ad.id, status: ad.status, reserved: !!model.dealOn(ad) })),
    );
  }

  const steps = await fc.sample(fc.noBias(step), { seed: SEED, numRuns: STEPS });
  for (const [index, { action, dice }] of steps.entries()) {
    try {
      await restock();
      await (action === 'wait' ? wait(dice) : act(action, dice));
      await compare(pick(members, dice[4]), { everyPage: false });
    } catch (error) {
      error.message = `Step ${index} (${action}) of seed ${SEED}: ${error.message}`;
      throw error;
    }
  }
  for (const member of members) await compare(member, { everyPage: true });

  // A run that reached none of the interesting states would prove nothing.
  expect([...succeeded, 'wait'].sort()).toEqual(Object.keys(weights).sort());
  expect(new Set(model.offers.map(model.statusOf)).size).toBeGreaterThanOrEqual(6);
  expect(model.offers.map(model.statusOf)).toContain('expired');
});
