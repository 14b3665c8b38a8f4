import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Notice, Stack, useNav } from '../../../components';
import { useBooks, useProfile } from '../../../contexts';
import { NO_FILTERS } from '../../../domain/ledger/filters';
import { noteText } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';
import { adoptLedgerTurnover } from '../../../services/books/yearClose';
import { filtersChanged } from '../../../store/ledgerFilters';
import type { Note } from '../../../types/yearFigures';

type Remedies = Record<
  Exclude<Note['kind'], 'beganUnderOldLaw' | 'otherPrint' | 'etrShortfall'>,
  () => unknown
>;

function useRemedies(yearId: string): Remedies {
  const nav = useNav();
  const books = useBooks();
  const dispatch = useDispatch();
  return {
    openingMissing: () => nav.navigate('OpeningBalances'),
    uncategorised: () => {
      dispatch(filtersChanged({ ...NO_FILTERS, status: 'uncategorised' }));
      nav.popTo('Tabs', { screen: 'Ledger' });
    },
    stockUncounted: () => nav.navigate('Inventory'),
    startDateMissing: () => nav.navigate('Profile'),
    personalMissing: () => nav.navigate('Personal', { year: yearId }),
    capexNotRegistered: () => nav.navigate('Assets'),
    estimateDecides: () => adoptLedgerTurnover(books, yearId),
    vatOutgrown: () => nav.navigate('VatRegistration'),
    vatProfessional: () => nav.navigate('VatRegistration'),
    stateMissing: () => nav.popTo('Tabs', { screen: 'Payroll' }),
  };
}

/** Opening balances matter most to income tax. Beside the other taxes, their note waits until after the figures. */
export const splitNotes = (notes: readonly Note[]): Record<'before' | 'after', Note[]> => ({
  before: notes.filter(({ kind }) => kind !== 'openingMissing'),
  after: notes.filter(({ kind }) => kind === 'openingMissing'),
});

/** Missing facts and warnings, each with the way to mend it while the year is open. */
export function Notes({ yearId, notes }: { yearId: string; notes: readonly Note[] }): ReactElement | null {
  const t = useT();
  const remedies = useRemedies(yearId);
  const isOpen = useProfile().years.some(({ id, status }) => id === yearId && status === 'open');
  const canMend = (kind: Note['kind']): kind is keyof Remedies => isOpen && kind in remedies;
  if (notes.length === 0) return null;
  return (
    <Stack gap="sm">
      {notes.map(({ kind, values }) => (
        <Notice
          key={kind}
          tone={kind === 'openingMissing' || kind === 'personalMissing' ? 'info' : 'warning'}
          text={noteText({ kind, values }, t)}
          action={canMend(kind) ? { label: t(`tax.remedies.${kind}`), onPress: remedies[kind] } : undefined}
        />
      ))}
    </Stack>
  );
}
