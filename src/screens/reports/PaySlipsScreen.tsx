import { useState, type ReactElement } from 'react';
import { Columns, Notice, QueryView, Screen } from '../../components';
import { useBooksQuery, useProfile } from '../../contexts';
import { useT } from '../../i18n/useT';
import { loadRuns } from '../../services/books/payrollRuns';
import { loadRunSlips } from '../../services/books/payslips';
import { slipReport } from '../../services/reports/payroll/slip';
import { periodsFor } from '../../services/reports/periods';
import { Choice, NoRuns } from './choices';
import { AllSlipsButton, SlipButton } from './PayrollExports';
import { ReportPreview } from './ReportPreview';

export function PaySlipsScreen(): ReactElement {
  const t = useT();
  const [chosenMonth, setMonth] = useState<string>();
  const [chosenEmployee, setEmployee] = useState<string>();
  const runs = useBooksQuery([], loadRuns);
  const months = periodsFor('run', useProfile(), runs.data ?? [], t);
  const month = chosenMonth ?? months[0]?.value;
  const found = useBooksQuery([month], async (books) => (month ? loadRunSlips(books, month) : null));
  if (month === undefined) {
    return (
      <Screen>
        <QueryView query={runs}>{() => <NoRuns />}</QueryView>
      </Screen>
    );
  }

  const slips = found.data?.slips ?? [];
  const slip = slips.find(({ employeeId }) => employeeId === chosenEmployee) ?? slips[0];
  const employees = slips.map(({ employeeId, employee }) => ({
    value: employeeId,
    label: employee.name,
    hint: employee.staffId,
  }));
  const footer = slip && (
    <Columns min={240} gap="sm">
      <SlipButton month={month} employeeId={slip.employeeId} />
      <AllSlipsButton month={month} />
    </Columns>
  );
  return (
    <Screen width="form" footer={footer}>
      <Columns min={240}>
        <Choice label={t('reports.column.month')} options={months} value={month} onChange={setMonth} />
        {slip && (
          <Choice
            label={t('reports.column.employee')}
            options={employees}
            value={slip.employeeId}
            onChange={setEmployee}
          />
        )}
      </Columns>
      <QueryView query={found}>
        {(data) =>
          data &&
          (slip ? (
            <ReportPreview report={slipReport(slip, data.run, t)} />
          ) : (
            <Notice text={t('reports.fault.noSlips', { month })} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
