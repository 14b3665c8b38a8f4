import type { ReactElement } from 'react';
import { Card, FigureRow, Stack, Text } from '../../components';
import { monthShare } from '../../domain/payroll/paye';
import { sliceIntoBands } from '../../domain/tax/bands';
import { useT } from '../../i18n/useT';
import type { AnnualTax, Payslip } from '../../types/payslip';
import { daysInMonth } from '../../utils/dates';
import { money, type MoneyLike, NIL_AMOUNT } from '../../utils/money';

/** A slip's PAYE step by step, read from the working that the slip keeps. */

const minus = (amount: MoneyLike): MoneyLike => money(amount).negated();

function YearTax({
  slip,
  year,
  payLabel,
}: {
  slip: Payslip;
  year: AnnualTax;
  payLabel: string;
}): ReactElement {
  const t = useT();
  const { rentRelief, homeLoanInterest, lifePremium } = slip.working;
  const reliefs = { contributions: year.contributions, rentRelief, homeLoanInterest, lifePremium };
  const slices = sliceIntoBands(year.chargeable, slip.bands).filter((slice) => !slice.income.isZero());
  return (
    <Stack gap="none">
      <FigureRow label={payLabel} note={t('payroll.how.payNote')} amount={year.pay} />
      {year.exempt ? (
        <FigureRow
          kind="total"
          label={t('payroll.how.yearTax')}
          note={t('payroll.how.exempt')}
          amount={year.tax}
        />
      ) : (
        <>
          {(Object.keys(reliefs) as (keyof typeof reliefs)[])
            .filter((name) => !money(reliefs[name]).isZero())
            .map((name) => (
              <FigureRow
                key={name}
                label={t(`payroll.how.${name}.label`)}
                note={t(`payroll.how.${name}.law`)}
                amount={minus(reliefs[name])}
              />
            ))}
          <FigureRow kind="total" label={t('payroll.how.chargeable')} amount={year.chargeable} />
          {slices.map(({ income, rate, tax }, index) => (
            <FigureRow
              key={index}
              label={t(index === 0 ? 'payroll.how.firstBand' : 'payroll.how.nextBand', {
                amount: income.toFixed(),
                rate,
              })}
              amount={tax}
            />
          ))}
          <FigureRow
            kind="total"
            label={t('payroll.how.yearTax')}
            note={t('payroll.how.bandsLaw')}
            amount={year.tax}
          />
        </>
      )}
    </Stack>
  );
}

/** What stands between the tax worked out and the PAYE on the slip. */
function Deducted({ slip }: { slip: Payslip }): ReactElement {
  const t = useT();
  return (
    <>
      {slip.payeOwed !== NIL_AMOUNT && (
        <FigureRow label={t('payroll.line.payeOwed')} amount={minus(slip.payeOwed)} />
      )}
      {slip.overDeducted !== NIL_AMOUNT && (
        <FigureRow
          label={t('payroll.line.overDeducted')}
          note={t('payroll.how.notRefunded')}
          amount={slip.overDeducted}
        />
      )}
      <FigureRow kind="total" label={t('payroll.how.thisMonth')} amount={slip.paye} />
    </>
  );
}

export function PayeExplained({ slip }: { slip: Payslip }): ReactElement {
  const t = useT();
  const { regular, oneOff, settlement } = slip.working;
  const days = { days: slip.daysEmployed, of: daysInMonth(slip.month) };
  return (
    <>
      <Card
        title={t('payroll.how.title')}
        subtitle={t('payroll.rulesUsed', { version: slip.ruleVersion })}
        gap="sm"
      >
        <Stack gap="none">
          <YearTax slip={slip} year={regular} payLabel={t('payroll.how.twelveMonths')} />
          <FigureRow
            label={t(days.days < days.of ? 'payroll.how.partMonth' : 'payroll.how.oneMonth', days)}
            amount={monthShare(regular.tax, slip)}
          />
          {oneOff && (
            <FigureRow
              label={t('payroll.how.oneOff')}
              note={t('payroll.how.oneOffNote', { before: oneOff.taxBefore, after: oneOff.taxAfter })}
              amount={money(oneOff.taxAfter).minus(oneOff.taxBefore)}
            />
          )}
          {!settlement && <Deducted slip={slip} />}
        </Stack>
        <Text variant="small">{t('payroll.how.rounding')}</Text>
      </Card>
      {settlement && (
        <Card title={t('payroll.how.settlement')} subtitle={t('payroll.how.settlementLaw')} gap="none">
          <YearTax slip={slip} year={settlement} payLabel={t('payroll.how.actualPay')} />
          <FigureRow label={t('payroll.how.deductedBefore')} amount={minus(settlement.deducted)} />
          <Deducted slip={slip} />
        </Card>
      )}
    </>
  );
}
