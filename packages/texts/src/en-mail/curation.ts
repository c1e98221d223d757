export const curation = {
  added: {
    subject: '{{title}} is now in the catalogue',
    body: 'The game you asked for is here: you can now choose “{{title}}”.',
    draft: 'If you had started an ad, your draft is waiting on the device where you wrote it.',
    button: 'Sell this game',
  },
  declined: {
    subject: 'Your request for {{title}}',
    body: 'A moderator looked at your request for “{{title}}” and did not add it. The reason:',
  },
};
