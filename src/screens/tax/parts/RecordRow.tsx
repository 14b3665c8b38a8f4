import type { ReactElement, ReactNode } from 'react';
import { ListRow, type PillProps, useNav } from '../../../components';
import { useBooksPages, useProfile, type Pages } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { type LineRecord, loadLineRecords } from '../../../services/books/lineRecords';
import type { EntryCursor } from '../../../services/database/totalsQueries';
import type { EntrySlice } from '../../../types/yearFigures';
import { dayText } from '../../../utils/dates';
import { kindNameOf } from '../../ledger/entryWords';

export const useLineRecords = (slice: EntrySlice): Pages<LineRecord> =>
  useBooksPages<LineRecord, EntryCursor>([slice], async (books, after) => {
    const { records, next } = await loadLineRecords(books, slice, after ?? undefined);
    return { items: records, next: next ?? null };
  });

interface RecordRowProps {
  record: LineRecord;
  detail?: string;
  pills?: PillProps[];
  trailing?: ReactNode;
}

/** A ledger entry with what it adds to a line. Pressing it opens the entry. */
export function RecordRow({ record: { entry, party, amount }, ...rest }: RecordRowProps): ReactElement {
  const t = useT();
  const nav = useNav();
  const profile = useProfile();
  const [title = '', ...others] = [entry.description, party?.name, kindNameOf(entry, profile, t)].filter(
    Boolean,
  );
  const paid =
    entry.paidOn !== null && entry.paidOn !== entry.date && t('tax.explain.paidOn', { date: entry.paidOn });
  const open = (): void =>
    entry.payrollRunId === null
      ? nav.push('Entry', { id: entry.id })
      : nav.push('PayrollRun', { month: entry.payrollRunId });
  return (
    <ListRow
      card
      title={title}
      subtitle={[dayText(entry.date), paid, ...others].filter(Boolean).join(' · ')}
      amount={amount}
      onPress={open}
      {...rest}
    />
  );
}
