import { z } from 'zod';
import type { Counterparty } from '../../types/counterparty';
import { type Rules, WHT_KINDS } from '../../types/rules';
import { type Transaction, transactionForm, type TransactionInput } from '../../types/transaction';
import { type Day, isDay } from '../../utils/dates';
import type { Profile } from '../profile';
import { rulesOn } from '../rules/versions';
import { figuresOf } from './cashFigures';
import { carriesVat, carriesWht, type EntryKind, isMoneyIn } from './categories';
import { figureContextOf } from './entry';
import { usualCategory, usualTaxPeriod, usualVatStatus } from './entryDefaults';
import type { EntryFigures, FigureContext } from './entryFigures';
import { whtAuthorityFor, type WhtSuggestion, whtToDeduct, whtToSuffer } from './whtAdvice';

/** A form that is still being filled in: what it would store, and which fields follow from others. */

export type EntryField = keyof TransactionInput;
type Changes = Partial<TransactionInput>;

export interface Surroundings {
  profile: Profile;
  today: Day;
  /** The stored entry, when one is being edited. */
  before: Transaction | undefined;
  /** The counterparty that the form names. */
  party: Counterparty | undefined;
  /** Of the asset that is being bought or sold. */
  assetClass: string | undefined;
}

export interface Draft extends Surroundings {
  input: TransactionInput;
  /** The form's date, or today while that cannot be read. */
  date: Day;
  kind: EntryKind;
  context: FigureContext;
  rules: Rules;
  /** Null until the amounts can be read. */
  figures: EntryFigures | null;
  wht: WhtSuggestion | null;
}

const {
  amount,
  amountIsCash,
  includesVat,
  vatStatus,
  vatAmount,
  vatWithheld,
  whtRate,
  whtAmount,
  sellingCosts,
} = transactionForm.shape;
// prettier-ignore
const figureFields = z.object({
  amount, amountIsCash, includesVat, vatStatus, vatAmount, vatWithheld, whtRate, whtAmount, sellingCosts,
});

export function draftOf(input: TransactionInput, around: Surroundings): Draft {
  const { profile, party } = around;
  const date = isDay(input.date) ? input.date : around.today;
  const found = figureContextOf(
    profile,
    { type: input.type, category: input.category || null, date },
    around.before,
  );
  // Before a category is chosen, the form is that of an ordinary sale or purchase.
  const ordinary = input.type === 'income' ? 'turnover' : 'deductible';
  const context: FigureContext = found.kind === 'uncategorised' ? { ...found, kind: ordinary } : found;
  const { rules } = rulesOn(profile.ruleVersions, date);
  const typed = figureFields.safeParse(input).data;
  const whtKind = WHT_KINDS.find((kind) => kind === input.whtKind);
  const wht =
    whtKind &&
    (isMoneyIn(input.type)
      ? whtToSuffer(rules, whtKind, profile.company)
      : whtToDeduct(rules, whtKind, party));
  const figures = typed ? figuresOf(typed, context) : null;
  return { ...around, input, date, kind: context.kind, context, rules, figures, wht: wht ?? null };
}

const NO_WHT: Changes = { whtKind: '', whtRate: '', whtAmount: '' };

/** The usual value of each of these fields, unless the user has chosen their own. */
function usual(draft: Draft, chosen: ReadonlySet<EntryField>, ...fields: EntryField[]): Changes {
  const { input, date, profile, assetClass } = draft;
  const follows = (field: EntryField): boolean => fields.includes(field) && !chosen.has(field);
  const status = usualVatStatus({ ...input, date, assetClass }, profile);
  const rate = draft.wht?.rate ?? '';
  return {
    ...(follows('vatStatus') && status !== input.vatStatus && { vatStatus: status, vatAmount: '' }),
    ...(follows('taxPeriod') && { taxPeriod: usualTaxPeriod(input.category, date, profile.years) }),
    ...(follows('whtRate') && draft.wht && rate !== input.whtRate && { whtRate: rate, whtAmount: '' }),
    ...(follows('whtAuthority') &&
      input.category !== 'wht-paid' && { whtAuthority: whtAuthorityFor(draft.party) }),
  };
}

/** A tax typed to match one invoice does not fit another amount. WHT typed with no rate has nothing to go back to. */
const staleTaxes = ({ whtRate }: TransactionInput): Changes => ({
  vatAmount: '',
  ...(whtRate.trim() !== '' && { whtAmount: '' }),
});

/** Nothing is received for a scrapped asset, so nothing is taxed, withheld or owed. */
const SCRAPPED: Changes = {
  ...NO_WHT,
  amount: '0',
  amountIsCash: false,
  vatStatus: 'none',
  vatAmount: '',
  sellingCosts: '',
  paid: true,
  paidOn: '',
};

const NOTHING_CHOSEN = new Set<EntryField>();

function afterCategory(draft: Draft, chosen: ReadonlySet<EntryField>): Changes {
  return {
    ...usual(draft, chosen, 'vatStatus', 'whtRate', 'whtAuthority'),
    ...usual(draft, NOTHING_CHOSEN, 'taxPeriod'),
    ...(!carriesVat(draft.kind) && { vatAmount: '' }),
    ...(!carriesWht(draft.kind) && NO_WHT),
  };
}

/** What else changes when the user changes a field. `draft` holds the new value already. */
export function changesAfter(field: EntryField, draft: Draft, chosen: ReadonlySet<EntryField>): Changes {
  const { input } = draft;
  switch (field) {
    case 'type': {
      const cleared = {
        category: usualCategory(input.type, draft.profile),
        assetId: '',
        sellingCosts: '',
        ...(input.scrapped && { scrapped: false, amount: '' }),
      };
      const retyped = draftOf({ ...input, ...cleared }, draft);
      return { ...cleared, gainRelief: '', reinvested: '', ...afterCategory(retyped, chosen) };
    }
    case 'category':
      return afterCategory(draft, chosen);
    case 'date':
      return isDay(input.date) ? usual(draft, chosen, 'vatStatus', 'taxPeriod') : {};
    case 'assetClass':
      return usual(draft, chosen, 'vatStatus');
    case 'assetId':
      return { ...usual(draft, chosen, 'vatStatus'), gainRelief: '', reinvested: '' };
    case 'scrapped':
      return input.scrapped ? SCRAPPED : { amount: '', ...usual(draft, NOTHING_CHOSEN, 'vatStatus') };
    case 'gainRelief':
      return { reinvested: '' };
    case 'counterparty':
      return usual(draft, chosen, 'whtRate', 'whtAuthority');
    case 'amount':
    case 'includesVat':
      return staleTaxes(input);
    case 'vatStatus':
      return { vatAmount: '' };
    case 'whtKind':
      return draft.wht ? usual(draft, NOTHING_CHOSEN, 'whtRate') : NO_WHT;
    case 'whtRate':
      return { whtAmount: '' };
    case 'paid':
      return input.paid ? {} : { paidOn: '' };
    default:
      return {};
  }
}

/** A new entry starts from the last one with the same counterparty, except where the user has chosen already. */
export function rememberedFrom(last: Transaction, draft: Draft, chosen: ReadonlySet<EntryField>): Changes {
  const category = last.category ?? '';
  const isOtherBusiness = chosen.has('category') && draft.input.category !== category;
  if (isOtherBusiness || draft.profile.categories.get(category)?.archived) return {};
  const changes: Changes = {
    category,
    ...(last.vatRegistered === draft.context.vatRegistered && { vatStatus: last.vatStatus }),
    vatUse: last.vatUse,
    vatWithheld: last.vatWithheld,
    inventoryItemId: last.inventoryItemId ?? '',
    ...(!chosen.has('whtKind') &&
      !chosen.has('whtRate') && {
        whtKind: last.whtKind ?? '',
        whtRate: last.whtRate === '0' ? '' : last.whtRate,
      }),
  };
  const free = Object.fromEntries(
    Object.entries(changes).filter(([field]) => !chosen.has(field as EntryField)),
  );
  return {
    ...usual(draftOf({ ...draft.input, category }, draft), chosen, 'vatStatus', 'taxPeriod'),
    ...free,
  };
}
