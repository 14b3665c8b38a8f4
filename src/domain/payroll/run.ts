import { type Employee, type Person, personSchema } from '../../types/employee';
import { NO_EXTRAS, type PayExtras, type PayrollRun } from '../../types/payrollRun';
import type { Payslip, SlipHistory } from '../../types/payslip';
import { firstDayOf, lastDayOf, type Month } from '../../utils/dates';
import { foldText } from '../ledger/searchText';
import type { Profile } from '../profile';
import { ACT_START } from '../rules/defaults';
import { rulesOn } from '../rules/versions';
import { daysEmployedIn, payIn } from './employment';
import { grossToNet } from './grossToNet';

/** Names one employee's slip, or their extras, in a month. */
export const lineId = (month: Month, employeeId: string): string => `${month}/${employeeId}`;

/** Such a run is marked "old law: not for filing". */
export const isUnderOldLaw = (month: Month): boolean => firstDayOf(month) < ACT_START;

const PERSON_FIELDS = personSchema.keyof().options;
const personOf = (employee: Employee): Person =>
  Object.fromEntries(PERSON_FIELDS.map((name) => [name, employee[name]])) as Person;

/** By name, tone marks and case aside, and then by staff ID. */
export function inNameOrder<Item>(items: readonly Item[], personIn: (item: Item) => Person): Item[] {
  return items
    .map((item) => ({ item, key: `${foldText(personIn(item).name)}\0${personIn(item).staffId}` }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

export function byEmployee<Item extends { employeeId: string }>(items: readonly Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.employeeId);
    if (group) group.push(item);
    else groups.set(item.employeeId, [item]);
  }
  return groups;
}

export interface DraftFacts {
  run: Pick<PayrollRun, 'id' | 'month'>;
  profile: Pick<Profile, 'company' | 'ruleVersions'>;
  employees: readonly Employee[];
  extras: readonly PayExtras[];
  /** Every locked slip of the run's calendar year. */
  history: readonly SlipHistory[];
}

/** A slip for everyone active and employed in the month, and for anyone else who was given extras, such as a leaver. */
export function draftSlips({ run, profile, employees, extras, history }: DraftFacts): Payslip[] {
  const { month } = run;
  const { version, rules } = rulesOn(profile.ruleVersions, lastDayOf(month));
  const { name, taxId, address } = profile.company;
  const employer = { name, taxId, address };
  const [extrasOf, historyOf] = [byEmployee(extras), byEmployee(history)];

  return employees.flatMap((employee): Payslip[] => {
    const daysEmployed = employee.active ? daysEmployedIn(employee, month) : 0;
    const own = extrasOf.get(employee.id)?.[0];
    if (daysEmployed === 0 && !own) return [];
    const monthlyPay = payIn(employee, month);
    const figures = grossToNet({ ...employee, ...monthlyPay }, rules, {
      month,
      daysEmployed,
      extras: own ?? NO_EXTRAS,
      history: historyOf.get(employee.id) ?? [],
      earlierPay: employee.earlierPay,
    });
    return [
      {
        id: lineId(month, employee.id),
        runId: run.id,
        employeeId: employee.id,
        month,
        ruleVersion: version,
        ...figures,
        note: own?.note ?? '',
        employee: personOf(employee),
        employer,
        monthlyPay,
        bands: rules.pit.bands,
      },
    ];
  });
}
