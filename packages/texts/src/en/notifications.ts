export const notifications = {
  errors: {
    mailNotSent: 'The e-mail could not be sent. Try again in a moment',
    unblockLimit: 'You can try this {{limit}} times a day. Check your mailbox and try tomorrow',
    unblockFailed: 'Our mail service did not accept this just now. Try again later',
    pushOff: 'This site does not send push notifications',
  },
};
