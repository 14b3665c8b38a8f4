import type { TransactionInput } from '../../../types/transaction';
import { dayInMonth, type Month, monthNumberOf, shiftMonth } from '../../../utils/dates';
import { money } from '../../../utils/money';
import type { ItemKey, PartyKey } from './business';

export interface SampleEntry extends Partial<TransactionInput> {
  date: string;
  party?: PartyKey;
  item?: ItemKey;
}

/** Each calendar month's trade as a percentage of an ordinary one's: slow after the holidays, busy before them. */
const SEASON = [86, 88, 97, 104, 95, 92, 96, 101, 108, 103, 112, 131];

/** One month of ordinary trade. An entry whose `paidOn` has not come yet is left unpaid by the caller. */
export function tradeOf(month: Month): SampleEntry[] {
  const number = monthNumberOf(month);
  const on = (day: number): string => dayInMonth(month, day);
  const nextMonth = (day: number): string => dayInMonth(shiftMonth(month, 1), day);
  const seasonal = (amount: string): string =>
    money(amount)
      .times(SEASON[number - 1] ?? 100)
      .div(100)
      .toFixed(2);
  const invoice = (serial: number): string => `INV-${month.replace('-', '')}-${serial}`;
  const entry =
    (type: 'income' | 'expense') =>
    (
      day: number,
      category: string,
      description: string,
      amount: string,
      rest: Partial<SampleEntry> = {},
    ): SampleEntry => ({
      type,
      date: on(day),
      category,
      description,
      amount,
      vatStatus: 'standard',
      ...rest,
    });
  const [sale, cost] = [entry('income'), entry('expense')];

  const monthly = [
    sale(2, 'sales', 'Shop takings, drinks', seasonal('1935000'), { includesVat: true }),
    sale(4, 'sales', 'Rice and grains, wholesale', seasonal('5240000'), {
      vatStatus: 'zero',
      party: 'supermarket',
      invoiceNumber: invoice(1),
      paidOn: on(18),
    }),
    sale(5, 'sales', 'Drinks for the hotel bars', seasonal('4180000'), {
      party: 'hotel',
      invoiceNumber: invoice(2),
      whtRate: '2',
      whtKind: 'goods',
      paidOn: nextMonth(3),
    }),
    sale(16, 'sales', 'Shop takings, drinks', seasonal('2257500'), { includesVat: true }),
    sale(22, 'services', 'Catering for school events', seasonal('1460000'), {
      party: 'school',
      invoiceNumber: invoice(3),
      whtRate: '2',
      whtKind: 'services',
      paidOn: nextMonth(12),
    }),
    sale(1, 'rent-received', 'Back store, sublet', '150000', { vatStatus: 'exempt' }),
    cost(3, 'stock', 'Rice, 50 kg bags', seasonal('3720000'), {
      vatStatus: 'zero',
      party: 'mill',
      item: 'rice',
      paidOn: on(17),
    }),
    cost(4, 'stock', 'Bottled drinks, crates', seasonal('4650000'), {
      party: 'bottler',
      item: 'drinks',
      vatUse: 'taxable',
    }),
    cost(12, 'stock', 'Cartons and wrapping', seasonal('184000')),
    cost(5, 'fuel', 'Diesel for the generator', seasonal('412000'), { vatStatus: 'none' }),
    cost(9, 'utilities', 'Electricity', seasonal('236500'), { includesVat: true }),
    cost(10, 'phone-internet', 'Internet and airtime', '64500', { includesVat: true }),
    cost(20, 'transport', 'Haulage', seasonal('380000'), {
      party: 'haulier',
      whtRate: '2',
      whtKind: 'services',
      paidOn: nextMonth(8),
    }),
    cost(28, 'bank-charges', 'Bank charges', seasonal('18350'), { vatStatus: 'none' }),
  ];
  const quarterly = [
    cost(15, 'professional-fees', 'Bookkeeping review', '350000', {
      party: 'accountant',
      whtRate: '5',
      whtKind: 'professional',
      whtAuthority: 'state',
    }),
    cost(24, 'marketing', 'Radio adverts', '480000'),
  ];
  const yearly: Record<number, SampleEntry[]> = {
    1: [
      cost(2, 'rent', 'Warehouse rent for the year', '4800000', {
        vatStatus: 'exempt',
        party: 'landlord',
        whtRate: '10',
        whtKind: 'rent',
        whtAuthority: 'state',
      }),
    ],
    2: [cost(11, 'insurance', 'Fire and theft cover', '620000')],
    4: [sale(14, 'loan-in', 'Bank loan', '10000000', { vatStatus: 'none' })],
    5: [cost(19, 'fines', 'Parking fine', '50000', { vatStatus: 'none' })],
    7: [cost(8, 'sales-refund', 'Damaged crates returned', '126000', { party: 'hotel' })],
    10: [
      cost(14, 'loan-repayment', 'Bank loan repaid', '10000000', { vatStatus: 'none' }),
      cost(14, 'loan-interest', 'Interest on the bank loan', '1350000', { vatStatus: 'exempt' }),
    ],
    12: [cost(18, 'donations', 'Gift to a children’s home', '300000', { vatStatus: 'none' })],
  };
  return [...monthly, ...(number % 3 === 0 ? quarterly : []), ...(yearly[number] ?? [])];
}
