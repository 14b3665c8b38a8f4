import type { Company } from '../../types/company';
import type { Rules } from '../../types/rules';
import { type Month, monthOf, shiftMonth } from '../../utils/dates';
import type { YearContext } from './context';

type SectorRule = Rules['sectors'][number];

/** Individuals have none. */
export const sectorRulesFor = (company: Company, rules: Rules): SectorRule[] =>
  company.entityType === 'individual'
    ? []
    : rules.sectors.filter(({ sector }) => sector === company.sector || sector === company.entityType);

/** Each income category that a sector rule exempts, with the last month of this year that it covers. */
export function exemptCategories({ facts, rules, span, sheet }: YearContext): Map<string, Month> {
  const { businessStartedOn } = facts.company;
  const lastMonths = new Map<string, Month>();
  for (const { exemptIncomeCategories, exemptMonths } of sectorRulesFor(facts.company, rules)) {
    let last = span.to;
    if (exemptMonths !== null) {
      if (businessStartedOn === null) {
        sheet.note('startDateMissing');
        continue;
      }
      const end = shiftMonth(monthOf(businessStartedOn), exemptMonths - 1);
      if (end < last) last = end;
    }
    for (const category of exemptIncomeCategories) {
      const isTurnover = facts.categories.get(category)?.treatment === 'turnover';
      if (isTurnover && last >= (lastMonths.get(category) ?? span.from)) lastMonths.set(category, last);
    }
  }
  return lastMonths;
}
