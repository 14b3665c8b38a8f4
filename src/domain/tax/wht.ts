import type { Month } from '../../utils/dates';
import { monthsOfYear } from '../years';
import type { YearContext } from './context';
import type { Figure } from './worksheet';

function whtOver({ sheet }: YearContext, period: string, from: Month, to: Month): Figure {
  const id = `wht/${period}`;
  sheet.sum(`${id}/deducted`, 'wht.deducted', [
    sheet.entries(`${id}/federal`, 'wht.federal', { measure: 'whtFederal', from, to }),
    sheet.entries(`${id}/state`, 'wht.state', { measure: 'whtState', from, to }),
  ]);
  sheet.entries(`${id}/final`, 'wht.final', { measure: 'whtFinal', from, to });
  return sheet.entries(`${id}/suffered`, 'wht.suffered', { measure: 'whtSuffered', from, to });
}

/** WHT suffered is a credit and WHT deducted is a debt; they are never netted. Returns the year's credit. */
export function whtForYear(context: YearContext): Figure {
  for (const month of monthsOfYear(context.year)) whtOver(context, month, month, month);
  return whtOver(context, context.year.id, context.span.from, context.span.to);
}
