export const importTables = {};

export const importSchema = ``;
