import { z } from 'zod';
import * as field from '../../types/fields';
import { fault } from '../../types/message';
import type { Rules } from '../../types/rules';
import type { Day } from '../../utils/dates';
import type { Profile } from '../profile';
import { RULE_SECTIONS, type RuleSection, type RuleSetting, settingsOf } from './catalogue';
import type { TypedRule, Wording } from './valueKinds';
import { rulesOn, type RuleVersion } from './versions';

export const isSameValue = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The settings whose values differ between two sets of rules. */
export const differences = (
  before: Rules,
  after: Rules,
  sections: readonly RuleSection[] = RULE_SECTIONS,
): RuleSetting[] =>
  sections
    .flatMap((section) => settingsOf(section, before, after))
    .filter((setting) => !isSameValue(setting.read(before), setting.read(after)));

export function valueInWords(setting: RuleSetting, rules: Rules, wording: Wording): string {
  const value = setting.read(rules);
  return value === undefined ? wording.t('rules.absent') : setting.kind.words(value, wording);
}

/** The earliest day that a change of rules can reach. */
export const firstOpenDay = ({ years }: Profile): Day =>
  (years.find((year) => year.status === 'open') ?? years.at(-1))?.startDate ?? '';

export interface DatedRules {
  effectiveFrom: Day;
  rules: Rules;
}

/** The rules in force on a day, and then each set that takes over after it. */
export const rulesFrom = (versions: readonly RuleVersion[], from: Day): DatedRules[] =>
  [...new Set([from, ...versions.map((version) => version.effectiveFrom).filter((day) => day > from)])]
    .sort()
    .map((effectiveFrom) => ({ effectiveFrom, rules: rulesOn(versions, effectiveFrom).rules }));

/**
 * The versions that make an edit hold from a day on: none if it changes nothing. A new version replaces all older ones
 * from its date, so each change that was dated later is made again on its own date, with the edit in it.
 */
export function versionsForEdit(
  versions: readonly RuleVersion[],
  from: Day,
  edit: (draft: Rules) => void,
): DatedRules[] {
  const made: DatedRules[] = [];
  for (const { effectiveFrom, rules } of rulesFrom(versions, from)) {
    const draft = JSON.parse(JSON.stringify(rules)) as Rules;
    edit(draft);
    if (differences(made.at(-1)?.rules ?? rules, draft).length > 0)
      made.push({ effectiveFrom, rules: draft });
  }
  return made;
}

/** The day, no earlier than `earliest`, from which a section has had its latest values. */
export function lastChangedOn(versions: readonly RuleVersion[], section: RuleSection, earliest: Day): Day {
  const periods = rulesFrom(versions, earliest);
  const changed = periods.findLast(
    ({ rules }, index) => differences(periods[index - 1]?.rules ?? rules, rules, [section]).length > 0,
  );
  return changed?.effectiveFrom ?? earliest;
}

export interface SectionInput {
  from: string;
  /** By setting id. */
  values: Record<string, TypedRule>;
}

export const sectionForm = (
  settings: readonly RuleSetting[],
): z.ZodType<{ from: Day; values: Record<string, unknown> }, SectionInput> =>
  z.object({
    from: field.requiredDay,
    values: z.object(Object.fromEntries(settings.map(({ id, kind }) => [id, kind.schema]))),
  });

export const typedValues = (settings: readonly RuleSetting[], rules: Rules): SectionInput['values'] =>
  Object.fromEntries(settings.map((setting) => [setting.id, setting.kind.typed(setting.read(rules))]));

/** The classes, with their rates, that an asset acquired on this day can be put in. */
export function assetClassesFor(profile: Profile, acquiredOn: Day): Rules['assetClasses'] {
  const earliest = firstOpenDay(profile);
  return rulesOn(profile.ruleVersions, acquiredOn > earliest ? acquiredOn : earliest).rules.assetClasses;
}

export const assetClassForm = z.object({
  /** The name is kept as the class's id, with `_` for each space, so it takes only what an id can hold. */
  name: field.requiredName.pipe(
    z.string().regex(/^[A-Za-z][A-Za-z\d -]{0,59}$/, { error: fault('rules.faults.className') }),
  ),
  rate: field.requiredRate,
});
export type AssetClassInput = z.input<typeof assetClassForm>;
