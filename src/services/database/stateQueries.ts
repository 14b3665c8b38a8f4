import type { Employee } from '../../types/employee';
import type { Payslip } from '../../types/payslip';
import type { Month } from '../../utils/dates';
import type { Repository } from './repository';
import { queryJson } from './table';

export type SlipPaye = Pick<Payslip, 'employeeId' | 'paye'>;

/** The month's locked slips that name no state of residence. */
export const slipsWithoutState = (repo: Repository, month: Month): Promise<SlipPaye[]> =>
  queryJson(
    repo.sql,
    `SELECT json_group_array(json_object('employeeId', employeeId, 'paye', paye)) AS json
     FROM payslips WHERE month = ? AND employee ->> 'state' IS NULL`,
    [month],
  );

/** The state of each employee who has one, by id. */
export const employeeStates = (repo: Repository): Promise<[string, Employee['state']][]> =>
  queryJson(
    repo.sql,
    'SELECT json_group_array(json_array(id, state)) AS json FROM employees WHERE state IS NOT NULL',
  );
