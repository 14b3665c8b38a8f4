import type { ReactElement } from 'react';
import {
  Card,
  type Column,
  DataTable,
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
import { useIsWide } from '../../../theme';
import type { YearFigures } from '../../../types/yearFigures';
import { monthText } from '../../../utils/dates';
import { money, sumOf } from '../../../utils/money';
import { useDueItems } from '../due/DueList';
import { duePills } from '../due/DueRow';
import { Basis } from '../parts/Basis';
import { Notes, splitNotes } from '../parts/Notes';
import { Pills } from '../parts/Pills';
import { TaxScreen } from '../parts/TaxScreen';

type VatMonth = YearFigures['months'][number];

function Months({ figures }: { figures: YearFigures }): ReactElement {
  const t = useT();
  const nav = useNav();
  const isWide = useIsWide();
  const amountOf = (period: string, name: string): string => lineOf(figures, `vat/${period}/${name}`).amount;
  const open = ({ month }: VatMonth): void => nav.navigate('VatMonth', { month });
  const remarkOn = ({ oldLaw, vatRegistered }: VatMonth): string | undefined =>
    oldLaw ? t('tax.vat.oldLaw') : vatRegistered ? undefined : t('tax.vat.unregistered');

  const dues = useDueItems();
  const pillsOn = (row: VatMonth): PillProps[] => {
    const [remark, due] = [remarkOn(row), dues.find(({ id }) => id === `vat/${row.month}`)];
    return [...(remark ? [{ label: remark }] : []), ...(due ? duePills(due, t) : [])];
  };

  if (isWide) {
    const column = (
      name: 'output' | 'withheld' | 'input' | 'payable' | 'creditCarried',
    ): Column<VatMonth> => ({
      title: t(`tax.vat.columns.${name}`),
      amount: ({ month }) => amountOf(month, name),
      total:
        name === 'creditCarried'
          ? undefined
          : sumOf(figures.months.map(({ month }) => amountOf(month, name))),
    });
    const first: Column<VatMonth> = {
      title: t('tax.month'),
      text: (row) => monthText(row.month),
      total: t('common.total'),
      width: 136,
    };
    const columns = [
      first,
      {
        title: t('due.columns.status'),
        render: (row: VatMonth) => <Pills pills={pillsOn(row)} />,
        width: 170,
      },
      column('output'),
      column('withheld'),
      column('input'),
      column('payable'),
      column('creditCarried'),
    ];
    return (
      <DataTable
        label={t('tax.byMonth')}
        columns={columns}
        rows={figures.months}
        keyOf={({ month }) => month}
        onRowPress={open}
      />
    );
  }
  return (
    <Card list>
      {figures.months.map((row) => {
        const [output, input] = [amountOf(row.month, 'output'), amountOf(row.month, 'input')];
        const credit = amountOf(row.month, 'creditCarried');
        return (
          <ListRow
            key={row.month}
            title={monthText(row.month)}
            subtitle={
              money(output).isZero() && money(input).isZero()
                ? undefined
                : t('tax.vat.outIn', { output, input })
            }
            amount={amountOf(row.month, 'payable')}
            pills={[
              ...pillsOn(row),
              ...(money(credit).isZero()
                ? []
                : [{ label: t('tax.vat.credit', { credit }), tone: 'success' as const }]),
            ]}
            onPress={() => open(row)}
          />
        );
      })}
    </Card>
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
