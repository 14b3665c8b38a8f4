import { assetClassIdOf, isBuiltInClass } from '../../domain/assets';
import { type RuleSection, settingsOf } from '../../domain/rules/catalogue';
import { DEFAULT_RULES } from '../../domain/rules/defaults';
import {
  assetClassForm,
  type AssetClassInput,
  firstOpenDay,
  isSameValue,
  sectionForm,
  type SectionInput,
  versionsForEdit,
} from '../../domain/rules/edits';
import { rulesOn, versionName } from '../../domain/rules/versions';
import { openYearFor } from '../../domain/years';
import { parseForm } from '../../types/fields';
import { Refusal } from '../../types/message';
import { type Rules, rulesSchema } from '../../types/rules';
import type { Day } from '../../utils/dates';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { profileIn } from './profile';

/** Returns whether anything changed. */
async function writeEdit(
  repo: Repository,
  books: Books,
  from: Day,
  edit: (draft: Rules) => void,
): Promise<boolean> {
  const { ruleVersions } = await profileIn(repo);
  const next = (ruleVersions.at(-1)?.sequence ?? 0) + 1;
  const made = versionsForEdit(ruleVersions, from, edit);
  await repo.ruleSets.putMany(
    made.map(({ effectiveFrom, rules }, index) => ({
      id: books.newId(),
      sequence: next + index,
      version: versionName(next + index),
      effectiveFrom,
      ratesJson: JSON.stringify(rulesSchema.parse(rules)),
      createdAt: books.now().toISOString(),
    })),
  );
  return made.length > 0;
}

/** Values that differ from those in force on the form's date take effect from it. Returns whether any did. */
export const saveRuleSection = (books: Books, section: RuleSection, input: SectionInput): Promise<boolean> =>
  books.write(async (repo) => {
    const { ruleVersions, years } = await profileIn(repo);
    const { rules } = rulesOn(ruleVersions, input.from);
    const settings = settingsOf(section, rules);
    const { from, values } = parseForm(sectionForm(settings), input);
    // A rate may be set ahead for a year that is not added yet.
    if (from <= (years.at(-1)?.endDate ?? from)) openYearFor(years, from, 'from');
    const changed = settings.filter((setting) => !isSameValue(setting.read(rules), values[setting.id]));
    return writeEdit(repo, books, from, (draft) =>
      changed.forEach((setting) => setting.write(draft, values[setting.id])),
    );
  });

/** Every open year goes back to the defaults. An added class stays if an asset is in it. */
export const restoreDefaultRules = (books: Books): Promise<boolean> =>
  books.write(async (repo) => {
    const inUse = new Set((await repo.assets.all()).map((asset) => asset.assetClass));
    return writeEdit(repo, books, firstOpenDay(await profileIn(repo)), (draft) => {
      const kept = Object.entries(draft.assetClasses).filter(([id]) => inUse.has(id) && !isBuiltInClass(id));
      const assetClasses = { ...DEFAULT_RULES.assetClasses, ...Object.fromEntries(kept) };
      Object.assign(draft, DEFAULT_RULES, { assetClasses });
    });
  });

/** A class is added to every open year, whatever the date, so that no asset is ever without a rate. */
export const addAssetClass = (books: Books, input: AssetClassInput): Promise<boolean> =>
  books.write(async (repo) => {
    const { name, rate } = parseForm(assetClassForm, input);
    const id = assetClassIdOf(name);
    const profile = await profileIn(repo);
    const from = firstOpenDay(profile);
    const known = Object.keys(rulesOn(profile.ruleVersions, from).rules.assetClasses);
    if (known.some((other) => other.toLowerCase() === id.toLowerCase())) {
      throw new Refusal('rules.faults.classExists', undefined, { field: 'name' });
    }
    return writeEdit(repo, books, from, (draft) => Object.assign(draft.assetClasses, { [id]: rate }));
  });

export const removeAssetClass = (books: Books, id: string): Promise<boolean> =>
  books.write(async (repo) => {
    if (isBuiltInClass(id)) throw new Refusal('rules.faults.classBuiltIn');
    const user = (await repo.assets.all()).find((asset) => asset.assetClass === id);
    if (user) throw new Refusal('rules.faults.classInUse', { name: user.name });
    return writeEdit(repo, books, firstOpenDay(await profileIn(repo)), (draft) =>
      Reflect.deleteProperty(draft.assetClasses, id),
    );
  });
