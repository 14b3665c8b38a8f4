import {
  type Import,
  importSchema as importEntity,
  type TraceBatch,
  traceBatchSchema,
} from '../../../types/import';
import type { TableDefinition } from '../table';

const imports: TableDefinition<Import> = { name: 'imports', schema: importEntity, order: 'id DESC' };
const importTraces: TableDefinition<TraceBatch> = {
  name: 'importTraces',
  schema: traceBatchSchema,
  order: 'id',
};

export const importTables = { imports, importTraces };

export const importSchema = `
CREATE TABLE imports (
  id TEXT PRIMARY KEY, fileName TEXT NOT NULL, importedAt TEXT NOT NULL, firstDay TEXT NOT NULL, lastDay TEXT NOT NULL,
  added INTEGER NOT NULL, markedPaid INTEGER NOT NULL
) STRICT;

CREATE TABLE importTraces (
  id TEXT PRIMARY KEY, importId TEXT NOT NULL REFERENCES imports, source TEXT NOT NULL, account TEXT,
  firstDay TEXT NOT NULL, lastDay TEXT NOT NULL, traces TEXT NOT NULL
) STRICT;
`;
