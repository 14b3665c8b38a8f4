import type { Company } from '../types/company';
import type { FiscalYear } from '../types/year';
import type { CategoryIndex } from './ledger/totals';
import type { RuleVersion } from './rules/versions';

/** The few records that nearly every command and screen needs. */
export interface Profile {
  company: Company;
  /** Oldest first, with no gaps. */
  years: readonly FiscalYear[];
  /** In the order made. */
  ruleVersions: readonly RuleVersion[];
  categories: CategoryIndex;
}
