export const access = {
  'GET /ads': { visitor: 200, stranger: 200, owner: 200 },
};
