import type { ReactElement } from 'react';
import {
  type Column,
  EstimateNote,
  HeadlineCard,
  ListRow,
  Notice,
  type PillProps,
  Section,
  StatCard,
  StatRow,
  useNav,
} from '../../../components';
import { lineOf, notesOn } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';
import type { YearFigures } from '../../../types/yearFigures';
import { monthText } from '../../../utils/dates';
import { money, sumOf } from '../../../utils/money';
import { useDueItems } from '../due/DueList';
import { statusPills } from '../due/DueRow';
import { Basis } from '../parts/Basis';
import { Notes, splitNotes } from '../parts/Notes';
import { Pills } from '../parts/Pills';
import { TableOrRows } from '../parts/TableOrRows';
import { TaxScreen } from '../parts/TaxScreen';

type VatMonth = YearFigures['months'][number];

const AMOUNTS = ['output', 'withheld', 'input', 'payable', 'creditCarried'] as const;

function Months({ figures }: { figures: YearFigures }): ReactElement {
  const t = useT();
  const nav = useNav();
  const dues = useDueItems();
  const amountOf = ({ month }: VatMonth, name: (typeof AMOUNTS)[number]): string =>
    lineOf(figures, `vat/${month}/${name}`).amount;
  const open = ({ month }: VatMonth): void => nav.navigate('VatMonth', { month });
  const pillsOn = ({ month, oldLaw, vatRegistered }: VatMonth): PillProps[] => {
    if (oldLaw) return [{ label: t('tax.vat.oldLaw') }];
    const due = dues.find(({ id }) => id === `vat/${month}`);
    return [
      ...(vatRegistered ? [] : [{ label: t('tax.vat.unregistered') }]),
      ...(due ? statusPills(due, t) : []),
    ];
  };

  const columns: Column<VatMonth>[] = [
    { title: t('tax.month'), text: ({ month }) => monthText(month), total: t('common.total'), width: 136 },
    {
      title: t('due.columns.status'),
      render: (item) => <Pills pills={pillsOn(item)} />,
      width: 130,
      grow: 4,
    },
    ...AMOUNTS.map((name): Column<VatMonth> => ({
      title: t(`tax.vat.columns.${name}`),
      amount: (item) => amountOf(item, name),
      total: name === 'creditCarried' ? undefined : sumOf(figures.months.map((item) => amountOf(item, name))),
    })),
  ];
  const row = (item: VatMonth): ReactElement => {
    const [output, input, credit] = [
      amountOf(item, 'output'),
      amountOf(item, 'input'),
      amountOf(item, 'creditCarried'),
    ];
    const carried: PillProps[] = money(credit).isZero()
      ? []
      : [{ label: t('tax.vat.credit', { credit }), tone: 'success' }];
    return (
      <ListRow
        key={item.month}
        title={monthText(item.month)}
        subtitle={
          money(output).isZero() && money(input).isZero() ? undefined : t('tax.vat.outIn', { output, input })
        }
        amount={amountOf(item, 'payable')}
        pills={[...pillsOn(item), ...carried]}
        onPress={() => open(item)}
      />
    );
  };
  return (
    <TableOrRows
      label={t('tax.byMonth')}
      items={figures.months}
      keyOf={({ month }) => month}
      columns={columns}
      onPress={open}
      row={row}
    />
  );
}

function Computation({ figures }: { figures: YearFigures }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { yearId, months } = figures;
  const notes = notesOn(figures, 'vat');
  const isExempt =
    !months.some(({ vatRegistered }) => vatRegistered) && !notes.some(({ kind }) => kind.startsWith('vat'));
  return (
    <>
      <StatRow>
        <HeadlineCard
          icon="percent"
          label={t('tax.vat.columns.payable')}
          amount={lineOf(figures, `vat/${yearId}/payable`).amount}
          caption={t('tax.vat.forYear')}
          testID="headline"
          onPress={() => nav.push('Explain', { line: `vat/${yearId}/payable` })}
        />
        <StatCard
          label={t('tax.vat.columns.creditCarried')}
          amount={lineOf(figures, `vat/${months.at(-1)?.month}/creditCarried`).amount}
          caption={t('tax.vat.atYearEnd')}
        />
      </StatRow>
      <EstimateNote />
      {isExempt && (
        <Notice
          text={t('tax.why.vat')}
          action={{ label: t('tax.remedies.vatOutgrown'), onPress: () => nav.navigate('VatRegistration') }}
        />
      )}
      <Notes yearId={yearId} notes={splitNotes(notes).before} />
      <Section title={t('tax.byMonth')}>
        <Months figures={figures} />
      </Section>
      <Notes yearId={yearId} notes={splitNotes(notes).after} />
      <Basis figures={figures} report={{ report: 'vat-schedule' }} />
    </>
  );
}

export function VatScreen(): ReactElement {
  return <TaxScreen>{(figures) => <Computation figures={figures} />}</TaxScreen>;
}
