import { foldText, otherAmountsOf } from '../../../domain/ledger/searchText';
import { type Category, categorySchema } from '../../../types/category';
import { type Counterparty, counterpartySchema } from '../../../types/counterparty';
import { type Transaction, transactionSchema } from '../../../types/transaction';
import type { TableDefinition } from '../table';
import { inClosedYear, refuseWhen } from './guards';
import { koboIn } from './totals';

const categories: TableDefinition<Category> = { name: 'categories', schema: categorySchema, order: 'rowid' };
const counterparties: TableDefinition<Counterparty> = {
  name: 'counterparties',
  schema: counterpartySchema,
  order: 'searchText, id',
  derived: { searchText: (party) => foldText(party.name) },
};
const transactions: TableDefinition<Transaction> = {
  name: 'transactions',
  schema: transactionSchema,
  order: 'date, id',
  derived: {
    searchText: (entry) =>
      foldText(entry.invoiceNumber ? `${entry.description} ${entry.invoiceNumber}` : entry.description),
    otherAmounts: otherAmountsOf,
  },
};

export const ledgerTables = { categories, counterparties, transactions };

/** These move no figure of the entry's own year, so they may change after it is closed. `paidOn` has its own rule. */
const STILL_EDITABLE = ['paidOn', 'whtNoteReceived', 'counterpartyId', 'updatedAt'];
const lockedFieldsOf = (row: 'OLD' | 'NEW'): string =>
  `(${Object.keys(transactionSchema.shape)
    .filter((field) => !STILL_EDITABLE.includes(field))
    .map((field) => `${row}.${field}`)
    .join()})`;
const paidInClosedYear = (row: 'OLD' | 'NEW'): string =>
  `${row}.paidOn <= (SELECT max(endDate) FROM years WHERE status = 'closed')`;

export const ledgerSchema = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY, type TEXT NOT NULL, name TEXT, treatment TEXT NOT NULL, defaultVat TEXT NOT NULL,
  supply TEXT NOT NULL, archived INTEGER NOT NULL
) STRICT;

CREATE TABLE counterparties (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, taxId TEXT, kind TEXT, resident INTEGER NOT NULL, address TEXT NOT NULL,
  state TEXT, searchText TEXT NOT NULL
) STRICT;
CREATE INDEX counterparties_by_name ON counterparties (searchText);

CREATE TABLE transactions (
  id TEXT PRIMARY KEY, date TEXT NOT NULL, searchText TEXT NOT NULL, amount TEXT NOT NULL,
  otherAmounts TEXT NOT NULL DEFAULT '', kobo INTEGER AS (${koboIn('amount')}) STORED,
  counterpartyId TEXT REFERENCES counterparties, type TEXT NOT NULL, category TEXT REFERENCES categories, paidOn TEXT,
  fiscalYearId TEXT NOT NULL REFERENCES years, description TEXT NOT NULL, invoiceNumber TEXT NOT NULL,
  vatStatus TEXT NOT NULL, vatAmount TEXT NOT NULL, vatRegistered INTEGER NOT NULL, vatUse TEXT NOT NULL,
  vatWithheld INTEGER NOT NULL, vatNotCharged INTEGER NOT NULL,
  whtRate TEXT NOT NULL, whtAmount TEXT NOT NULL, whtKind TEXT, whtAuthority TEXT NOT NULL, whtNoteReceived INTEGER NOT NULL,
  deductible INTEGER NOT NULL, assetId TEXT REFERENCES assets, sellingCosts TEXT NOT NULL, gainRelief TEXT,
  reinvested TEXT NOT NULL, inventoryItemId TEXT REFERENCES inventoryItems, payrollRunId TEXT REFERENCES payrollRuns,
  taxPeriod TEXT, importId TEXT, updatedAt TEXT NOT NULL,
  CHECK ((type = 'disposal') = (assetId IS NOT NULL))
) STRICT;
CREATE INDEX transactions_by_date ON transactions (date, id, category, type);
CREATE INDEX transactions_unpaid ON transactions (date, id) WHERE paidOn IS NULL;
CREATE INDEX transactions_paid_apart ON transactions (paidOn) WHERE paidOn <> date;
CREATE INDEX transactions_by_party ON transactions (counterpartyId, date) WHERE counterpartyId IS NOT NULL;
CREATE UNIQUE INDEX transactions_one_disposal ON transactions (assetId) WHERE assetId IS NOT NULL;
CREATE UNIQUE INDEX transactions_posted_once ON transactions (payrollRunId, category) WHERE payrollRunId IS NOT NULL;

${refuseWhen('transactions_closed_insert', 'INSERT ON transactions', `${inClosedYear('NEW')} OR ${paidInClosedYear('NEW')}`, 'faults.year.locked')}
${refuseWhen(
  'transactions_closed_update',
  'UPDATE ON transactions',
  `((${inClosedYear('OLD')} OR ${inClosedYear('NEW')} OR ${paidInClosedYear('OLD')}) AND ${lockedFieldsOf('OLD')} IS NOT ${lockedFieldsOf('NEW')})
   OR (OLD.paidOn IS NOT NEW.paidOn AND (${paidInClosedYear('OLD')} OR ${paidInClosedYear('NEW')}))`,
  'faults.year.locked',
)}
${refuseWhen('transactions_closed_delete', 'DELETE ON transactions', `${inClosedYear('OLD')} OR ${paidInClosedYear('OLD')}`, 'faults.year.locked')}
${refuseWhen('transactions_posted_update', 'UPDATE ON transactions', `OLD.payrollRunId IS NOT NULL AND ${lockedFieldsOf('OLD')} IS NOT ${lockedFieldsOf('NEW')}`, 'faults.entry.posted')}
${refuseWhen('transactions_posted_delete', 'DELETE ON transactions', 'OLD.payrollRunId IS NOT NULL', 'faults.entry.posted')}
`;
