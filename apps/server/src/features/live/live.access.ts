export const access = {
  'GET /live': {
    visitor: 401,
    stranger: 200,
    owner: 200,
    // With news for the owner, a request with any other `since` is answered without the wait.
    async request({ site, owner }) {
      await site.live.notify(site.db, [owner.id]);
      await site.signals.caughtUp();
      return {};
    },
  },
};
