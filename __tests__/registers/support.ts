import { type RuleSection, settingsOf } from '../../src/domain/rules/catalogue';
import { type SectionInput, typedValues } from '../../src/domain/rules/edits';
import { rulesOn } from '../../src/domain/rules/versions';
import { findLine } from '../../src/domain/tax/lines';
import type { Books } from '../../src/services/books/books';
import { loadProfile } from '../../src/services/books/profile';
import { saveRuleSection } from '../../src/services/books/rules';
import { loadTaxPosition } from '../../src/services/books/taxes';
import type { AssetInput } from '../../src/types/asset';
import { toAmount } from '../../src/utils/money';

export const figure = async (books: Books, id: string) =>
  toAmount(findLine((await loadTaxPosition(books)).years, id)!.amount);

export const rulesInForce = async (books: Books, day: string) =>
  rulesOn((await loadProfile(books))!.ruleVersions, day).rules;

/** Saves a section as its form would, with some fields changed. */
export async function editRules(
  books: Books,
  section: RuleSection,
  changes: SectionInput['values'],
  from = '2026-01-01',
) {
  const rules = await rulesInForce(books, from);
  return saveRuleSection(books, section, {
    from,
    values: { ...typedValues(settingsOf(section, rules), rules), ...changes },
  });
}

export const VAN: AssetInput = {
  name: 'Van',
  assetClass: 'vehicle',
  cost: '8,000,000',
  acquiredOn: '2026-04-01',
  sourceTransactionId: '',
  earnsAllowance: true,
  openingWdv: '',
  yearsClaimed: '0',
};
