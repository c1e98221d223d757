import { lastCode } from '../../../test/members.ts';

const membersOnly = { visitor: 401, stranger: 200, owner: 200 };
const membersOnlyNoContent = { visitor: 401, stranger: 204, owner: 204 };
const thirdMember = async ({ member }) => ({ path: `/blocks/${(await member()).id}` });

export const access = {
  'GET /config': { visitor: 200, stranger: 200, owner: 200 },
  'GET /me': membersOnly,
  'PATCH /me': membersOnly,
  'DELETE /me': membersOnlyNoContent,
  'GET /me/export': membersOnly,
  'POST /me/contact-email': {
    ...membersOnlyNoContent,
    request: () => ({ body: { email: 'shared@example.com' } }),
  },
  'POST /me/contact-email/verify': {
    ...membersOnly,
    stranger: 422,
    async request({ site, owner }) {
      await owner.post('/me/contact-email', { email: 'owner@example.com' });
      return { body: { code: await lastCode(site, 'owner@example.com') } };
    },
  },
  'DELETE /me/contact-email': membersOnly,
  'GET /blocks': membersOnly,
  'GET /blocks/:id': { ...membersOnly, request: thirdMember },
  'PUT /blocks/:id': { ...membersOnlyNoContent, request: thirdMember },
  'DELETE /blocks/:id': { ...membersOnlyNoContent, request: thirdMember },
};
