import type { ReactElement } from 'react';
import { FigureRow } from '../../components';
import { type SlipLine, slipLines } from '../../domain/payroll/slipLines';
import { costToEmployer, type PayAmounts } from '../../domain/payroll/totals';
import { useT } from '../../i18n/useT';
import { money } from '../../utils/money';

interface PayProps {
  pay: PayAmounts;
}

function Lines({ lines, taken }: { lines: SlipLine[]; taken?: boolean }): ReactElement[] {
  const t = useT();
  return lines.map(({ id, amount }) => (
    <FigureRow
      key={id}
      testID={`pay-${id}`}
      label={t(`payroll.line.${id}`)}
      amount={taken ? money(amount).negated() : amount}
    />
  ));
}

/** Gross to net, for a `<Card gap="none">`. `fromGross` leaves out what the gross is made of. */
export function GrossToNet({ pay, fromGross }: PayProps & { fromGross?: boolean }): ReactElement {
  const t = useT();
  const { earnings, deductions } = slipLines(pay);
  return (
    <>
      {!fromGross && <Lines lines={earnings} />}
      <FigureRow
        testID="pay-gross"
        kind={fromGross ? 'strong' : 'total'}
        label={t('payroll.line.gross')}
        amount={pay.gross}
      />
      <Lines lines={deductions} taken />
      <FigureRow testID="pay-net" kind="total" label={t('payroll.line.net')} amount={pay.net} />
    </>
  );
}

/** What the employer pays on top of the gross, and the whole cost. */
export function EmployerCost({ pay }: PayProps): ReactElement {
  const t = useT();
  return (
    <>
      <Lines lines={slipLines(pay).employerCosts} />
      <FigureRow testID="pay-cost" kind="strong" label={t('payroll.cost')} amount={costToEmployer(pay)} />
    </>
  );
}
