import { ok } from '../../../test/client.ts';
import { findGame } from '../../../test/games.ts';

const wishBody = async (site) => ({ gameId: (await findGame(site, 'Mario Kart 8 Deluxe')).id });

const ownersWish =
  (rest = '', body?) =>
  async ({ site, owner }) => {
    const { id } = await ok(owner.post('/wishlist', await wishBody(site)));
    return { path: `/wishlist/${id}${rest}`, body };
  };

const ownList = { visitor: 401, stranger: 200, owner: 200 };
const ownerOnly = { visitor: 401, stranger: 404, owner: 200 };

export const access = {
  'GET /wishlist': ownList,
  'GET /wishlist/alerts': ownList,
  'GET /wishlist/export': ownList,
  'POST /wishlist': {
    visitor: 401,
    stranger: 201,
    owner: 201,
    request: async ({ site }) => ({ body: await wishBody(site) }),
  },
  'GET /wishlist/:id': { ...ownerOnly, request: ownersWish() },
  'GET /wishlist/:id/matches': { ...ownerOnly, request: ownersWish('/matches') },
  'PATCH /wishlist/:id': { ...ownerOnly, request: ownersWish('', { alertsOn: false }) },
  'DELETE /wishlist/:id': { ...ownerOnly, owner: 204, request: ownersWish() },
};
