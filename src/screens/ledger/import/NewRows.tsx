import { type ReactElement, useMemo, useState } from 'react';
import { Card, ListRow, Notice, type PillProps, SearchBox, Section, Text } from '../../../components';
import { categoryName } from '../../../domain/ledger/categories';
import { foldText } from '../../../domain/ledger/searchText';
import { useT } from '../../../i18n/useT';
import { type LineSet, lineSetsOf } from '../../../services/import/plan';
import type { Label } from '../../../types/import';
import { amountOfKobo } from '../../../utils/money';
import type { DecidingProps } from './KnownRows';
import { LabelDialog } from './LabelDialog';
import { Paged } from './Paged';
import { rowsText } from './rowsText';

const SETS_BEFORE_SEARCH = 12;

const countIn = (sets: readonly LineSet[]): number =>
  sets.reduce((count, { lines }) => count + lines.length, 0);

/** The lines to be added, similar ones together, each set with its category and taxes. */
export function NewRows({ plan, decisions, onDecide }: DecidingProps): ReactElement | null {
  const t = useT();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<LineSet | null>(null);
  const sets = useMemo(() => lineSetsOf(plan, decisions), [plan, decisions]);
  const found = useMemo(() => {
    const words = foldText(search.trim());
    return words === ''
      ? sets
      : sets.filter(({ lines }) => lines.some(({ description }) => foldText(description).includes(words)));
  }, [sets, search]);
  if (sets.length === 0) return null;

  const offers = sets.filter(({ suggestion }) => suggestion?.from === 'offer');
  const waiting = countIn(sets.filter(({ label }) => label.category === null));
  const give = (labels: (readonly [string, Label])[]): void =>
    onDecide({ ...decisions, labels: new Map([...decisions.labels, ...labels]) });
  const acceptOffers = (): void =>
    give(offers.map(({ key, label, suggestion }) => [key, suggestion?.label ?? label]));

  function nameOf({ category: id }: Label): string | undefined {
    const category = plan.profile.categories.get(id ?? '');
    return category && categoryName(category, t);
  }

  function pillsOf({ label, suggestion, invoice }: LineSet): PillProps[] {
    const category = nameOf(label);
    if (invoice && !category) return [{ tone: 'warning', label: t('importing.sets.part') }];
    if (suggestion?.isBounce) return [{ tone: 'info', label: t('importing.sets.bounce') }];
    if (suggestion?.from === 'offer') {
      return [
        { tone: 'info', label: t('importing.sets.offer', { category: nameOf(suggestion.label) ?? '' }) },
      ];
    }
    if (category === undefined) return [{ tone: 'warning', label: t('importing.sets.none') }];
    const notes = [
      label.vatStatus === 'standard' && t('importing.sets.vat'),
      label.whtRate !== '0' && t('importing.sets.wht', { rate: label.whtRate }),
      suggestion && t(`importing.sets.${suggestion.from}`),
    ];
    return [
      { tone: 'success', label: category },
      ...notes.flatMap((note) => (note ? [{ label: note }] : [])),
    ];
  }

  const row = (set: LineSet): ReactElement => (
    <ListRow
      key={set.key}
      title={set.lines[0].description.slice(0, 120) || t('importing.sets.noWords')}
      subtitle={rowsText(set.lines.length, set.lines[0].day, (set.lines.at(-1) ?? set.lines[0]).day, t)}
      amount={amountOfKobo(set.cash)}
      amountTone={set.type === 'income' ? 'success' : 'ink'}
      signed
      pills={pillsOf(set)}
      onPress={() => setEditing(set)}
    />
  );

  return (
    <Section title={t('importing.sets.title')}>
      <Text tone="neutral">{t('importing.sets.text')}</Text>
      {offers.length > 0 && (
        <Notice
          tone="info"
          text={t('importing.sets.offers', { count: countIn(offers) })}
          action={{ label: t('importing.sets.accept'), onPress: acceptOffers }}
        />
      )}
      {(sets.length > SETS_BEFORE_SEARCH || search !== '') && (
        <SearchBox label={t('importing.sets.search')} value={search} onChange={setSearch} />
      )}
      {found.length === 0 ? (
        <Text tone="neutral">{t('common.noMatches')}</Text>
      ) : (
        <Paged items={found}>{(shown) => <Card list>{shown.map(row)}</Card>}</Paged>
      )}
      {waiting > 0 && <Notice tone="warning" text={t('importing.sets.waiting', { count: waiting })} />}
      {editing && (
        <LabelDialog
          set={editing}
          onApply={(label) => give([[editing.key, label]])}
          onSplit={() => onDecide({ ...decisions, split: new Set([...decisions.split, editing.key]) })}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
