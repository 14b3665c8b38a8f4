import type { Rules, RuleSet } from '../../types/rules';
import type { Day } from '../../utils/dates';

export interface RuleVersion extends Omit<RuleSet, 'ratesJson'> {
  rules: Rules;
}

export const ruleVersionOf = ({ ratesJson, ...ruleSet }: RuleSet): RuleVersion => ({
  ...ruleSet,
  rules: JSON.parse(ratesJson) as Rules,
});

export const versionName = (sequence: number): string => `NTA-2025.${sequence}`;

/**
 * The newest version that had taken effect by that day, from a list in the order made. A new version so replaces
 * all older ones from its date on. A day before them all uses the first.
 */
export function rulesOn(versions: readonly RuleVersion[], day: Day): RuleVersion {
  const found = versions.findLast((version) => version.effectiveFrom <= day) ?? versions[0];
  if (!found) throw new Error('The books have no rule set.');
  return found;
}
