import { FlashList } from '@shopify/flash-list';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { type ReactElement, useState } from 'react';
import {
  Card,
  EmptyState,
  FilterChip,
  HeadlineCard,
  IconButton,
  ListRow,
  type PillProps,
  QueryView,
  Screen,
  Section,
  SectionLabel,
  Segmented,
  Stack,
  useListPadding,
} from '../../../components';
import { useBooks, useBooksPages, useBooksQuery, useProfile } from '../../../contexts';
import { settlementOf } from '../../../domain/ledger/totals';
import { useT } from '../../../i18n/useT';
import {
  type Debts,
  type Direction,
  type EntryCursor,
  type ListedEntry,
  loadDebts,
  loadUnpaidPage,
} from '../../../services/books/ledger';
import { space } from '../../../theme';
import { dateOfDay } from '../../../utils/dates';
import { naira } from '../../../utils/money';
import { EntryCard } from '../EntryCard';
import { titleOf } from '../entryWords';
import { useRowActions } from '../useRowActions';

const LARGEST_SHOWN = 5;
const toneOfAge = (days: number): PillProps['tone'] =>
  days > 90 ? 'danger' : days > 30 ? 'warning' : 'neutral';

interface WhoOwesProps {
  direction: Direction;
  debts: Debts;
  partyId: string | null;
  onParty: (partyId: string | null) => void;
}

function WhoOwes({ direction, debts, partyId, onParty }: WhoOwesProps): ReactElement {
  const t = useT();
  const parties = debts.parties.map((party) => ({ ...party, name: party.name ?? t('lists.unpaid.nobody') }));
  const shown =
    partyId === null ? parties.slice(0, LARGEST_SHOWN) : parties.filter((party) => party.partyId === partyId);
  const filter = (
    <FilterChip
      label={t('entry.counterparty')}
      allLabel={t('lists.unpaid.everyone')}
      options={parties.map((party) => ({ value: party.partyId, label: party.name, hint: naira(party.cash) }))}
      value={partyId}
      onChange={onParty}
    />
  );
  return (
    <>
      <HeadlineCard
        icon="clock"
        label={t(`lists.unpaid.total.${direction}`)}
        amount={debts.total}
        caption={t('lists.unpaid.caption')}
      />
      {parties.length > 0 && (
        <>
          <Section title={t(`lists.unpaid.who.${direction}`)} action={filter}>
            <Card list>
              {shown.map(({ partyId: id, name, count, since, cash }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={t('lists.unpaid.since', { count, since })}
                  amount={cash}
                  onPress={() => onParty(id === partyId ? null : id)}
                />
              ))}
            </Card>
          </Section>
          <SectionLabel>{t('lists.unpaid.oldestFirst')}</SectionLabel>
        </>
      )}
    </>
  );
}

export function UnpaidScreen(): ReactElement {
  const t = useT();
  const profile = useProfile();
  const today = dateOfDay(useBooks().today());
  const [{ open, markPaid }, dialog] = useRowActions();
  const debts = useBooksQuery([], loadDebts);
  const [picked, setPicked] = useState<Direction | null>(null);
  const [pickedParty, setPickedParty] = useState<string | null>(null);
  // It opens on the side that has something to show, and stays there when that is all paid.
  if (picked === null && debts.data)
    setPicked(debts.data.in.count === 0 && debts.data.out.count > 0 ? 'out' : 'in');
  const direction = picked ?? 'in';
  const partyId =
    debts.data?.[direction].parties.find((party) => party.partyId === pickedParty)?.partyId ?? null;
  const pages = useBooksPages<ListedEntry, EntryCursor>([direction, partyId], (books, after) =>
    loadUnpaidPage(books, direction, partyId, after),
  );

  function row({ item: entry }: { item: ListedEntry }): ReactElement {
    const title = titleOf(entry, profile, t);
    const days = differenceInCalendarDays(today, dateOfDay(entry.date));
    return (
      <EntryCard
        entry={entry}
        amount={settlementOf(entry)}
        pills={days > 0 ? [{ label: t('lists.unpaid.age', { count: days }), tone: toneOfAge(days) }] : []}
        onPress={() => open(entry)}
        trailing={
          <IconButton
            icon="check-circle"
            tone="success"
            label={t('lists.unpaid.markPaid', { name: title })}
            onPress={() => markPaid(entry)}
          />
        }
      />
    );
  }

  const head = (
    <Stack gap="lg" style={{ paddingBottom: space.sm }}>
      <Segmented
        label={t('lists.unpaid.title')}
        options={(['in', 'out'] as const).map((value) => ({
          value,
          label: t(`lists.unpaid.sides.${value}`),
          count: debts.data?.[value].count,
        }))}
        value={direction}
        onChange={setPicked}
      />
      <QueryView query={debts}>
        {(data) => (
          <WhoOwes direction={direction} debts={data[direction]} partyId={partyId} onParty={setPickedParty} />
        )}
      </QueryView>
    </Stack>
  );
  return (
    <Screen scroll={false} width="form">
      <FlashList
        data={pages.error ? [] : pages.data}
        keyExtractor={(entry) => entry.id}
        renderItem={row}
        ListHeaderComponent={head}
        ListEmptyComponent={
          debts.data && !debts.error ? (
            <QueryView query={pages}>
              {() => (
                <EmptyState
                  icon="check-circle"
                  tone="success"
                  title={t(`lists.unpaid.empty.${direction}`)}
                  text={t('lists.unpaid.emptyText')}
                />
              )}
            </QueryView>
          ) : null
        }
        onEndReached={pages.loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useListPadding()}
      />
      {dialog}
    </Screen>
  );
}
