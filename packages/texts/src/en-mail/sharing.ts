export const sharing = {
  game: 'Buy or swap a used copy of {{title}} near you.',
  gameFrom: '{{title}} · from {{price}}',
};
