import { type Employee, employeeSchema } from '../../../types/employee';
import {
  type PayExtras,
  payExtrasSchema,
  type PayrollRun,
  payrollRunSchema,
} from '../../../types/payrollRun';
import { HISTORY_FIELDS, type Payslip, payslipSchema } from '../../../types/payslip';
import type { TableDefinition } from '../table';
import { refuseWhen } from './guards';

const employees: TableDefinition<Employee> = { name: 'employees', schema: employeeSchema, order: 'id' };
const payrollRuns: TableDefinition<PayrollRun> = {
  name: 'payrollRuns',
  schema: payrollRunSchema,
  order: 'month',
};
const payExtras: TableDefinition<PayExtras> = { name: 'payExtras', schema: payExtrasSchema, order: 'id' };
const payslips: TableDefinition<Payslip> = { name: 'payslips', schema: payslipSchema, order: 'id' };

export const payrollTables = { employees, payrollRuns, payExtras, payslips };

const refuseAsLocked = (table: string, event: 'INSERT' | 'UPDATE' | 'DELETE', condition: string): string =>
  refuseWhen(
    `${table}_locked_${event.toLowerCase()}`,
    `${event} ON ${table}`,
    condition,
    'payroll.faults.locked',
  );
const lockedRunWith = (condition: string): string =>
  `EXISTS (SELECT 1 FROM payrollRuns WHERE (${condition}) AND status = 'locked')`;

export const payrollSchema = `
CREATE TABLE employees (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, staffId TEXT NOT NULL UNIQUE COLLATE NOCASE, taxId TEXT, jobTitle TEXT,
  state TEXT, nationality TEXT, pensionAdministrator TEXT, pensionPin TEXT, nhfNumber TEXT, bankName TEXT, bankAccount TEXT,
  basic TEXT NOT NULL, housing TEXT NOT NULL, transport TEXT NOT NULL, otherAllowances TEXT NOT NULL,
  benefitsInKind TEXT NOT NULL, formerPay TEXT NOT NULL,
  annualRent TEXT NOT NULL, homeLoanInterest TEXT NOT NULL, lifePremium TEXT NOT NULL,
  pensionOptIn INTEGER NOT NULL, nhfOptIn INTEGER NOT NULL, nhisOptIn INTEGER NOT NULL,
  startedOn TEXT, leftOn TEXT, earlierPay TEXT, active INTEGER NOT NULL
) STRICT;

CREATE TABLE payrollRuns (
  id TEXT PRIMARY KEY, month TEXT NOT NULL UNIQUE, status TEXT NOT NULL, ruleVersion TEXT, totals TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
${refuseAsLocked('payrollRuns', 'INSERT', lockedRunWith('id = NEW.id OR month = NEW.month'))}
${refuseAsLocked('payrollRuns', 'UPDATE', "OLD.status = 'locked'")}
${refuseAsLocked('payrollRuns', 'DELETE', "OLD.status = 'locked'")}

CREATE TABLE payExtras (
  id TEXT PRIMARY KEY, runId TEXT NOT NULL REFERENCES payrollRuns ON DELETE CASCADE,
  employeeId TEXT NOT NULL REFERENCES employees ON DELETE CASCADE, bonus TEXT NOT NULL, deduction TEXT NOT NULL,
  payAdjustment TEXT NOT NULL, afterTaxAdjustment TEXT NOT NULL, note TEXT NOT NULL
) STRICT;
${refuseAsLocked('payExtras', 'INSERT', lockedRunWith('id = NEW.runId'))}

CREATE TABLE payslips (
  id TEXT PRIMARY KEY, runId TEXT NOT NULL REFERENCES payrollRuns, employeeId TEXT NOT NULL REFERENCES employees,
  month TEXT NOT NULL, ruleVersion TEXT NOT NULL, daysEmployed INTEGER NOT NULL,
  basic TEXT NOT NULL, housing TEXT NOT NULL, transport TEXT NOT NULL, otherAllowances TEXT NOT NULL,
  benefitsInKind TEXT NOT NULL, bonus TEXT NOT NULL, payAdjustment TEXT NOT NULL, gross TEXT NOT NULL,
  pension TEXT NOT NULL, nhf TEXT NOT NULL, nhis TEXT NOT NULL, paye TEXT NOT NULL, payeSettlement TEXT NOT NULL,
  deduction TEXT NOT NULL, afterTaxAdjustment TEXT NOT NULL, net TEXT NOT NULL,
  employerPension TEXT NOT NULL, employerNhis TEXT NOT NULL, nsitf TEXT NOT NULL, itf TEXT NOT NULL,
  payeOwed TEXT NOT NULL, deductionOwed TEXT NOT NULL, overDeducted TEXT NOT NULL, note TEXT NOT NULL,
  employee TEXT NOT NULL, employer TEXT NOT NULL, monthlyPay TEXT NOT NULL, bands TEXT NOT NULL, working TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX payslips_by_employee ON payslips (employeeId, month);
CREATE INDEX payslips_history ON payslips (${HISTORY_FIELDS.join()});
${refuseAsLocked('payslips', 'INSERT', lockedRunWith('id = NEW.runId OR month = NEW.month'))}
${refuseAsLocked('payslips', 'UPDATE', 'true')}
${refuseAsLocked('payslips', 'DELETE', 'true')}
`;
