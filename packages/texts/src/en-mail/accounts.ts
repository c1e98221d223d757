export const accounts = {
  signInCode: {
    subject: 'Your Swapshelf sign-in code',
    intro: 'Enter this code to sign in to Swapshelf:',
  },
  contactCode: {
    subject: 'Confirm your Swapshelf contact address',
    intro: 'Enter this code in Swapshelf to make this your contact address:',
  },
  codeValidity: 'The code works once, within {{minutes}} minutes. Never pass it on to anybody.',
  notYou: 'If you did not ask for it, you can ignore this e-mail.',
  pages: {
    missing: 'The operator of this site has not published this page yet.',
    back: 'Open Swapshelf',
  },
};
