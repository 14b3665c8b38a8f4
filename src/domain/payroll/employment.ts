import {
  type Employee,
  type EmployeeInput,
  type EmployeeValues,
  type Pay,
  PAY_FIELDS,
} from '../../types/employee';
import { Refusal } from '../../types/message';
import { dayNumberOf, firstDayOf, lastDayOf, type Month, shiftMonth } from '../../utils/dates';
import { groupedAmount, NIL_AMOUNT } from '../../utils/money';
import { asTyped } from './amounts';

export const payOf = ({ basic, housing, transport, otherAllowances, benefitsInKind }: Pay): Pay => ({
  basic,
  housing,
  transport,
  otherAllowances,
  benefitsInKind,
});

export const isSamePay = (a: Pay, b: Pay): boolean => PAY_FIELDS.every((name) => a[name] === b[name]);

export const payIn = (employee: Employee, month: Month): Pay =>
  payOf(employee.formerPay.find((former) => month <= former.until) ?? employee);

/** The first and last days both count. */
export function daysEmployedIn(
  { startedOn, leftOn }: Pick<Employee, 'startedOn' | 'leftOn'>,
  month: Month,
): number {
  const [monthStart, monthEnd] = [firstDayOf(month), lastDayOf(month)];
  const from = startedOn !== null && startedOn > monthStart ? startedOn : monthStart;
  const to = leftOn !== null && leftOn < monthEnd ? leftOn : monthEnd;
  return from > to ? 0 : dayNumberOf(to) - dayNumberOf(from) + 1;
}

/** The pay history once a change starts in `payFrom`, or by default after the last locked slip. */
function formerPayAfterChange(
  before: Employee,
  payFrom: Month | null,
  lastPaid: Month | null,
): Employee['formerPay'] {
  if (payFrom !== null && lastPaid !== null && payFrom <= lastPaid) {
    throw new Refusal('roster.faults.payFromLocked', { month: lastPaid }, { field: 'payFrom' });
  }
  const lastChange = before.formerPay.at(-1)?.until ?? '';
  // Pay that no locked run has used yet is corrected in place.
  if (payFrom === null && (lastPaid === null || lastPaid <= lastChange)) return before.formerPay;
  const until = payFrom === null ? (lastPaid ?? '') : shiftMonth(payFrom, -1);
  return [...before.formerPay.filter((former) => former.until < until), { ...payIn(before, until), until }];
}

/** Turns a form's values into the stored employee. `lastPaid` is the month of their latest locked slip. */
export function buildEmployee(
  id: string,
  values: EmployeeValues,
  before?: Employee,
  lastPaid: Month | null = null,
): Employee {
  const { payFrom, earlierYear, earlierGross, earlierContributions, earlierPaye, ...fields } = values;
  const payChanged = before !== undefined && !isSamePay(before, fields);
  return {
    ...fields,
    id,
    formerPay: payChanged ? formerPayAfterChange(before, payFrom, lastPaid) : (before?.formerPay ?? []),
    earlierPay:
      earlierYear === ''
        ? null
        : {
            year: Number(earlierYear),
            gross: earlierGross,
            contributions: earlierContributions,
            paye: earlierPaye ?? NIL_AMOUNT,
          },
  };
}

const TYPED_AMOUNTS: readonly string[] = [...PAY_FIELDS, 'annualRent', 'homeLoanInterest', 'lifePremium'];

/** The form that would save this employee unchanged. */
export function employeeInputOf({
  id: _id,
  formerPay: _formerPay,
  earlierPay,
  ...fields
}: Employee): EmployeeInput {
  const typed = Object.entries(fields).map(([name, value]) => [
    name,
    TYPED_AMOUNTS.includes(name) ? asTyped(String(value)) : (value ?? ''),
  ]);
  return {
    ...(Object.fromEntries(typed) as Pick<EmployeeInput, keyof typeof fields>),
    payFrom: '',
    earlierYear: earlierPay ? String(earlierPay.year) : '',
    earlierGross: earlierPay ? groupedAmount(earlierPay.gross) : '',
    earlierContributions: earlierPay ? groupedAmount(earlierPay.contributions) : '',
    earlierPaye: earlierPay ? groupedAmount(earlierPay.paye) : '',
  };
}
