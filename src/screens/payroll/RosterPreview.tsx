import { type ReactElement, useMemo, useState } from 'react';
import {
  Button,
  type Column,
  FieldFrame,
  ListRow,
  Notice,
  QueryView,
  Row,
  Screen,
  Segmented,
  Select,
  StatCard,
  StatRow,
  useNav,
} from '../../components';
import { useBooks, useBooksQuery, useConfirm, useDevice, useToast } from '../../contexts';
import type { Sheet } from '../../domain/import/cells';
import { DATE_ORDERS, type DateOrder } from '../../domain/import/dateCell';
import { sumOfAmounts } from '../../domain/payroll/amounts';
import { cashPayOf } from '../../domain/payroll/contributions';
import type { RosterFault, RosterReading } from '../../domain/payroll/rosterSheet';
import { useT } from '../../i18n/useT';
import { countMilestone } from '../../services/books/milestones';
import { importRoster, previewRoster } from '../../services/import/rosterImport';
import { useIsWide } from '../../theme';
import { CASH_PAY_FIELDS } from '../../types/employee';
import { dayText } from '../../utils/dates';
import { PeopleList } from './PeopleList';
import { personCaption, PersonCell } from './PersonCell';

export interface RosterFile {
  name: string;
  sheets: [Sheet, ...Sheet[]];
}

type Found = RosterReading['employees'][number];
const MOST_QUOTED = 60;

function FaultList({ faults, header }: { faults: RosterFault[]; header: ReactElement }): ReactElement {
  const t = useT();
  const place = ({ row, heading }: RosterFault): string => t('roster.import.place', { row, heading });
  const quoted = ({ cell }: RosterFault): string => cell && `“${cell.slice(0, MOST_QUOTED)}”`;
  const why = ({ reason }: RosterFault): string => t(reason.key, reason.values);
  return (
    <PeopleList
      items={faults}
      keyOf={(fault) => `${fault.row}/${fault.heading}`}
      columns={[
        { title: t('roster.import.where'), text: place },
        { title: t('roster.import.cell'), text: quoted },
        { title: t('roster.import.why'), text: why, grow: 5 },
      ]}
      card={(fault) => (
        <ListRow card title={place(fault)} subtitle={`${quoted(fault)} ${why(fault)}`.trim()} />
      )}
      header={
        <>
          {header}
          <Notice
            tone="danger"
            title={t('roster.import.faultCount', { count: faults.length })}
            text={t('roster.import.mend')}
          />
        </>
      }
    />
  );
}

function FoundList({ found, header }: { found: Found[]; header: ReactElement }): ReactElement {
  const t = useT();
  const columns = useMemo(
    (): Column<Found>[] => [
      {
        title: t('roster.employee'),
        width: 160,
        grow: 4,
        render: ({ values }) => <PersonCell person={values} />,
      },
      {
        title: t('roster.field.startedOn'),
        width: 104,
        text: ({ values }) => (values.startedOn ? dayText(values.startedOn) : ''),
      },
      ...CASH_PAY_FIELDS.map((name) => ({
        title: t(`payroll.line.${name}`),
        amount: ({ values }: Found) => values[name],
      })),
      { title: t('payroll.line.gross'), amount: ({ values }) => cashPayOf(values) },
    ],
    [t],
  );
  return (
    <PeopleList
      items={found}
      keyOf={({ row }) => String(row)}
      columns={columns}
      card={({ values }) => (
        <ListRow card title={values.name} subtitle={personCaption(values)} amount={cashPayOf(values)} />
      )}
      header={
        <>
          {header}
          <StatRow>
            <StatCard label={t('roster.import.toAdd')} text={found.length.toLocaleString('en')} />
            <StatCard
              label={t('roster.import.monthlyGross')}
              amount={sumOfAmounts(found.map(({ values }) => cashPayOf(values)))}
            />
          </StatRow>
        </>
      }
    />
  );
}

/** What a picked file would add, or every fault that stops it. */
export function RosterPreview({
  file,
  onPickAnother,
}: {
  file: RosterFile;
  onPickAnother: () => unknown;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const device = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const wide = useIsWide();
  const [sheet, setSheet] = useState(file.sheets[0]);
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const query = useBooksQuery([sheet.name, dateOrder], (opened) => previewRoster(opened, sheet, dateOrder), {
    once: true,
  });
  const reading = query.data;
  const unread = reading?.unread.length
    ? t('roster.import.unread', { headings: reading.unread.join(', ') })
    : undefined;

  const add = async (): Promise<void> => {
    const question = {
      title: t('roster.import.unreadTitle'),
      text: unread,
      confirmLabel: t('roster.import.without'),
    };
    if (unread && !(await confirm(question))) return;
    const count = await importRoster(books, sheet, dateOrder);
    void countMilestone(books, device);
    toast(t('roster.import.done', { count }));
    nav.goBack();
  };

  const sheetChoice = file.sheets.length > 1 && (
    <FieldFrame label={t('roster.import.sheet')}>
      <Select
        label={t('roster.import.sheet')}
        options={file.sheets.map((value) => ({ value, label: value.name }))}
        value={sheet}
        onChange={setSheet}
      />
    </FieldFrame>
  );
  const header = (
    <>
      {sheetChoice}
      {reading?.doubtfulDate && (
        <FieldFrame label={t('roster.import.dateQuestion', { cell: reading.doubtfulDate })}>
          <Segmented
            label={t('roster.import.dateQuestion', { cell: reading.doubtfulDate })}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`roster.import.${value}`) }))}
            value={dateOrder}
            onChange={setDateOrder}
          />
        </FieldFrame>
      )}
      {unread && <Notice tone="warning" text={unread} />}
    </>
  );

  return (
    <Screen
      scroll={!reading}
      subtitle={file.name}
      footer={
        <Row wrap justify="flex-end">
          <Button
            kind="secondary"
            grow={!wide}
            label={t('roster.import.pickAnother')}
            onPress={onPickAnother}
          />
          <Button
            grow={!wide}
            icon="check"
            label={t('roster.import.confirm')}
            disabled={reading?.faults.length !== 0}
            onPress={add}
          />
        </Row>
      }
    >
      {!reading && sheetChoice}
      <QueryView query={query}>
        {({ faults, employees }) =>
          faults.length > 0 ? (
            <FaultList faults={faults} header={header} />
          ) : (
            <FoundList found={employees} header={header} />
          )
        }
      </QueryView>
    </Screen>
  );
}
