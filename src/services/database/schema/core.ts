import { type AppMeta, appMetaSchema } from '../../../types/appMeta';
import { type Company, companySchema } from '../../../types/company';
import { type RuleSet, ruleSetSchema } from '../../../types/rules';
import {
  type Adjustment,
  adjustmentSchema,
  type Filing,
  filingSchema,
  type FiscalYear,
  fiscalYearSchema,
} from '../../../types/year';
import type { TableDefinition } from '../table';
import { closedYearGuards, refuseWhen } from './guards';

export const appMeta: TableDefinition<AppMeta> = { name: 'appMeta', schema: appMetaSchema, order: 'id' };

const company: TableDefinition<Company> = { name: 'company', schema: companySchema, order: 'id' };
const years: TableDefinition<FiscalYear> = { name: 'years', schema: fiscalYearSchema, order: 'id' };
const ruleSets: TableDefinition<RuleSet> = { name: 'ruleSets', schema: ruleSetSchema, order: 'sequence' };
const adjustments: TableDefinition<Adjustment> = {
  name: 'adjustments',
  schema: adjustmentSchema,
  order: 'id',
};
const filings: TableDefinition<Filing> = { name: 'filings', schema: filingSchema, order: 'id' };

export const coreTables = { company, years, ruleSets, adjustments, filings };

export const coreSchema = `
CREATE TABLE appMeta (
  id TEXT PRIMARY KEY, launchCount INTEGER NOT NULL, milestoneCount INTEGER NOT NULL, reviewedMilestone INTEGER NOT NULL,
  lastReviewPromptAt TEXT, lockEnabled INTEGER NOT NULL, language TEXT NOT NULL, activeYearId TEXT,
  lastBackupAt TEXT, changesSinceBackup INTEGER NOT NULL
) STRICT;
INSERT INTO appMeta VALUES ('device', 0, 0, 0, NULL, 0, 'en', NULL, NULL, 0);

CREATE TABLE company (
  id TEXT PRIMARY KEY, entityType TEXT NOT NULL, name TEXT NOT NULL, taxId TEXT, address TEXT NOT NULL,
  sector TEXT NOT NULL, fyStartMonth INTEGER NOT NULL, turnoverEstimate TEXT NOT NULL, fixedAssetsTotal TEXT NOT NULL,
  businessStartedOn TEXT, vatRegistered INTEGER NOT NULL, vatChanges TEXT NOT NULL, etrInScope INTEGER NOT NULL,
  opening TEXT, isSample INTEGER NOT NULL, disclaimerAcceptedAt TEXT NOT NULL, createdAt TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX company_only_one ON company ((0));

CREATE TABLE years (
  id TEXT PRIMARY KEY, label TEXT NOT NULL, startDate TEXT NOT NULL, endDate TEXT NOT NULL, status TEXT NOT NULL,
  turnoverEstimate TEXT, fixedAssetsTotal TEXT, personal TEXT,
  snapshotJson TEXT, lossBroughtForward TEXT, wdvCarriedJson TEXT,
  CHECK ((status = 'closed') = (snapshotJson IS NOT NULL))
) STRICT;
${refuseWhen('years_closed_update', 'UPDATE ON years', "OLD.status = 'closed' AND NEW.status = 'closed'", 'faults.year.locked')}
${refuseWhen('years_closed_delete', 'DELETE ON years', "OLD.status = 'closed'", 'faults.year.locked')}
${refuseWhen(
  'company_opening_closed',
  'UPDATE ON company',
  "OLD.opening IS NOT NEW.opening AND EXISTS (SELECT 1 FROM years WHERE status = 'closed')",
  'faults.year.locked',
)}

CREATE TABLE ruleSets (
  id TEXT PRIMARY KEY, sequence INTEGER NOT NULL UNIQUE, version TEXT NOT NULL, effectiveFrom TEXT NOT NULL,
  ratesJson TEXT NOT NULL, createdAt TEXT NOT NULL
) STRICT;
${refuseWhen('ruleSets_update', 'UPDATE ON ruleSets', 'true', 'faults.rulesFixed')}
${refuseWhen('ruleSets_delete', 'DELETE ON ruleSets', 'true', 'faults.rulesFixed')}

CREATE TABLE adjustments (
  id TEXT PRIMARY KEY, fiscalYearId TEXT NOT NULL REFERENCES years, kind TEXT NOT NULL, label TEXT NOT NULL,
  amount TEXT NOT NULL
) STRICT;
${closedYearGuards('adjustments')}

CREATE TABLE filings (id TEXT PRIMARY KEY, filedOn TEXT NOT NULL, amount TEXT NOT NULL, figures TEXT NOT NULL) STRICT;
`;
