import { agreeSale } from '../../../test/deals.ts';

const onOpenDeal = (suffix) => ({
  visitor: 401,
  stranger: 404,
  owner: 200,
  request: async ({ owner, member }) => ({
    path: `/deals/${(await agreeSale(owner, await member())).dealId}${suffix}`,
  }),
});

export const access = {
  'GET /deals/:id': onOpenDeal(''),
  'POST /deals/:id/complete': onOpenDeal('/complete'),
  'POST /deals/:id/cancel': onOpenDeal('/cancel'),
  'GET /ads/:id/deal': {
    visitor: 401,
    // With `deal: null`.
    stranger: 200,
    owner: 200,
    request: async ({ owner, member }) => ({
      path: `/ads/${(await agreeSale(owner, await member())).ad.id}/deal`,
    }),
  },
};
