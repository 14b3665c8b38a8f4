import type { Columns, Synonyms } from '../../../domain/import/headings';

const TRANSACTION = '(trans(action)?|tran|trn|txn|trx|tnx|payment|order|transfer)';
const AMOUNT = '(amount|amt|value)';
const DATE = '(date|dt|time|timestamp|dateandtime|datetime|day)';

/** A whole heading, as `headingKey` leaves it. */
const heading = (pattern: string): RegExp => new RegExp(`^(${pattern})$`);
const moneyColumn = (names: string): RegExp[] => [
  heading(`(settlement|settled|net)(${names})${AMOUNT}?`),
  heading(
    `(${AMOUNT}|${TRANSACTION}|total|lcy|money|cheques(and)?)?(${names})(or|and)?(${names})?(${AMOUNT}|transactions)?n?`,
  ),
];
// A heading may spell out its format: `Date (DD/MM/YYYY)`.
const dateColumn = (pattern: string): RegExp => heading(`(${pattern})([dmy]{6,9}|wat|utc|gmt1?)?`);

/** What a statement's columns can mean. These describe headings in general, and no one bank. */
export const ROLE_HEADINGS = {
  date: [
    dateColumn(`${TRANSACTION}date((and)?time)?|dateof${TRANSACTION}`),
    dateColumn('date((and)?time)?'),
    dateColumn(
      `(${TRANSACTION}|post(ed|ing)?|entry|book(ed|ing)?|created?|completed|operation|paid)(${DATE}|at|on)|date(posted|created|paid|completed)`,
    ),
    dateColumn(`timestamp|posted|when|(effective|settlement|process(ed|ing))${DATE}`),
    // Any other date that is the row's own: `Txn Posted Date`, `Date Initiated`, `Completion Time`.
    /^(?!v|.*(val|due|print|start|end|from|update|mandate|matur|birth|expir))(.*(date|dt|time)|date.*)$/,
  ],
  valueDate: [dateColumn(`v(al(ue)?)?${DATE}`)],
  moneyOut: moneyColumn(
    'debits?|debited|dr|withdrawals?|withdrawn|(money|paid|pay|cash|funds)?out|outflows?|outgoings?|spent|sent|payments|expenses?|expenditure',
  ),
  moneyIn: moneyColumn(
    'credits?|credited|cr|deposits?|deposited|lodge?ments?|(money|paid|pay|cash|funds)?in|inflows?|incomings?|received|receipts|income',
  ),
  amount: [
    heading(`(net|settled|settlement)${AMOUNT}?|${AMOUNT}settled`),
    heading(`(${TRANSACTION}|signed|local|lcy)?(amount|amt)(n|drcr|crdr|paid)?`),
    heading(`(${TRANSACTION}|gross|total)?${AMOUNT}|gross|total|sum|difference`),
  ],
  // These may hold how it was paid and a receipt's number, so they stand in only where no surer column is found.
  payment: [heading('payment')],
  receipt: [heading('receipt')],
  direction: [
    heading(
      '(drcr|crdr|dc|cd|debit(or)?credit|credit(or)?debit|in(or)?out|inflowoutflow)(indicator|ind|flag|type)?',
    ),
    heading('direction|indicator|flow|sign'),
  ],
  balanceBefore: [heading('(wallet|account)?balancebefore|(previous|prev|opening|pre|old)bal(ance)?')],
  balance: [
    heading(
      `(run(ning)?|closing|ending|cumulative|lcy|ledger|account|acct|wallet|current|new|post|book)?bal(ance)?(after${TRANSACTION}?|${AMOUNT}|n)?`,
    ),
    heading('(available|avail|cleared)bal(ance)?'),
  ],
  fee: [
    heading(`(${TRANSACTION}|bank|service|processing|merchant|total)?(fees?|charges?|commission)${AMOUNT}?`),
  ],
  status: [heading(`${TRANSACTION}?(status|state)`), heading(`${TRANSACTION}?(result|outcome)`)],
  description: [
    heading(`${TRANSACTION}?(narr(ations?)?|narrative|description|desc(ript?)?|particulars?)`),
    heading(`${TRANSACTION}?(remarks?|details?)`),
    heading('memo|notes?|purpose|comments?|reason|item|title|activity|transactions?(info)?'),
    /narration|description|particulars|remarks|details|text$/,
  ],
  kind: [heading(`(${TRANSACTION}|entry)?type`)],
  payee: [heading('(payee|counterparty|vendor|supplier|customer|merchant|payer)(name)?')],
  paidTo: [heading('tofrom|fromto|(beneficiary|recipient|receiver)(name)?|to')],
  paidBy: [heading('(source|sender|originator)(name)?|from')],
  category: [heading('category')],
  reference: [
    heading(`${TRANSACTION}?(ref(erence)?|id)(no|number|id)?`),
    heading('sessionid|(chq|cheque|instrument)(no|number)?'),
  ],
  currency: [heading('currency|ccy')],
} satisfies Synonyms<string>;

export type Role = keyof typeof ROLE_HEADINGS;

/** The roles that the user can point at a column. */
// prettier-ignore
export const MAPPED_ROLES = [
  'date', 'description', 'moneyOut', 'moneyIn', 'amount', 'direction', 'balance', 'fee', 'status', 'payee', 'category', 'reference',
] as const satisfies Role[];

/** One side alone is not enough: the other may be there under a heading that is not known. */
export const namesMoney = ({ amount, moneyIn, moneyOut, receipt, payment }: Columns<Role>): boolean =>
  amount !== undefined ||
  (moneyIn !== undefined && (moneyOut ?? payment) !== undefined) ||
  (receipt !== undefined && payment !== undefined);

export const isStatement = (columns: Columns<Role>): boolean =>
  (columns.date ?? columns.valueDate) !== undefined && namesMoney(columns);
