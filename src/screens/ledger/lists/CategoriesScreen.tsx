import { type ReactElement, useState } from 'react';
import {
  ActionMenu,
  Button,
  Card,
  ListRow,
  QueryView,
  type RowAction,
  Screen,
  Section,
  Segmented,
} from '../../../components';
import { useBooks, useBooksQuery, useProfile, useToast } from '../../../contexts';
import { categoryName } from '../../../domain/ledger/categories';
import { useT } from '../../../i18n/useT';
import {
  isNeededByApp,
  loadCategoryCounts,
  mergeCategories,
  setCategoryArchived,
} from '../../../services/books/categories';
import type { Category } from '../../../types/category';
import { categoryOptions } from '../options';
import { CategoryDialog } from './CategoryDialog';
import { MergeDialog } from './MergeDialog';

type Task = { kind: 'edit'; category?: Category } | { kind: 'merge'; category: Category };

function CategoryMerge({ category, onClose }: { category: Category; onClose: () => void }): ReactElement {
  const t = useT();
  const books = useBooks();
  const toast = useToast();
  const { categories } = useProfile();
  return (
    <MergeDialog
      name={categoryName(category, t)}
      text={t('lists.categories.mergeText')}
      options={categoryOptions(categories, category.type, t).filter(({ value }) => value !== category.id)}
      warningFor={(intoId) => {
        const { treatment } = categories.get(intoId) ?? category;
        if (treatment === category.treatment) return undefined;
        return `${t('lists.categories.mergeWarning')} ${t(`lists.treatmentHints.${treatment}`)}`;
      }}
      onMerge={async (intoId) => {
        const { left } = await mergeCategories(books, category.id, intoId);
        toast(left > 0 ? t('lists.categories.leftBehind', { count: left }) : t('lists.merge.done'));
      }}
      onClose={onClose}
    />
  );
}

export function CategoriesScreen(): ReactElement {
  const t = useT();
  const books = useBooks();
  const { categories } = useProfile();
  const counts = useBooksQuery([], loadCategoryCounts);
  const [type, setType] = useState<Category['type']>('expense');
  const [task, setTask] = useState<Task | null>(null);
  const ofType = [...categories.values()]
    .filter((category) => category.type === type && category.treatment !== 'payroll')
    .sort((a, b) => categoryName(a, t).localeCompare(categoryName(b, t)));
  const archived = ofType.filter((category) => category.archived);

  function row(category: Category, count: number): ReactElement {
    const name = categoryName(category, t);
    const actions: RowAction[] = [
      {
        label: t('lists.merge.action'),
        icon: 'git-merge',
        onPress: () => setTask({ kind: 'merge', category }),
      },
      {
        label: t(category.archived ? 'lists.categories.restore' : 'lists.categories.archive'),
        icon: 'archive',
        onPress: () => setCategoryArchived(books, category.id, !category.archived),
      },
    ];
    return (
      <ListRow
        key={category.id}
        title={name}
        subtitle={`${t(`lists.treatments.${category.treatment}`)} · ${t('lists.entries', { count })}`}
        onPress={() => setTask({ kind: 'edit', category })}
        trailing={!isNeededByApp(category) && <ActionMenu title={name} actions={actions} />}
      />
    );
  }

  return (
    <Screen
      width="form"
      actions={
        <Button
          icon="plus"
          label={t('common.add')}
          name={t('lists.categories.add')}
          onPress={() => setTask({ kind: 'edit' })}
        />
      }
    >
      <Segmented
        label={t('entry.type')}
        options={(['expense', 'income'] as const).map((value) => ({
          value,
          label: t(`entry.types.${value}`),
        }))}
        value={type}
        onChange={setType}
      />
      <QueryView query={counts}>
        {(entries) => {
          const list = (shown: Category[]): ReactElement => (
            <Card list>{shown.map((category) => row(category, entries.get(category.id) ?? 0))}</Card>
          );
          return (
            <>
              {list(ofType.filter((category) => !category.archived))}
              {archived.length > 0 && (
                <Section title={t('lists.categories.archived')}>{list(archived)}</Section>
              )}
            </>
          );
        }}
      </QueryView>
      {task?.kind === 'edit' && (
        <CategoryDialog type={type} category={task.category} onClose={() => setTask(null)} />
      )}
      {task?.kind === 'merge' && <CategoryMerge category={task.category} onClose={() => setTask(null)} />}
    </Screen>
  );
}
