import { type ReactNode, useState } from 'react';
import { type RowAction, useNav } from '../../components';
import { useProfile } from '../../contexts';
import { lockOf } from '../../domain/ledger/entry';
import { useT } from '../../i18n/useT';
import type { Transaction } from '../../types/transaction';
import { MarkPaidDialog } from './MarkPaidDialog';
import { useDeleteEntries } from './useEntryChanges';

export interface RowActions {
  open: (entry: Transaction) => void;
  markPaid: (entry: Transaction) => void;
  actionsFor: (entry: Transaction) => RowAction[];
  /** To be drawn once, outside the list. */
  dialog: ReactNode;
}

/** What can be done to an entry from a list. */
export function useRowActions(): RowActions {
  const t = useT();
  const nav = useNav();
  const { years } = useProfile();
  const remove = useDeleteEntries();
  const [paying, setPaying] = useState<Transaction | null>(null);

  function actionsFor(entry: Transaction): RowAction[] {
    const lock = lockOf(entry, years);
    const actions: (RowAction | false)[] = [
      entry.paidOn === null && {
        label: t('ledger.markPaid'),
        icon: 'check-circle',
        onPress: () => setPaying(entry),
      },
      lock !== 'payroll' && {
        label: t('ledger.duplicate'),
        icon: 'copy',
        onPress: () => nav.navigate('Entry', { copyOf: entry.id }),
      },
      !lock && {
        label: t('common.delete'),
        icon: 'trash-2',
        danger: true,
        onPress: () => remove([entry.id]),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  return {
    open: ({ id }) => nav.navigate('Entry', { id }),
    markPaid: setPaying,
    actionsFor,
    dialog: paying && <MarkPaidDialog entry={paying} onClose={() => setPaying(null)} />,
  };
}
