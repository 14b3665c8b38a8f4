import { type ReactElement, useMemo, useState } from 'react';
import {
  ActionMenu,
  Button,
  type Column,
  Columns,
  EmptyState,
  EstimateNote,
  HeadlineCard,
  Notice,
  QueryView,
  Screen,
  SearchBox,
  Segmented,
  Shortcuts,
  StatCard,
  StatRow,
  SwipeRow,
  useNav,
} from '../../components';
import { useBooksQuery } from '../../contexts';
import { type RosterLine, searchPeople } from '../../domain/payroll/roster';
import { costToEmployer } from '../../domain/payroll/totals';
import { useT } from '../../i18n/useT';
import { loadPayrollHome, type PayrollHome } from '../../services/books/payrollViews';
import { useIsWide } from '../../theme';
import { PeopleList } from './PeopleList';
import { personCaption, PersonCell } from './PersonCell';
import { rosterPills } from './pills';
import { useEmployeeActions } from './useEmployeeActions';
import { useOpenRun } from './useOpenRun';

const FILTERS = {
  active: (line: RosterLine) => line.onStaff,
  inactive: (line: RosterLine) => !line.onStaff,
  incomplete: (line: RosterLine) => line.missing.length > 0,
};
type Filter = keyof typeof FILTERS;

function NextRunButton({ next }: Pick<PayrollHome, 'next'>): ReactElement | null {
  const t = useT();
  const openRun = useOpenRun();
  if (!next) return null;
  const label = t(next.started ? 'payroll.runs.continue' : 'payroll.runs.start', { month: next.month });
  return <Button icon="play" label={label} onPress={() => openRun(next.month, next.started)} />;
}

function Overview({ home: { lines, monthly, next } }: { home: PayrollHome }): ReactElement {
  const t = useT();
  const nav = useNav();
  const wide = useIsWide();
  const count = lines.filter(FILTERS.active).length;
  return (
    <>
      <StatRow>
        <HeadlineCard
          label={t('roster.monthlyCost')}
          amount={costToEmployer(monthly)}
          caption={
            wide
              ? undefined
              : `${t('payroll.employees', { count })} · ${t('payroll.payeOf', { amount: monthly.paye })}`
          }
        />
        {wide && <StatCard label={t('roster.monthlyPaye')} amount={monthly.paye} />}
        {wide && <StatCard label={t('roster.headcount')} text={count.toLocaleString('en')} />}
      </StatRow>
      {!wide && <NextRunButton next={next} />}
      {!next && (
        <Notice
          text={t('payroll.runs.noMonthLeft')}
          action={{ label: t('payroll.runs.openYears'), onPress: () => nav.navigate('Years') }}
        />
      )}
      <Shortcuts
        items={[
          { label: t('roster.add'), icon: 'user-plus', onPress: () => nav.navigate('EmployeeForm') },
          { label: t('payroll.runs.title'), icon: 'calendar', onPress: () => nav.navigate('PayrollRuns') },
          { label: t('roster.import.title'), icon: 'upload', onPress: () => nav.navigate('RosterImport') },
        ]}
      />
      <EstimateNote />
    </>
  );
}

function Roster({ home }: { home: PayrollHome }): ReactElement {
  const t = useT();
  const nav = useNav();
  const actionsFor = useEmployeeActions();
  const [filter, setFilter] = useState<Filter>('active');
  const [search, setSearch] = useState('');
  const found = useMemo(() => searchPeople(home.lines, search, (line) => line.employee), [home, search]);
  const lines = useMemo(() => found.filter(FILTERS[filter]), [found, filter]);
  const columns = useMemo(
    (): Column<RosterLine>[] => [
      {
        title: t('roster.employee'),
        width: 220,
        grow: 4,
        render: (line) => <PersonCell person={line.employee} pills={rosterPills(line, t)} />,
      },
      { title: t('payroll.line.gross'), amount: (line) => line.month.gross },
      { title: t('payroll.line.paye'), amount: (line) => line.month.paye },
      { title: t('payroll.line.net'), amount: (line) => line.month.net },
      { title: t('payroll.cost'), width: 140, amount: (line) => costToEmployer(line.month) },
    ],
    [t],
  );
  const open = ({ employee }: RosterLine): void => nav.navigate('Employee', { id: employee.id });

  return (
    <PeopleList
      items={lines}
      keyOf={(line) => line.employee.id}
      columns={columns}
      onPress={open}
      trailing={({ employee }) => <ActionMenu title={employee.name} actions={actionsFor(employee)} />}
      card={(line) => (
        <SwipeRow
          id={line.employee.id}
          title={line.employee.name}
          subtitle={personCaption(line.employee)}
          amount={line.month.gross}
          pills={rosterPills(line, t)}
          onPress={() => open(line)}
          actions={actionsFor(line.employee)}
        />
      )}
      header={
        <>
          <Overview home={home} />
          <Columns gap="md">
            <SearchBox label={t('roster.search')} value={search} onChange={setSearch} />
            <Segmented
              label={t('roster.filter.label')}
              value={filter}
              onChange={setFilter}
              options={(Object.keys(FILTERS) as Filter[]).map((value) => ({
                value,
                label: t(`roster.filter.${value}`),
                count: found.filter(FILTERS[value]).length,
              }))}
            />
          </Columns>
        </>
      }
      empty={
        <EmptyState
          icon="users"
          title={t('roster.nobodyHere')}
          text={t(found.length === 0 ? 'common.noMatches' : 'roster.tryOtherFilter')}
        />
      }
    />
  );
}

export function PayrollScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const query = useBooksQuery([], loadPayrollHome);
  const wide = useIsWide();
  const staffed = query.data?.lines.length ? query.data : undefined;
  return (
    <Screen scroll={!staffed} actions={wide && staffed && <NextRunButton next={staffed.next} />}>
      <QueryView query={query}>
        {(home) =>
          home.lines.length > 0 ? (
            <Roster home={home} />
          ) : (
            <EmptyState
              icon="users"
              title={t('roster.empty.title')}
              text={t('roster.empty.text')}
              action={{
                label: t('roster.add'),
                icon: 'user-plus',
                onPress: () => nav.navigate('EmployeeForm'),
              }}
            >
              <Button
                kind="text"
                icon="upload"
                label={t('roster.import.title')}
                onPress={() => nav.navigate('RosterImport')}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
