export const search = {
  errors: {
    positionRequired: 'To search by distance, give both the latitude and the longitude.',
    shelfNeedsSignIn: 'Sign in to see the ads that you can pay with your shelf.',
  },
};
