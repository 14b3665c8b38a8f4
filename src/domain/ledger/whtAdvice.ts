import type { Company } from '../../types/company';
import type { Counterparty } from '../../types/counterparty';
import type { Rules, WhtKind, WhtPayee } from '../../types/rules';
import type { Transaction } from '../../types/transaction';
import { lesserOf, money } from '../../utils/money';

type Party = Pick<Counterparty, 'kind' | 'resident' | 'taxId'>;

/** Someone whose kind is not on record is taken to be a company. */
function payeeOf(party: Party | undefined): WhtPayee {
  const resident = party?.resident ?? true;
  if (party?.kind === 'individual') return resident ? 'individual' : 'foreignIndividual';
  return resident ? 'company' : 'foreignCompany';
}

/** WHT on a resident individual goes to their state, and all other WHT to the Nigeria Revenue Service. */
export const whtAuthorityFor = (party: Party | undefined): Transaction['whtAuthority'] =>
  payeeOf(party) === 'individual' ? 'state' : 'federal';

export interface WhtSuggestion {
  payee: WhtPayee;
  /** Null where the Regulations give none for this payee. */
  rate: string | null;
  /** `wouldDouble`: nobody is named, so whether there is a tax ID is not known. */
  taxId: 'noMatter' | 'doubled' | 'wouldDouble';
}

/** The rate to deduct from a payment to this party, by the Withholding Regulations 2024, First Schedule. */
export function whtToDeduct(rules: Rules, kind: WhtKind, party: Party | undefined): WhtSuggestion {
  const { rates, doublesWithoutTaxId } = rules.wht.table[kind];
  const payee = payeeOf(party);
  const rate = rates[payee];
  if (rate === null || !doublesWithoutTaxId || party?.taxId) return { payee, rate, taxId: 'noMatter' };
  if (!party) return { payee, rate, taxId: 'wouldDouble' };
  return { payee, rate: lesserOf(money(rate).times(2), '100').toFixed(), taxId: 'doubled' };
}

/** The rate that a customer should deduct. The profile's tax ID is optional, so a blank one doubles nothing. */
export function whtToSuffer(rules: Rules, kind: WhtKind, { entityType, taxId }: Company): WhtSuggestion {
  const { rates, doublesWithoutTaxId } = rules.wht.table[kind];
  const payee = entityType === 'individual' ? 'individual' : 'company';
  const rate = rates[payee];
  return { payee, rate, taxId: rate !== null && doublesWithoutTaxId && !taxId ? 'wouldDouble' : 'noMatter' };
}
