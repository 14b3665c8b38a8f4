import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  Columns,
  EstimateNote,
  Notice,
  Pill,
  QueryView,
  Row,
  Screen,
  type ScreenProps,
  Stack,
  Text,
  useNav,
} from '../../components';
import { useBooksQuery } from '../../contexts';
import { slipRemarks } from '../../domain/payroll/slipLines';
import { useT } from '../../i18n/useT';
import { loadRunView, type RunView } from '../../services/books/payrollViews';
import type { Payslip } from '../../types/payslip';
import { SlipButton } from '../reports/PayrollExports';
import { ExtrasDialog } from './ExtrasDialog';
import { Missing } from './Missing';
import { EmployerCost, GrossToNet } from './PayBreakdown';
import { PayeExplained } from './PayeExplained';
import { personCaption } from './PersonCell';
import { runPills, slipPills } from './pills';

function Slip({ view, slip }: { view: RunView; slip: Payslip }): ReactElement {
  const t = useT();
  const nav = useNav();
  const [editing, setEditing] = useState(false);
  const locked = view.run.status === 'locked';
  const remarks = slipRemarks(slip);
  const id = slip.employeeId;
  const enterEarlierPay = {
    label: t('payroll.slip.enterEarlierPay'),
    onPress: () => nav.navigate('EmployeeForm', { id, open: 'earlier' }),
  };
  return (
    <Columns>
      <Stack gap="lg">
        <Card title={t('payroll.run.table')} subtitle={personCaption(slip.employee)} gap="sm">
          <Row wrap gap="xs">
            {[...runPills(view.run, t), ...slipPills(slip, t)].map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </Row>
          <Stack gap="none">
            <GrossToNet pay={slip} />
            <EmployerCost pay={slip} />
          </Stack>
          {slip.note !== '' && <Text tone="muted">{slip.note}</Text>}
        </Card>
        {remarks.length > 0 && (
          <Notice
            text={remarks.map(({ key, values }) => t(key, values)).join('\n\n')}
            action={!locked && slip.working.unsettled?.earlierPayUnknown ? enterEarlierPay : undefined}
          />
        )}
        <SlipButton month={slip.month} employeeId={id} />
        <Columns min={160} gap="sm">
          <Button
            kind="secondary"
            icon={locked ? 'lock' : 'edit-2'}
            label={t('payroll.extras.open')}
            disabled={locked}
            onPress={() => setEditing(true)}
          />
          <Button
            kind="secondary"
            icon="user"
            label={t('payroll.slip.employee')}
            onPress={() => nav.navigate('Employee', { id })}
          />
        </Columns>
        {locked && <Notice icon="lock" text={t('payroll.faults.locked')} />}
        {editing && (
          <ExtrasDialog
            view={view}
            payee={{ id, name: slip.employee.name }}
            onClose={() => setEditing(false)}
          />
        )}
      </Stack>
      <Stack gap="lg">
        <PayeExplained slip={slip} />
        <EstimateNote />
      </Stack>
    </Columns>
  );
}

export function PayslipScreen({ route }: ScreenProps<'Payslip'>): ReactElement {
  const { month, employeeId } = route.params;
  const t = useT();
  const query = useBooksQuery([month], (books) => loadRunView(books, month));
  const slip = query.data?.slips.find((other) => other.employeeId === employeeId);
  return (
    <Screen title={slip?.employee.name} subtitle={slip && t('payroll.slip.subtitle', { month: slip.month })}>
      <QueryView query={query}>
        {(view) =>
          view && slip ? <Slip view={view} slip={slip} /> : <Missing title={t('payroll.slip.missing')} />
        }
      </QueryView>
    </Screen>
  );
}
