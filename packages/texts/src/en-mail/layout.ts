export const layout = {
  service: 'Swapshelf sent this because of something that you did there, or that concerns you.',
  subscribed: 'You get this because you turned on e-mail alerts at Swapshelf.',
  unsubscribe: 'Turn off e-mail alerts',
};
