export const curation = {};
