import { findGame } from '../../../test/games.ts';

const everyone = { visitor: 200, stranger: 200, owner: 200 };

export const access = {
  'GET /games': everyone,
  'GET /games/:id': {
    ...everyone,
    request: async ({ site }) => ({ path: `/games/${(await findGame(site, 'Tetris')).id}` }),
  },
};
