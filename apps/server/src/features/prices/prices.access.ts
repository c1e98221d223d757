import { findGame } from '../../../test/games.ts';

export const access = {
  'GET /games/:id/prices': {
    visitor: 200,
    stranger: 200,
    owner: 200,
    request: async ({ site }) => ({
      path: `/games/${(await findGame(site, 'Bloodborne')).id}/prices`,
    }),
  },
};
