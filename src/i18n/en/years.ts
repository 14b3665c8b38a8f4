export const years = {};
