import type { ReactElement } from 'react';
import {
  Card,
  type Column,
  DataTable,
  EstimateNote,
  HeadlineCard,
  ListRow,
  Notice,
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
import { money } from '../../../utils/money';
import { Basis } from '../parts/Basis';
import { Notes } from '../parts/Notes';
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

  if (isWide) {
    const column = (
      name: 'output' | 'withheld' | 'input' | 'payable' | 'creditCarried',
    ): Column<VatMonth> => ({
      title: t(`tax.vat.columns.${name}`),
      amount: ({ month }) => amountOf(month, name),
      total: figures.lines[`vat/${figures.yearId}/${name}`]?.amount,
    });
    const first: Column<VatMonth> = {
      title: t('tax.month'),
      text: (row) => [monthText(row.month), remarkOn(row)].filter(Boolean).join(' · '),
      total: t('common.total'),
      width: 150,
    };
    const columns = [
      first,
      column('output'),
      column('withheld'),
      column('input'),
      column('payable'),
      column('creditCarried'),
    ];
    return (
      <Card list>
        <DataTable
          label={t('tax.byMonth')}
          columns={columns}
          rows={figures.months}
          keyOf={({ month }) => month}
          onRowPress={open}
        />
      </Card>
    );
  }
  return (
    <Card list>
      {figures.months.map((row) => {
        const [remark, credit] = [remarkOn(row), amountOf(row.month, 'creditCarried')];
        return (
          <ListRow
            key={row.month}
            title={monthText(row.month)}
            subtitle={t('tax.vat.outIn', {
              output: amountOf(row.month, 'output'),
              input: amountOf(row.month, 'input'),
            })}
            amount={amountOf(row.month, 'payable')}
            pills={[
              ...(remark ? [{ label: remark }] : []),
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
          label={t('lines.vat.yearPayable.label')}
          amount={lineOf(figures, `vat/${yearId}/payable`).amount}
          caption={t('tax.beforePayments')}
          testID="headline"
          onPress={() => nav.push('Explain', { line: `vat/${yearId}/payable` })}
        />
        <StatCard
          label={t('lines.vat.creditCarried.label')}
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
      <Notes yearId={yearId} notes={notes} />
      <Section title={t('tax.byMonth')}>
        <Months figures={figures} />
      </Section>
      <Basis figures={figures} report={{ report: 'vat-schedule' }} />
    </>
  );
}

export function VatScreen(): ReactElement {
  return <TaxScreen>{(figures) => <Computation figures={figures} />}</TaxScreen>;
}
