import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionMenu,
  Icon,
  ListRow,
  type SizedColumn,
  SwipeRow,
  TableRow,
  Touchable,
} from '../../../components';
import { useProfile } from '../../../contexts';
import { isMoneyIn } from '../../../domain/ledger/categories';
import { lockOf } from '../../../domain/ledger/entry';
import { settlementOf } from '../../../domain/ledger/totals';
import { useT } from '../../../i18n/useT';
import type { ListedEntry } from '../../../services/books/ledger';
import { corner, TOUCH_SIZE } from '../../../theme';
import { dayText } from '../../../utils/dates';
import { kindNameOf, statusPillsOf, taxPillsOf, titleOf } from '../entryWords';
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

export function EntryRow({ entry, columns, ticked, onToggle, rowActions }: EntryRowProps): ReactElement {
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

  if (columns) {
    const menu = actions.length > 0 ? <ActionMenu title={title} actions={actions} /> : <></>;
    return <TableRow columns={columns} item={entry} onPress={press} trailing={tick || menu} />;
  }

  const moneyIn = isMoneyIn(entry.type);
  const cash = settlementOf(entry);
  const about = [dayText(entry.date), kindNameOf(entry, profile, t), entry.counterparty];
  const card = {
    title,
    subtitle: about.filter((part) => part && part !== title).join(' · '),
    amount: entry.amount,
    signed: moneyIn,
    amountTone: moneyIn ? ('success' as const) : undefined,
    detail: cash === entry.amount ? undefined : t('ledger.cashOf', { cash }),
    pills: [...statusPillsOf(entry, profile, t), ...taxPillsOf(entry, t)],
    onPress: press,
  };
  return selecting ? (
    <ListRow {...card} card trailing={tick} />
  ) : (
    <SwipeRow {...card} id={entry.id} actions={actions} />
  );
}

const styles = StyleSheet.create({
  tick: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
  },
});
