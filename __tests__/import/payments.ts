import type { Rows } from './support';

/** Every invented layout holds these four payments, from an opening balance of 10,000. */
export const MOVES = [
  '2026-03-02 150000.50',
  '2026-03-05 -50.00',
  '2026-03-05 -50.00',
  '2026-03-17 -42000.00',
];
export const PAYMENTS = [
  { day: '02', words: 'NIP FROM EXAMPLE STORES', size: '150,000.50', isIn: true, balance: '160,000.50' },
  { day: '05', words: 'STAMP DUTY', size: '50.00', isIn: false, balance: '159,950.50' },
  { day: '05', words: 'STAMP DUTY', size: '50.00', isIn: false, balance: '159,900.50' },
  { day: '17', words: 'TOTAL ENERGIES', size: '42,000.00', isIn: false, balance: '117,900.50' },
].map((payment) => ({
  ...payment,
  date: `${payment.day}/03/2026`,
  debit: payment.isIn ? '' : payment.size,
  credit: payment.isIn ? payment.size : '',
  signed: payment.isIn ? payment.size : `-${payment.size}`,
  serial: 46081 + Number(payment.day),
}));
export const each = (row: (payment: (typeof PAYMENTS)[number], index: number) => Rows[number]) =>
  PAYMENTS.map(row);
export const num = (text: string) => (text === '' ? '' : Number(text.replace(/,/g, '')));
export const blank = (count: number): Rows => Array(count).fill([]);
export const HEADINGS = ['Date', 'Narration', 'Debit', 'Credit', 'Balance'];
export const USUAL = each((p) => [p.date, p.words, p.debit, p.credit, p.balance]);
