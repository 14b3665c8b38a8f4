import type { Employee, Pay, Person } from '../../types/employee';
import type { Rules } from '../../types/rules';
import { type Day, type Month, monthOf, shiftMonth } from '../../utils/dates';
import { foldText } from '../ledger/searchText';
import { payIn, payOf } from './employment';
import { grossToNet, ORDINARY_MONTH, type PayFigures } from './grossToNet';

/** Its label is `roster.field.<name>`. */
export type Detail = Exclude<keyof Person, 'name' | 'staffId' | 'bankName'>;

/** What the returns and payment lists need and this employee lacks. Someone paid in cash needs no bank account. */
export function missingDetails(employee: Employee): Detail[] {
  const needed: Detail[] = ['taxId', 'state', 'jobTitle', 'nationality'];
  if (employee.pensionOptIn) needed.push('pensionAdministrator', 'pensionPin');
  if (employee.nhfOptIn) needed.push('nhfNumber');
  const missing = needed.filter((name) => employee[name] === null);
  // A Nigerian account number has ten digits. A spreadsheet that took it for a number drops its leading zeros.
  const isAccountWrong = employee.bankAccount !== null && !/^\d{10}$/.test(employee.bankAccount);
  return isAccountWrong ? [...missing, 'bankAccount'] : missing;
}

export type Standing = 'current' | 'starting' | 'leaving' | 'left' | 'inactive';

export function standingOn(employee: Employee, today: Day): Standing {
  if (!employee.active) return 'inactive';
  if (employee.leftOn !== null && employee.leftOn < today) return 'left';
  if (employee.startedOn !== null && employee.startedOn > today) return 'starting';
  return employee.leftOn === null ? 'current' : 'leaving';
}

export interface RosterLine {
  employee: Employee;
  standing: Standing;
  /** Neither marked inactive nor past their leaving date. */
  onStaff: boolean;
  missing: Detail[];
  /** A full, ordinary month at today's pay. */
  month: PayFigures;
}

export function rosterLine(employee: Employee, rules: Rules, today: Day): RosterLine {
  const standing = standingOn(employee, today);
  return {
    employee,
    standing,
    onStaff: standing !== 'inactive' && standing !== 'left',
    missing: missingDetails(employee),
    month: grossToNet({ ...employee, ...payIn(employee, monthOf(today)) }, rules, ORDINARY_MONTH),
  };
}

/** Keeps those in whose name, staff ID or job title every typed word is found. */
export function searchPeople<Item>(
  items: readonly Item[],
  typed: string,
  personIn: (item: Item) => Person,
): readonly Item[] {
  const words = foldText(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const { name, staffId, jobTitle } = personIn(item);
    const text = foldText(`${name} ${staffId} ${jobTitle ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}

export interface PayPeriod {
  pay: Pay;
  /** Null at the open end. */
  from: Month | null;
  until: Month | null;
}

/** Newest first. */
export const payHistory = (employee: Employee): PayPeriod[] =>
  [...employee.formerPay, { ...employee, until: null }]
    .map((period, index): PayPeriod => {
      const before = employee.formerPay[index - 1];
      return { pay: payOf(period), from: before ? shiftMonth(before.until, 1) : null, until: period.until };
    })
    .reverse();
