const open = { visitor: 200, stranger: 200, owner: 200 };

export const access = { 'GET /health': open, 'GET /ready': open };
