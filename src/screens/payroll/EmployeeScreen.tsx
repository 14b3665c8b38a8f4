import { type ReactElement, useState } from 'react';
import {
  ActionMenu,
  Button,
  Card,
  Columns,
  EstimateNote,
  FigureRow,
  ListRow,
  Notice,
  Pill,
  QueryView,
  Row,
  Screen,
  type ScreenProps,
  Segmented,
  Stack,
  Text,
  useNav,
} from '../../components';
import { useBooksQuery } from '../../contexts';
import { cashPayOf } from '../../domain/payroll/contributions';
import { earlierPayBefore } from '../../domain/payroll/paye';
import { payHistory, type PayPeriod, type RosterLine } from '../../domain/payroll/roster';
import { sumOfSlips } from '../../domain/payroll/totals';
import { useT } from '../../i18n/useT';
import { loadEmployeePage } from '../../services/books/payrollViews';
import { type Employee, PAY_FIELDS } from '../../types/employee';
import type { Translate } from '../../types/message';
import type { Payslip } from '../../types/payslip';
import { calendarYearOf, dayText, monthText } from '../../utils/dates';
import { naira, NIL_AMOUNT } from '../../utils/money';
import { Missing } from './Missing';
import { EmployerCost, GrossToNet } from './PayBreakdown';
import { personCaption } from './PersonCell';
import { rosterPills, slipPills } from './pills';
import { useEmployeeActions } from './useEmployeeActions';

// prettier-ignore
const DETAILS = [
  'taxId', 'state', 'nationality', 'pensionAdministrator', 'pensionPin', 'nhfNumber', 'bankName', 'bankAccount',
] as const;
const RELIEFS = ['annualRent', 'homeLoanInterest', 'lifePremium'] as const;

function Details({ line: { employee, missing } }: { line: RosterLine }): ReactElement {
  const t = useT();
  return (
    <Card title={t('roster.page.details')} gap="none">
      {(['startedOn', 'leftOn'] as const).map((name) => {
        const day = employee[name];
        return day && <FigureRow key={name} label={t(`roster.field.${name}`)} text={dayText(day)} />;
      })}
      {DETAILS.map((name) => {
        const lacking = missing.some((detail) => detail === name);
        const text = employee[name] ?? (lacking ? t('roster.page.missing') : null);
        return (
          text && (
            <FigureRow
              key={name}
              label={t(`roster.field.${name}`)}
              text={text}
              tone={lacking ? 'warning' : undefined}
            />
          )
        );
      })}
      {RELIEFS.filter((name) => employee[name] !== NIL_AMOUNT).map((name) => (
        <FigureRow key={name} label={t(`roster.field.${name}`)} amount={employee[name]} />
      ))}
    </Card>
  );
}

function periodName({ from, until }: PayPeriod, t: Translate): string {
  if (from && until) return t('roster.history.between', { from, until });
  if (from) return t('roster.history.from', { from });
  return until ? t('roster.history.until', { until }) : t('roster.history.always');
}

function SalaryHistory({ employee }: { employee: Employee }): ReactElement {
  const t = useT();
  return (
    <Card list title={t('roster.history.title')}>
      {payHistory(employee).map((period) => (
        <ListRow
          key={period.until ?? 'now'}
          title={periodName(period, t)}
          subtitle={PAY_FIELDS.filter((name) => period.pay[name] !== NIL_AMOUNT)
            .map((name) => `${t(`payroll.line.${name}`)} ${naira(period.pay[name])}`)
            .join('\n')}
          amount={cashPayOf(period.pay)}
        />
      ))}
    </Card>
  );
}

function YearToDate({ employee, slips }: { employee: Employee; slips: Payslip[] }): ReactElement {
  const t = useT();
  const nav = useNav();
  const years = [...new Set(slips.map((slip) => calendarYearOf(slip.month)))];
  const [chosen, setChosen] = useState<number>();
  const year = chosen ?? years.at(-1);
  const inYear = slips.filter((slip) => calendarYearOf(slip.month) === year);
  if (year === undefined || !inYear[0]) {
    return (
      <Card title={t('roster.page.slips')}>
        <Text tone="muted">{t('roster.page.noSlips')}</Text>
      </Card>
    );
  }
  const earlier = earlierPayBefore(inYear[0].month, employee.earlierPay);
  return (
    <>
      {years.length > 1 && (
        <Segmented
          label={t('common.year')}
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={setChosen}
        />
      )}
      <Card
        testID="year-to-date"
        title={t('roster.page.yearToDate', { year })}
        subtitle={t('roster.page.fromSlips', { count: inYear.length })}
        gap="none"
      >
        <GrossToNet pay={sumOfSlips(inYear)} fromGross />
        {earlier && <Text variant="small">{t('roster.page.earlierPay', earlier)}</Text>}
      </Card>
      <Card list title={t('roster.page.slips')}>
        {[...inYear].reverse().map((slip) => (
          <ListRow
            key={slip.id}
            title={monthText(slip.month)}
            amount={slip.net}
            detail={t('payroll.line.net')}
            pills={slipPills(slip, t)}
            onPress={() => nav.navigate('Payslip', { month: slip.month, employeeId: slip.employeeId })}
          />
        ))}
      </Card>
    </>
  );
}

function Page({ line }: { line: RosterLine & { slips: Payslip[] } }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { employee, missing, slips } = line;
  const pills = rosterPills({ ...line, missing: [] }, t);
  return (
    <>
      {pills[0] && (
        <Row>
          <Pill {...pills[0]} />
        </Row>
      )}
      {missing.length > 0 && (
        <Notice
          tone="warning"
          title={t('roster.page.missingTitle')}
          text={missing
            .map((name) => t(name === 'bankAccount' ? 'roster.page.shortAccount' : `roster.field.${name}`))
            .join(', ')}
          action={{
            label: t('roster.page.addDetails'),
            onPress: () => nav.navigate('EmployeeForm', { id: employee.id, open: 'details' }),
          }}
        />
      )}
      <Columns>
        <Stack gap="lg">
          <Card title={t('roster.page.month')} gap="none">
            <GrossToNet pay={line.month} />
            <EmployerCost pay={line.month} />
          </Card>
          <EstimateNote />
          <SalaryHistory employee={employee} />
        </Stack>
        <Stack gap="lg">
          <YearToDate employee={employee} slips={slips} />
          <Details line={line} />
        </Stack>
      </Columns>
    </>
  );
}

export function EmployeeScreen({ route }: ScreenProps<'Employee'>): ReactElement {
  const { id } = route.params;
  const t = useT();
  const nav = useNav();
  const actionsFor = useEmployeeActions(nav.goBack);
  const query = useBooksQuery([id], (books) => loadEmployeePage(books, id));
  const employee = query.data?.employee;
  const [edit, ...others] = employee ? actionsFor(employee) : [];
  return (
    <Screen
      title={employee?.name}
      subtitle={employee && personCaption(employee)}
      actions={
        employee &&
        edit && (
          <>
            <Button kind="secondary" label={edit.label} onPress={edit.onPress} />
            <ActionMenu title={employee.name} actions={others} />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(line) => (line ? <Page line={line} /> : <Missing title={t('roster.faults.gone')} />)}
      </QueryView>
    </Screen>
  );
}
