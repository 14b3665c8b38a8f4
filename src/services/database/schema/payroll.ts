import { type PayrollRun, payrollRunSchema } from '../../../types/payrollRun';
import type { TableDefinition } from '../table';

const payrollRuns: TableDefinition<PayrollRun> = {
  name: 'payrollRuns',
  schema: payrollRunSchema,
  order: 'month',
};

export const payrollTables = { payrollRuns };

export const payrollSchema = `
CREATE TABLE payrollRuns (
  id TEXT PRIMARY KEY, month TEXT NOT NULL UNIQUE, status TEXT NOT NULL, ruleVersion TEXT, totals TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
`;
