const everyone = { visitor: 200, stranger: 200, owner: 200 };

export const access = {
  'GET /places': { ...everyone, request: () => ({ path: '/places?country=DE&q=Berlin' }) },
  'GET /places/countries': everyone,
};
