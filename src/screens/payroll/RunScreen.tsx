import { type ReactElement, useMemo, useState } from 'react';
import {
  ActionMenu,
  Button,
  EmptyState,
  EstimateNote,
  HeadlineCard,
  IconButton,
  ListRow,
  Notice,
  OptionPicker,
  Pill,
  QueryView,
  Row,
  type RowAction,
  Screen,
  type ScreenProps,
  SearchBox,
  Segmented,
  StatCard,
  StatRow,
  Text,
  useNav,
} from '../../components';
import { useBooks, useBooksQuery, useConfirm } from '../../contexts';
import { searchPeople } from '../../domain/payroll/roster';
import { costToEmployer } from '../../domain/payroll/totals';
import { useT } from '../../i18n/useT';
import { discardDraft } from '../../services/books/payrollRuns';
import { loadRunView, type RunView } from '../../services/books/payrollViews';
import { useIsWide } from '../../theme';
import type { Payslip } from '../../types/payslip';
import { monthText } from '../../utils/dates';
import { RunExports } from '../reports/PayrollExports';
import { ExtrasDialog, type Payee } from './ExtrasDialog';
import { LockDialog } from './LockDialog';
import { Missing } from './Missing';
import { PeopleList } from './PeopleList';
import { runPills, slipPills } from './pills';
import { runColumns, stepsText } from './runColumns';
import { RunChanges, RunTotals, RunWarnings } from './RunParts';

const SEARCH_FROM = 8;
const PANELS = ['table', 'totals', 'exports'] as const;

function RunHead({ view: { run, slips, totals, warnings } }: { view: RunView }): ReactElement {
  const t = useT();
  // A phone keeps to one card, so that the employees are not pushed out of sight.
  const wide = useIsWide();
  const headcount = t('payroll.employees', { count: slips.length });
  return (
    <>
      <Row wrap>
        {runPills(run, t).map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
        {slips[0] && <Text variant="small">{t('payroll.rulesUsed', { version: slips[0].ruleVersion })}</Text>}
      </Row>
      <StatRow>
        <HeadlineCard
          label={t('payroll.line.net')}
          amount={totals.net}
          caption={wide ? headcount : `${headcount} · ${t('payroll.payeOf', { amount: totals.paye })}`}
        />
        {wide && <StatCard label={t('payroll.line.paye')} amount={totals.paye} />}
        {wide && <StatCard label={t('payroll.cost')} amount={costToEmployer(totals)} />}
      </StatRow>
      {run.status === 'locked' && <Notice icon="lock" text={t('payroll.faults.locked')} />}
      <RunWarnings warnings={warnings} />
      <EstimateNote />
      <RunChanges month={run.month} />
    </>
  );
}

function RunList({ view, onEdit }: { view: RunView; onEdit: (payee: Payee) => void }): ReactElement {
  const t = useT();
  const nav = useNav();
  const [search, setSearch] = useState('');
  const [panel, setPanel] = useState<(typeof PANELS)[number]>('table');
  const { run, totals } = view;
  const slips = useMemo(() => searchPeople(view.slips, search, (slip) => slip.employee), [view, search]);
  const table = useMemo(() => runColumns(slips, t), [slips, t]);
  const open = ({ month, employeeId }: Payslip): void => nav.navigate('Payslip', { month, employeeId });
  const editButton =
    run.status === 'draft'
      ? ({ employeeId: id, employee: { name } }: Payslip) => (
          <IconButton
            icon="edit-2"
            label={t('payroll.extras.openFor', { name })}
            onPress={() => onEdit({ id, name })}
          />
        )
      : undefined;

  const panels = {
    table: (
      <EmptyState
        icon="users"
        title={t('roster.nobodyHere')}
        text={t(search ? 'common.noMatches' : 'payroll.run.nobody')}
      />
    ),
    totals: <RunTotals totals={totals} />,
    exports: <RunExports month={run.month} />,
  };

  return (
    <PeopleList
      items={panel === 'table' ? slips : []}
      keyOf={(slip) => slip.id}
      {...table}
      onPress={open}
      trailing={editButton}
      card={(slip) => (
        <ListRow
          card
          title={slip.employee.name}
          subtitle={stepsText(slip, t)}
          amount={slip.net}
          detail={t('payroll.line.net')}
          pills={slipPills(slip, t)}
          onPress={() => open(slip)}
          trailing={editButton?.(slip)}
        />
      )}
      header={
        <>
          <RunHead view={view} />
          <Segmented
            label={t('payroll.run.show')}
            options={PANELS.map((value) => ({ value, label: t(`payroll.run.panel.${value}`) }))}
            value={panel}
            onChange={setPanel}
          />
          {panel === 'table' && view.slips.length >= SEARCH_FROM && (
            <SearchBox label={t('roster.search')} value={search} onChange={setSearch} />
          )}
        </>
      }
      empty={panels[panel]}
    />
  );
}

export function RunScreen({ route }: ScreenProps<'PayrollRun'>): ReactElement {
  const { month } = route.params;
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const confirm = useConfirm();
  const wide = useIsWide();
  const query = useBooksQuery([month], (opened) => loadRunView(opened, month));
  const [dialog, setDialog] = useState<'lock' | 'pickPayee' | Payee | null>(null);
  const close = (): void => setDialog(null);
  const view = query.data;
  const draft = view?.run.status === 'draft' ? view : undefined;

  const discard = async (): Promise<void> => {
    const question = { title: t('payroll.run.discardTitle'), text: t('payroll.run.discardText') };
    if (!(await confirm({ ...question, confirmLabel: t('common.discard'), danger: true }))) return;
    await discardDraft(books, month);
    nav.goBack();
  };
  const actions: RowAction[] = [
    { label: t('payroll.run.discard'), icon: 'trash-2', danger: true, onPress: discard },
  ];
  if (draft?.leftOut.length) {
    actions.unshift({
      label: t('payroll.run.addPayee'),
      icon: 'user-plus',
      onPress: () => setDialog('pickPayee'),
    });
  }

  return (
    <Screen
      scroll={!view}
      title={view ? monthText(view.run.month) : undefined}
      actions={draft && <ActionMenu title={monthText(draft.run.month)} actions={actions} />}
      footer={
        draft && (
          <Row justify="flex-end">
            <Button
              grow={!wide}
              icon="lock"
              label={t('payroll.lock.review')}
              disabled={draft.slips.length === 0}
              onPress={() => setDialog('lock')}
            />
          </Row>
        )
      }
    >
      <QueryView query={query}>
        {(found) =>
          found ? <RunList view={found} onEdit={setDialog} /> : <Missing title={t('payroll.run.missing')} />
        }
      </QueryView>
      {draft && dialog === 'lock' && <LockDialog view={draft} onClose={close} />}
      {draft && dialog === 'pickPayee' && (
        <OptionPicker<Payee>
          title={t('payroll.run.addPayee')}
          options={draft.leftOut.map((employee) => ({
            value: employee,
            label: employee.name,
            hint: employee.staffId,
          }))}
          onPick={setDialog}
          onClose={close}
        />
      )}
      {draft && dialog !== null && typeof dialog === 'object' && (
        <ExtrasDialog view={draft} payee={dialog} onClose={close} />
      )}
    </Screen>
  );
}
