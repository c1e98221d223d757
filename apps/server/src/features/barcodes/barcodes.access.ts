import { findGame } from '../../../test/games.ts';

const BARCODE = '4006381333931';
const moderators = { moderator: true, visitor: 401, stranger: 403 };

const naming =
  (path) =>
  async ({ site }) => ({
    path,
    body: { gameId: (await findGame(site, 'Bloodborne')).id, platformId: 'ps4' },
  });

export const access = {
  'GET /barcodes/:barcode': {
    visitor: 200,
    stranger: 200,
    owner: 200,
    request: () => ({ path: `/barcodes/${BARCODE}` }),
  },
  'PUT /barcodes/:barcode': {
    visitor: 401,
    stranger: 200,
    owner: 200,
    request: naming(`/barcodes/${BARCODE}`),
  },
  'GET /moderation/barcodes': { ...moderators, owner: 200 },
  'PUT /moderation/barcodes/:barcode': {
    ...moderators,
    owner: 204,
    request: naming(`/moderation/barcodes/${BARCODE}`),
  },
  'DELETE /moderation/barcodes/:barcode': {
    ...moderators,
    owner: 204,
    request: () => ({ path: `/moderation/barcodes/${BARCODE}` }),
  },
};
