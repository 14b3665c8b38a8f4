import { owedFrom } from '../../domain/payroll/totals';
import { inShare } from '../../domain/tax/paye';
import type { Payslip } from '../../types/payslip';
import type { Line } from '../../types/yearFigures';
import { NIL_AMOUNT } from '../../utils/money';
import type { Books } from './books';
import { loadRunSlips } from './payslips';

const SCHEMES = { 'paye.pension': 'pension', 'paye.nhf': 'nhf', 'paye.nhis': 'nhis' } as const;

/** The slips behind a line that a payroll run gave, each with what it adds to the line. */
export async function loadLineSlips(books: Books, line: Line): Promise<{ slip: Payslip; amount: string }[]> {
  const slips = (await loadRunSlips(books, line.record?.id ?? ''))?.slips ?? [];
  const scheme = SCHEMES[line.kind as keyof typeof SCHEMES] as keyof ReturnType<typeof owedFrom> | undefined;
  return slips
    .filter(scheme === undefined ? inShare(line) : () => true)
    .map((slip) => ({ slip, amount: owedFrom(slip)[scheme ?? 'paye'] }))
    .filter(({ amount }) => amount !== NIL_AMOUNT);
}
