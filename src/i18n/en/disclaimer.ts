export const disclaimer = {};
