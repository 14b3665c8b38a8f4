import type { Transaction } from '../../types/transaction';
import { calendarYearOf, type Month, monthOf, shiftMonth } from '../../utils/dates';
import { atLeastNil, lesserOf, type Money, NIL, sumOf } from '../../utils/money';
import type { YearContext } from './context';
import type { LineKind } from './lineKinds';
import { type Figure, figureOf } from './worksheet';

/** A disposal with its gain, which is negative for a loss. */
export interface Sale {
  entry: Transaction;
  isShares: boolean;
  proceeds: Figure;
  gain: Figure;
}

/** How much of a gain or loss is left out of tax, and why. */
export interface Exemption {
  kind: LineKind & `exemption.${string}`;
  amount: Money;
  values?: Record<string, string>;
  /** The totals that a threshold was tested on. */
  tested?: Figure[];
}

/** Twelve months' sales of Nigerian shares. Those marked as taxable are not such shares, and stay out. */
function recentShareSales(
  { sheet }: YearContext,
  window: Record<'from' | 'to', Month>,
  sales: readonly Sale[],
  part: 'proceeds' | 'gain',
): Figure {
  const name = part === 'gain' ? 'shareGains' : 'shareProceeds';
  const id = `cgt/${window.to}/${name}`;
  const written = sheet.lines[id];
  if (written) return figureOf(written);
  const recent = sales.filter(({ isShares, entry }) => {
    const month = monthOf(entry.date);
    return isShares && entry.gainRelief !== 'taxable' && window.from <= month && month <= window.to;
  });
  return sheet.sum(
    id,
    `cgt.${name}`,
    recent.map((sale) => sale[part]),
    window,
  );
}

function shareExemption(context: YearContext, { entry, gain }: Sale, sales: readonly Sale[]): Exemption {
  const to = monthOf(entry.date);
  const window = { from: shiftMonth(to, -11), to };
  const proceeds = recentShareSales(context, window, sales, 'proceeds');
  const gains = recentShareSales(context, window, sales, 'gain');
  const tested = [proceeds, gains];
  const { shareProceedsLimit, shareGainsLimit } = context.rules.gains;
  const values = {
    ...window,
    proceeds: proceeds.value.toFixed(),
    gains: gains.value.toFixed(),
    shareProceedsLimit,
    shareGainsLimit,
  };

  if (proceeds.value.lt(shareProceedsLimit) && gains.value.lte(shareGainsLimit))
    return { kind: 'exemption.shares', amount: gain.value, values, tested };
  const reinvested = lesserOf(entry.reinvested, entry.amount);
  if (reinvested.isZero()) return { kind: 'exemption.sharesOver', amount: NIL, values, tested };
  return {
    kind: 'exemption.reinvested',
    amount: gain.value.times(reinvested).div(entry.amount),
    values: { reinvested: reinvested.toFixed(), proceeds: entry.amount },
    tested,
  };
}

/** Tests the reason that the user gave against the records. `sales` is every disposal so far, oldest first. */
export function exemptionOf(context: YearContext, sale: Sale, sales: readonly Sale[]): Exemption {
  const { entityType } = context.facts.company;
  const { gains: limits } = context.rules;
  const { entry } = sale;
  const gain = sale.gain.value;
  const alike = (): Sale[] => sales.filter((other) => other.entry.gainRelief === entry.gainRelief);
  const whole = (
    reason: 'home' | 'movables' | 'vehicle' | 'charity',
    holds: boolean,
    values?: Exemption['values'],
  ): Exemption =>
    holds
      ? { kind: `exemption.${reason}`, amount: gain, values }
      : { kind: `exemption.${reason}Refused`, amount: NIL, values };

  switch (entry.gainRelief) {
    case null:
    case 'reinvested':
      return sale.isShares ? shareExemption(context, sale, sales) : { kind: 'exemption.none', amount: NIL };
    case 'taxable':
      return { kind: 'exemption.none', amount: NIL };
    case 'home':
      return whole('home', entityType === 'individual' && alike()[0] === sale);
    case 'movables': {
      const proceeds = sumOf(
        alike()
          .filter((other) => other.entry.fiscalYearId === entry.fiscalYearId)
          .map((other) => other.entry.amount),
      );
      return whole('movables', entityType === 'individual' && proceeds.lte(limits.movablesLimit), {
        proceeds: proceeds.toFixed(),
        limit: limits.movablesLimit,
      });
    }
    case 'vehicle': {
      const place = alike()
        .filter((other) => calendarYearOf(other.entry.date) === calendarYearOf(entry.date))
        .indexOf(sale);
      return whole('vehicle', entityType !== 'individual' || place < limits.vehiclesEachYear, {
        most: String(limits.vehiclesEachYear),
      });
    }
    case 'compensation':
      return {
        kind: 'exemption.compensation',
        amount: lesserOf(atLeastNil(gain), limits.compensationLimit),
        values: { limit: limits.compensationLimit },
      };
    case 'gift':
      return { kind: 'exemption.gift', amount: gain };
    case 'charity':
      return whole('charity', entityType === 'ngo');
  }
}
