import { z } from 'zod';
import { NIL_AMOUNT } from '../utils/money';
import { VAT_STATUSES } from './category';
import * as field from './fields';
import { fault } from './message';
import { WHT_KINDS } from './rules';
import * as stored from './stored';

export const TRANSACTION_TYPES = ['income', 'expense', 'capex', 'disposal'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

/** Which sales a purchase serves. Only `shared` input VAT is apportioned. */
export const VAT_USES = ['shared', 'taxable', 'exempt'] as const;
export const WHT_AUTHORITIES = ['federal', 'state'] as const;
/** The user's reason for a disposal's treatment. With none, only the share-sale thresholds are tested. */
export const GAIN_RELIEFS = [
  'taxable',
  'reinvested',
  'home',
  'movables',
  'vehicle',
  'compensation',
  'gift',
  'charity',
] as const;
export type GainRelief = (typeof GAIN_RELIEFS)[number];

const TAX_PERIOD = /^\d{4}(-\d\d)?$/;

export const transactionSchema = z.object({
  id: stored.id,
  fiscalYearId: stored.id,
  date: stored.day,
  paidOn: stored.day.nullable(),
  type: z.enum(TRANSACTION_TYPES),
  /** Null for capex, a disposal, and an imported row that still waits for one. */
  category: stored.id.nullable(),
  description: stored.text,
  /** Before VAT. Nil only for an asset that was scrapped. */
  amount: stored.amount,
  vatStatus: z.enum(VAT_STATUSES),
  vatAmount: stored.amount,
  /** Whether the business was registered on this entry's date. */
  vatRegistered: z.boolean(),
  vatUse: z.enum(VAT_USES),
  vatWithheld: z.boolean(),
  vatNotCharged: z.boolean(),
  whtRate: stored.rate,
  whtAmount: stored.amount,
  whtKind: z.enum(WHT_KINDS).nullable(),
  /** Who is owed the WHT deducted, or was paid by a `wht-paid` entry. */
  whtAuthority: z.enum(WHT_AUTHORITIES),
  whtNoteReceived: z.boolean(),
  counterpartyId: stored.id.nullable(),
  invoiceNumber: stored.text,
  deductible: z.boolean(),
  /** The asset that a disposal sells. An asset points at its own capex entry. */
  assetId: stored.id.nullable(),
  sellingCosts: stored.amount,
  gainRelief: z.enum(GAIN_RELIEFS).nullable(),
  reinvested: stored.amount,
  inventoryItemId: stored.id.nullable(),
  payrollRunId: stored.id.nullable(),
  /** The month, or the fiscal year's id, that a tax payment settles. */
  taxPeriod: z.string().regex(TAX_PERIOD).nullable(),
  importId: stored.id.nullable(),
  updatedAt: stored.instant,
});
export type Transaction = z.infer<typeof transactionSchema>;

/** A disposal for nothing: the asset was scrapped, lost or given away. */
export const isScrapped = ({ type, amount }: Pick<Transaction, 'type' | 'amount'>): boolean =>
  type === 'disposal' && amount === NIL_AMOUNT;

export const transactionForm = z
  .object({
    type: z.enum(TRANSACTION_TYPES),
    date: field.requiredDay,
    paid: z.boolean(),
    /** Blank on a paid entry means its own date. */
    paidOn: field.optionalDay,
    category: field.optionalChoice,
    description: field.freeText,
    amount: field.requiredAmount,
    /** The asset went for nothing, which is the one case of a nil amount. */
    scrapped: z.boolean().optional(),
    vatStatus: z.enum(VAT_STATUSES),
    includesVat: z.boolean(),
    /** For a bank line: `amount` is the cash that moved, and the value is worked back from it. */
    amountIsCash: z.boolean(),
    /** Blank is worked out from the rate; a figure is kept, to match the invoice. So too `whtAmount`. */
    vatAmount: field.optionalAmount,
    vatUse: z.enum(VAT_USES),
    vatWithheld: z.boolean(),
    vatNotCharged: z.boolean(),
    whtRate: field.rateOrNil,
    whtAmount: field.optionalAmount,
    whtKind: field.optionalOneOf(WHT_KINDS),
    whtAuthority: z.enum(WHT_AUTHORITIES),
    whtNoteReceived: z.boolean(),
    /** A name. One that the books do not know yet makes a new counterparty. */
    counterparty: field.optionalName,
    invoiceNumber: field.freeText,
    deductible: z.boolean(),
    addToRegister: z.boolean(),
    assetClass: field.optionalChoice,
    assetId: field.optionalChoice,
    sellingCosts: field.amountOrNil,
    gainRelief: field.optionalOneOf(GAIN_RELIEFS),
    reinvested: field.amountOrNil,
    inventoryItemId: field.optionalChoice,
    taxPeriod: field.optionalChoice.refine((period) => period === null || TAX_PERIOD.test(period), {
      error: fault('faults.choose'),
    }),
  })
  .refine((form) => form.amount !== NIL_AMOUNT || (form.type === 'disposal' && form.scrapped), {
    path: ['amount'],
    error: fault('faults.amount.nil'),
    when: () => true,
  })
  .refine((form) => (form.type !== 'income' && form.type !== 'expense') || Boolean(form.category), {
    path: ['category'],
    error: fault('faults.entry.category'),
    when: () => true,
  })
  .refine((form) => form.type !== 'disposal' || Boolean(form.assetId), {
    path: ['assetId'],
    error: fault('faults.entry.asset'),
    when: () => true,
  });
export type TransactionInput = z.input<typeof transactionForm>;
export type TransactionValues = z.output<typeof transactionForm>;

export const BLANK_TRANSACTION: TransactionInput = {
  type: 'expense',
  date: '',
  paid: true,
  paidOn: '',
  category: '',
  description: '',
  amount: '',
  scrapped: false,
  vatStatus: 'none',
  includesVat: false,
  amountIsCash: false,
  vatAmount: '',
  vatUse: 'shared',
  vatWithheld: false,
  vatNotCharged: false,
  whtRate: '',
  whtAmount: '',
  whtKind: '',
  whtAuthority: 'federal',
  whtNoteReceived: false,
  counterparty: '',
  invoiceNumber: '',
  deductible: true,
  addToRegister: true,
  assetClass: 'equipment',
  assetId: '',
  sellingCosts: '',
  gainRelief: '',
  reinvested: '',
  inventoryItemId: '',
  taxPeriod: '',
};

export const paymentForm = z.object({ paidOn: field.requiredDay });
