import { plainJpeg } from '../../../test/photos.ts';

export const access = {
  'POST /photos': {
    visitor: 401,
    stranger: 201,
    owner: 201,
    request: async () => ({ body: await plainJpeg() }),
  },
};
