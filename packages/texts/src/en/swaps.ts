export const swaps = {};
