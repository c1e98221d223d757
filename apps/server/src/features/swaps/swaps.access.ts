import { publishAd } from '../../../test/ads.ts';
import { propose, ringOf } from '../../../test/swaps.ts';

const anyMember = { visitor: 401, stranger: 200, owner: 200 };
const itsMembers = { visitor: 401, stranger: 404, owner: 200 };

const proposalFor =
  (action = '') =>
  async ({ site, owner }) => {
    const { members, adIds } = await ringOf(site, [{}, { member: owner }]);
    return { path: `/swaps/proposals/${(await propose(members[0], adIds)).id}${action}` };
  };

export const access = {
  'GET /swaps': anyMember,
  'PUT /swaps/settings': { ...anyMember, request: () => ({ body: { maxKm: 25 } }) },
  'POST /swaps/demo': { visitor: 401, stranger: 404, owner: 404 },
  'GET /swaps/proposals': anyMember,
  'POST /swaps/proposals': {
    visitor: 401,
    stranger: 409,
    owner: 201,
    request: async ({ site, owner }) => ({
      body: { adIds: (await ringOf(site, [{ member: owner }, {}])).adIds },
    }),
  },
  'GET /swaps/proposals/:id': { ...itsMembers, request: proposalFor() },
  'POST /swaps/proposals/:id/accept': { ...itsMembers, request: proposalFor('/accept') },
  'POST /swaps/proposals/:id/decline': { ...itsMembers, request: proposalFor('/decline') },
  'GET /ads/:id/wants': {
    ...anyMember,
    visitor: 200,
    request: async ({ owner }) => ({ path: `/ads/${(await publishAd(owner)).id}/wants` }),
  },
};
