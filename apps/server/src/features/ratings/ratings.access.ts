import { completeSale } from '../../../test/deals.ts';

const onMemberPage = (suffix) => ({
  visitor: 200,
  stranger: 200,
  owner: 200,
  request: ({ owner }) => ({ path: `/members/${owner.id}${suffix}` }),
});

export const access = {
  'GET /members/:id': onMemberPage(''),
  'GET /members/:id/ratings': onMemberPage('/ratings'),
  'POST /deals/:id/ratings': {
    visitor: 401,
    stranger: 404,
    owner: 201,
    request: async ({ owner, member }) => ({
      path: `/deals/${(await completeSale(owner, await member())).dealId}/ratings`,
      body: { stars: 5 },
    }),
  },
};
