export const adDetail = {};
