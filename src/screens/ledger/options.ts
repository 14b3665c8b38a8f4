import type { Option } from '../../components';
import { categoryName, isCashOnly } from '../../domain/ledger/categories';
import type { CategoryIndex } from '../../domain/ledger/totals';
import { type Category, VAT_STATUSES, type VatStatus } from '../../types/category';
import type { Translate } from '../../types/message';

const shelfOf = ({ treatment }: Category): 'usual' | 'special' | 'cashOnly' => {
  if (['turnover', 'deductible', 'stock'].includes(treatment)) return 'usual';
  return isCashOnly(treatment) ? 'cashOnly' : 'special';
};

/** The categories of a type that an entry can be given. An archived one is offered only while it is `current`. */
export function categoryOptions(
  categories: CategoryIndex,
  type: Category['type'],
  t: Translate,
  current?: string,
): Option[] {
  const offered = [...categories.values()].filter(
    (category) =>
      category.type === type &&
      category.treatment !== 'payroll' &&
      (!category.archived || category.id === current),
  );
  return (['usual', 'special', 'cashOnly'] as const).flatMap((shelf) =>
    offered
      .filter((category) => shelfOf(category) === shelf)
      .map((category) => ({
        value: category.id,
        label: categoryName(category, t),
        group: t(`entry.shelves.${type}.${shelf}`),
      })),
  );
}

export const vatStatusOptions = (t: Translate): Option<VatStatus>[] =>
  VAT_STATUSES.map((value) => ({ value, label: t(`entry.vat.statuses.${value}`) }));
