import type { Transaction } from '../../types/transaction';
import { calendarYearOf, monthOf, shiftMonth } from '../../utils/dates';
import { atLeastNil, lesserOf, type Money, NIL, sumOf } from '../../utils/money';
import type { YearContext } from './context';
import type { LineKind } from './lineKinds';

/** A disposal with its gain, which is negative for a loss. */
export interface Sale {
  entry: Transaction;
  isShares: boolean;
  gain: Money;
}

/** How much of a gain or loss is left out of tax, and why. */
export interface Exemption {
  kind: LineKind & `exemption.${string}`;
  amount: Money;
  values?: Record<string, string>;
}

function shareExemption({ rules }: YearContext, sale: Sale, sales: readonly Sale[]): Exemption {
  const to = monthOf(sale.entry.date);
  const from = shiftMonth(to, -11);
  const recent = sales.filter(
    ({ isShares, entry }) => isShares && from <= monthOf(entry.date) && monthOf(entry.date) <= to,
  );
  const proceeds = sumOf(recent.map(({ entry }) => entry.amount));
  const gains = sumOf(recent.map(({ gain }) => gain));
  const { shareProceedsLimit, shareGainsLimit } = rules.gains;
  const values = {
    from,
    to,
    proceeds: proceeds.toFixed(),
    gains: gains.toFixed(),
    shareProceedsLimit,
    shareGainsLimit,
  };

  if (proceeds.lt(shareProceedsLimit) && gains.lte(shareGainsLimit))
    return { kind: 'exemption.shares', amount: sale.gain, values };
  if (sale.entry.gainRelief !== 'reinvested') return { kind: 'exemption.sharesOver', amount: NIL, values };
  const reinvested = lesserOf(sale.entry.reinvested, sale.entry.amount);
  const amount = sale.gain.times(reinvested).div(sale.entry.amount);
  return {
    kind: 'exemption.reinvested',
    amount,
    values: { reinvested: reinvested.toFixed(), proceeds: sale.entry.amount },
  };
}

/** Tests the reason that the user gave against the records. `sales` is every disposal so far, oldest first. */
export function exemptionOf(context: YearContext, sale: Sale, sales: readonly Sale[]): Exemption {
  const { entityType } = context.facts.company;
  const { gains: limits } = context.rules;
  const { entry, gain } = sale;
  const alike = sales.filter((other) => other.entry.gainRelief === entry.gainRelief);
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
      return whole('home', entityType === 'individual' && alike[0] === sale);
    case 'movables': {
      const proceeds = sumOf(
        alike
          .filter((other) => other.entry.fiscalYearId === entry.fiscalYearId)
          .map((other) => other.entry.amount),
      );
      return whole('movables', entityType === 'individual' && proceeds.lte(limits.movablesLimit), {
        proceeds: proceeds.toFixed(),
        limit: limits.movablesLimit,
      });
    }
    case 'vehicle': {
      const place = alike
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
