import { type ReactNode, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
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
}

/** What can be done to an entry from a list, and a dialog to draw once, outside that list. */
export function useRowActions(): [actions: RowActions, dialog: ReactNode] {
  const t = useT();
  const nav = useNav();
  const { years } = useProfile();
  const remove = useLatestCallback(useDeleteEntries());
  const [paying, setPaying] = useState<Transaction | null>(null);

  const rowActions = useMemo((): RowActions => {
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
    };
  }, [t, nav, years, remove]);

  return [rowActions, paying && <MarkPaidDialog entry={paying} onClose={() => setPaying(null)} />];
}
