import { buildEmployee } from '../../domain/payroll/employment';
import { inNameOrder } from '../../domain/payroll/run';
import { type Employee, employeeForm, type EmployeeInput } from '../../types/employee';
import { parseForm } from '../../types/fields';
import { Refusal } from '../../types/message';
import { employeeWithStaffId, lastPaidMonth } from '../database/payrollQueries';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { remembered } from './remember';

/** Everyone, by name. */
export const rosterIn = remembered(async (repo) =>
  inNameOrder(await repo.employees.all(), (employee) => employee),
);

export async function employeeIn(repo: Repository, id: string): Promise<Employee> {
  const employee = await repo.employees.get(id);
  if (!employee) throw new Refusal('roster.faults.gone');
  return employee;
}

/** Adds or edits an employee. A form takes its id when it opens, so saving twice stores one record. */
export const saveEmployee = (books: Books, id: string, input: EmployeeInput): Promise<Employee> =>
  books.write(async (repo) => {
    const values = parseForm(employeeForm, input);
    const holder = await employeeWithStaffId(repo, values.staffId);
    if (holder && holder.id !== id) {
      const { name, staffId } = holder;
      throw new Refusal('roster.faults.staffIdTaken', { name, staffId }, { field: 'staffId' });
    }
    const employee = buildEmployee(id, values, await repo.employees.get(id), await lastPaidMonth(repo, id));
    await repo.employees.put(employee);
    return employee;
  });

export const setEmployeeActive = (books: Books, id: string, active: boolean): Promise<void> =>
  books.write((repo) => repo.employees.update(id, { active }));

/** Someone who is in a locked run stays on record, and is marked inactive instead. */
export const removeEmployee = (books: Books, id: string): Promise<'deleted' | 'inactive'> =>
  books.write(async (repo) => {
    if ((await lastPaidMonth(repo, id)) === null) {
      await repo.employees.remove(id);
      return 'deleted';
    }
    await repo.employees.update(id, { active: false });
    return 'inactive';
  });
