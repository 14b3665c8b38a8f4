import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ActionMenu, Icon, type SizedColumn, TableRow, Touchable } from '../../../components';
import { useProfile } from '../../../contexts';
import { lockOf } from '../../../domain/ledger/entry';
import { settlementOf } from '../../../domain/ledger/totals';
import { useT } from '../../../i18n/useT';
import type { ListedEntry } from '../../../services/books/ledger';
import { corner, TOUCH_SIZE } from '../../../theme';
import { EntryCard } from '../EntryCard';
import { statusPillsOf, taxPillsOf, titleOf } from '../entryWords';
import type { RowActions } from '../useRowActions';

interface EntryRowProps {
  entry: ListedEntry;
  /** Null for a card. */
  columns: SizedColumn<ListedEntry>[] | null;
  /** Undefined unless entries are being selected. */
  ticked: boolean | undefined;
  onToggle: (entry: ListedEntry) => void;
  rowActions: RowActions;
}

function EntryRowOrCard({ entry, columns, ticked, onToggle, rowActions }: EntryRowProps): ReactElement {
  const t = useT();
  const profile = useProfile();
  const title = titleOf(entry, profile, t);
  const isLocked = lockOf(entry, profile.years) !== null;
  const selecting = ticked !== undefined;
  const press = (): void => (selecting && !isLocked ? onToggle(entry) : rowActions.open(entry));
  const actions = rowActions.actionsFor(entry);
  const tick = selecting && (
    <Touchable
      role="checkbox"
      aria-label={t('ledger.selecting.tick', { name: title })}
      aria-checked={ticked}
      disabled={isLocked}
      onPress={press}
      style={styles.tick}
    >
      <Icon
        name={isLocked ? 'lock' : ticked ? 'check-square' : 'square'}
        tone={ticked ? 'primary' : 'muted'}
        size={22}
      />
    </Touchable>
  );

  const trailing = tick || (actions.length > 0 ? <ActionMenu title={title} actions={actions} /> : <></>);
  if (columns) return <TableRow columns={columns} item={entry} onPress={press} trailing={trailing} />;

  const cash = settlementOf(entry);
  return (
    <EntryCard
      entry={entry}
      amount={entry.amount}
      detail={
        cash === entry.amount
          ? undefined
          : t(entry.paidOn === null ? 'ledger.dueOf' : 'ledger.cashOf', { cash })
      }
      pills={[...statusPillsOf(entry, profile, t), ...taxPillsOf(entry, t)]}
      onPress={press}
      swipeActions={selecting ? undefined : actions}
      trailing={trailing}
    />
  );
}

/** Each read of the books makes new objects, and only the rows that really changed should be drawn again. */
export const EntryRow = memo(
  EntryRowOrCard,
  ({ entry: before, ...restBefore }, { entry, ...rest }) =>
    shallowEqual(before, entry) && shallowEqual(restBefore, rest),
);

const styles = StyleSheet.create({
  tick: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
  },
});
