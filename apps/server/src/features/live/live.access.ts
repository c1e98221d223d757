export const access = { 'GET /live': { visitor: 401, stranger: 200, owner: 200 } };
