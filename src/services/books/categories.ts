import { BUILT_IN_CATEGORIES, carriesVat, categoryName } from '../../domain/ledger/categories';
import { taxPeriodUnitOf } from '../../domain/ledger/entryDefaults';
import { recategorised } from '../../domain/ledger/entryInput';
import { foldText } from '../../domain/ledger/searchText';
import { type Category, categoryForm, type CategoryInput } from '../../types/category';
import { parseForm } from '../../types/fields';
import { Refusal, type Translate } from '../../types/message';
import { editableInCategory } from '../database/ledgerQueries';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { entryGroupsIn, profileIn } from './profile';

const isBuiltIn = (id: string): boolean => BUILT_IN_CATEGORIES.some((category) => category.id === id);

/** Payroll and the list of what is due look for these categories, so they are never merged away or archived. */
export const isNeededByApp = ({ id, treatment }: Category): boolean =>
  treatment === 'payroll' || id === 'net-pay' || taxPeriodUnitOf(id) !== undefined;

async function entryCountsIn(repo: Repository): Promise<Map<string | null, number>> {
  const counts = new Map<string | null, number>();
  for (const { category, count } of await entryGroupsIn(repo))
    counts.set(category, (counts.get(category) ?? 0) + count);
  return counts;
}

/** How many entries each category has, over all the years. */
export const loadCategoryCounts = (books: Books): Promise<Map<string | null, number>> =>
  books.read(entryCountsIn);

/** `t` gives the built-in names as the user sees them, so that no two categories look alike. */
export const saveCategory = (
  books: Books,
  id: string,
  input: CategoryInput,
  t: Translate,
): Promise<Category> =>
  books.write(async (repo) => {
    const values = parseForm(categoryForm, input);
    const { categories } = await profileIn(repo);
    const before = categories.get(id);
    if (before && (before.type !== values.type || before.treatment !== values.treatment)) {
      throw new Refusal('lists.faults.treatmentFixed', undefined, { field: 'treatment' });
    }
    const namesake = [...categories.values()].find(
      (other) =>
        other.id !== id &&
        other.type === values.type &&
        foldText(categoryName(other, t)) === foldText(values.name),
    );
    if (namesake) {
      throw new Refusal(
        'lists.faults.categoryExists',
        { name: categoryName(namesake, t) },
        { field: 'name' },
      );
    }
    const keepsOwnName = isBuiltIn(id) && values.name === categoryName({ id, name: null }, t);
    const category: Category = {
      ...values,
      id,
      name: keepsOwnName ? null : values.name,
      defaultVat: carriesVat(values.treatment) ? values.defaultVat : 'none',
      archived: before?.archived ?? false,
    };
    await repo.categories.put(category);
    return category;
  });

async function retirable(repo: Repository, id: string): Promise<Category> {
  const category = (await profileIn(repo)).categories.get(id);
  if (!category || isNeededByApp(category)) throw new Refusal('lists.faults.categoryNeeded');
  return category;
}

export const setCategoryArchived = (books: Books, id: string, archived: boolean): Promise<void> =>
  books.write(async (repo) => {
    await repo.categories.put({ ...(await retirable(repo, id)), archived });
  });

/**
 * Moves a category's entries into another, each rebuilt by that one's rules with its cash unchanged. Entries of
 * closed years stay behind, and the category is archived rather than removed while anything still refers to it.
 */
export const mergeCategories = (
  books: Books,
  fromId: string,
  intoId: string,
): Promise<{ moved: number; left: number }> =>
  books.write(async (repo) => {
    const from = await retirable(repo, fromId);
    const profile = await profileIn(repo);
    if (profile.categories.get(intoId)?.type !== from.type || intoId === fromId) {
      throw new Refusal('faults.choose', undefined, { field: 'into' });
    }
    const entries = await editableInCategory(repo, fromId);
    const left = ((await entryCountsIn(repo)).get(fromId) ?? 0) - entries.length;
    const choice = { category: intoId, vatStatus: null, whtRate: null };
    const now = books.now().toISOString();
    await repo.transactions.putMany(entries.map((entry) => recategorised(entry, choice, profile, now)));

    const isInRules = profile.ruleVersions.some(({ rules }) =>
      rules.sectors.some((sector) => sector.exemptIncomeCategories.includes(fromId)),
    );
    if (left > 0 || isInRules || isBuiltIn(fromId)) await repo.categories.put({ ...from, archived: true });
    else await repo.categories.remove(fromId);
    return { moved: entries.length, left };
  });
