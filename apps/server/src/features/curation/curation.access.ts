import { randomUUID } from 'node:crypto';
import { ok } from '../../../test/client.ts';
import { addGame, findGame } from '../../../test/games.ts';
import { plainJpeg } from '../../../test/photos.ts';

const moderators = (owner, request?) => ({
  visitor: 401,
  stranger: 403,
  owner,
  moderator: true,
  request,
});
const newTitle = () => `Missing ${randomUUID()}`;
const file = Buffer.from('title,platforms\nCanal Racer,ps2\n');

const requested = async (member) =>
  (await ok(member.post('/game-requests', { title: newTitle() }))).id;

export const access = {
  'POST /game-requests': {
    visitor: 401,
    stranger: 201,
    owner: 201,
    request: () => ({ body: { title: newTitle() } }),
  },
  'GET /game-requests': { visitor: 401, stranger: 200, owner: 200 },
  'GET /moderation/game-requests': moderators(200),
  'POST /moderation/game-requests/:id/fulfil': moderators(204, async ({ site, owner }) => ({
    path: `/moderation/game-requests/${await requested(owner)}/fulfil`,
    body: { gameId: (await findGame(site, 'Tetris')).id },
  })),
  'POST /moderation/game-requests/:id/decline': moderators(204, async ({ owner }) => ({
    path: `/moderation/game-requests/${await requested(owner)}/decline`,
    body: { reason: 'It was never sold in a box.' },
  })),
  'POST /moderation/games': moderators(201, () => ({
    body: { title: newTitle(), releases: { ps2: 2004 } },
  })),
  'PATCH /moderation/games/:id': moderators(200, async ({ site }) => ({
    path: `/moderation/games/${(await addGame(site)).id}`,
    body: { description: 'Corrected.' },
  })),
  'POST /moderation/games/:id/merge': moderators(200, async ({ site }) => ({
    path: `/moderation/games/${(await addGame(site)).id}/merge`,
    body: { intoId: (await addGame(site)).id },
  })),
  'POST /moderation/art': moderators(201, async () => ({ body: await plainJpeg() })),
  'POST /moderation/catalogue-imports': moderators(202, () => ({ body: file })),
  'GET /moderation/catalogue-imports': moderators(200),
  'POST /moderation/catalogue-imports/:id/confirm': moderators(202, async ({ site, owner }) => {
    const { id } = await ok(owner.post('/moderation/catalogue-imports', file));
    await site.runJobs();
    return { path: `/moderation/catalogue-imports/${id}/confirm` };
  }),
};
