export const ads = {
  expired: {
    subject: 'Your ad for {{title}} has expired',
    body: 'Your ad has been listed for {{days}} days, so we have paused it. Buyers no longer see it.',
    renew:
      'Do you still have the game? Renew the ad and it returns to the top of Browse for another {{days}} days.',
    button: 'Renew the ad',
  },
};
