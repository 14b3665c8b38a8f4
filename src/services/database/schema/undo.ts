/**
 * Says which file holds the books that the last restore replaced. It is kept in the books' own database, so that
 * it changes in the same step as they do. No backup holds it.
 */
export const undoSchema = `
CREATE TABLE undoPoint (
  file TEXT NOT NULL, companyName TEXT NOT NULL, entries INTEGER NOT NULL, replacedAt TEXT NOT NULL
) STRICT;
`;
