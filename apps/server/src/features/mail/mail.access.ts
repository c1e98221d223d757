export const access = {
  'GET /me/mail': { visitor: 401, stranger: 200, owner: 200 },
  'DELETE /me/mail/block': { visitor: 401, stranger: 204, owner: 204 },
};
