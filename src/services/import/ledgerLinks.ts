import { categoryName } from '../../domain/ledger/categories';
import { foldText } from '../../domain/ledger/searchText';
import type { Profile } from '../../domain/profile';
import { rulesOn } from '../../domain/rules/versions';
import { type Category, EXPENSE_TREATMENTS, INCOME_TREATMENTS } from '../../types/category';
import { Refusal, type Translate } from '../../types/message';
import type { Transaction } from '../../types/transaction';
import { NIL_AMOUNT } from '../../utils/money';
import { assetFromEntry } from '../books/assetLinks';
import type { Books } from '../books/books';
import { allDisposals } from '../database/assetQueries';
import type { Repository } from '../database/repository';
import { type Additions, createPartyFinder } from './additions';
import type { LedgerRow } from './ledgerRows';

/** Finds the records that a ledger file names, and adds to `additions` those that these books lack. */
export interface LedgerLinks {
  /** The books' profile, with the categories added so far. */
  profile: Profile;
  categoryOf(row: LedgerRow): string | null;
  partyOf(row: LedgerRow): string | null;
  itemOf(row: LedgerRow): string | null;
  register(entry: Transaction, row: LedgerRow): void;
  /** The unsold asset that a disposal sells, which then counts as sold. */
  sell(row: LedgerRow): string;
}

export async function createLedgerLinks(
  repo: Repository,
  { newId }: Books,
  profile: Profile,
  additions: Additions,
  english: Translate,
): Promise<LedgerLinks> {
  const categories = new Map(profile.categories);
  const byName = new Map<string, Category>();
  function index(category: Category): Category {
    const key = `${category.type}|${foldText(categoryName(category, english))}`;
    byName.set(`${key}|${category.treatment}`, category).set(`${key}|null`, category);
    categories.set(category.id, category);
    return category;
  }
  profile.categories.forEach(index);
  const partyIdOf = createPartyFinder(await repo.counterparties.all(), additions, newId);
  const items = new Map((await repo.inventoryItems.all()).map(({ id, name }) => [foldText(name ?? ''), id]));
  const sold = new Set((await allDisposals(repo)).map(({ assetId }) => assetId));
  const unsold = new Set((await repo.assets.all()).filter(({ id }) => !sold.has(id)));

  return {
    profile: { ...profile, categories },
    partyOf: ({ names }) => partyIdOf(names.counterparty, names.taxId),

    categoryOf({ values: { type, vatStatus }, names, treatment, supply }) {
      if ((type !== 'income' && type !== 'expense') || names.category === '') return null;
      const coded = categories.get(names.categoryId);
      const key = `${type}|${foldText(names.category)}`;
      // The name comes first, so that a category typed over in a spreadsheet counts. A renamed one is known by its code.
      const known =
        byName.get(`${key}|${treatment}`) ??
        (coded?.type === type && coded.treatment === treatment
          ? (byName.get(`${key}|null`) ?? coded)
          : undefined);
      if (known) return known.id;
      const allowed: readonly string[] = type === 'income' ? INCOME_TREATMENTS : EXPENSE_TREATMENTS;
      if (treatment === null || !allowed.includes(treatment)) {
        throw new Refusal('importing.ledger.noCategory', { name: names.category });
      }
      const made = {
        id: newId(),
        type,
        name: names.category,
        treatment,
        defaultVat: vatStatus,
        supply,
        archived: false,
      };
      additions.categories.push(index(made));
      return made.id;
    },

    itemOf({ names: { item: name } }) {
      if (name === '') return null;
      const id = items.get(foldText(name)) ?? newId();
      if (!items.has(foldText(name))) additions.items.push({ id, name, opening: NIL_AMOUNT });
      items.set(foldText(name), id);
      return id;
    },

    register(entry, { values: { assetClass }, names }) {
      if (entry.type !== 'capex' || assetClass === null) return;
      if (!Object.hasOwn(rulesOn(profile.ruleVersions, entry.date).rules.assetClasses, assetClass)) {
        throw new Refusal('importing.ledger.noClass', { name: assetClass });
      }
      const asset = assetFromEntry(entry, newId(), assetClass);
      asset.name = names.asset || asset.name;
      additions.assets.push(asset);
      unsold.add(asset);
    },

    sell({ values: { date, assetClass }, names }) {
      const fitting = [...unsold].filter(
        (asset) =>
          foldText(asset.name) === foldText(names.asset) &&
          asset.acquiredOn <= date &&
          asset.assetClass === (assetClass ?? asset.assetClass),
      );
      const [asset] = fitting;
      if (!asset) throw new Refusal('importing.ledger.noAsset', { name: names.asset });
      // Namesakes of another cost or age would give another gain.
      if (fitting.some(({ cost, acquiredOn }) => cost !== asset.cost || acquiredOn !== asset.acquiredOn)) {
        throw new Refusal('importing.ledger.whichAsset', { name: names.asset });
      }
      unsold.delete(asset);
      return asset.id;
    },
  };
}
