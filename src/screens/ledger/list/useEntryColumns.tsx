import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { type Column, Pill, Row, type SizedColumn, Text, useSizedColumns } from '../../../components';
import { useProfile } from '../../../contexts';
import { groupOfEntry, signedCashOf } from '../../../domain/ledger/totals';
import { useT } from '../../../i18n/useT';
import type { ListedEntry } from '../../../services/books/ledger';
import { pageWidth, useViewport } from '../../../theme';
import { dayText } from '../../../utils/dates';
import { amountOfKobo, NIL_AMOUNT } from '../../../utils/money';
import { kindNameOf, statusPillsOf, titleOf } from '../entryWords';

const SIDE_RAIL = 216;
/** The page's margins and each row's menu. */
const AROUND_CELLS = 128;

const unlessNil = (amount: string): string | null => (amount === NIL_AMOUNT ? null : amount);

/** The rows that hold the longest figures, which are all that sizing the columns needs. */
const longestOf = (entries: readonly ListedEntry[]): ListedEntry[] =>
  entries.length === 0
    ? []
    : (['amount', 'vatAmount', 'whtAmount'] as const).map((field) =>
        entries.reduce((most, entry) => (entry[field].length > most[field].length ? entry : most)),
      );

/** The table's columns. Where figures leave too little room, the taxes go first and then the cash. */
export function useEntryColumns(entries: readonly ListedEntry[]): SizedColumn<ListedEntry>[] {
  const t = useT();
  const profile = useProfile();
  const room = Math.min(useViewport().width - SIDE_RAIL, pageWidth.page) - AROUND_CELLS;
  const columns = useMemo(
    (): Column<ListedEntry>[] => [
      { title: t('entry.date'), text: (entry) => dayText(entry.date), width: 104, grow: 0 },
      {
        title: t('entry.description'),
        width: 170,
        grow: 3,
        render: (entry) => {
          const more = [entry.description && entry.counterparty, entry.invoiceNumber]
            .filter(Boolean)
            .join(' · ');
          return (
            <>
              <Text variant="label" numberOfLines={2} style={styles.words}>
                {titleOf(entry, profile, t)}
              </Text>
              {more !== '' && (
                <Text variant="small" numberOfLines={2} style={styles.words}>
                  {more}
                </Text>
              )}
            </>
          );
        },
      },
      {
        title: t('entry.category'),
        width: 140,
        grow: 2,
        render: (entry) => (
          <Row wrap gap="xs" style={styles.words}>
            <Text variant="cell" numberOfLines={2}>
              {kindNameOf(entry, profile, t)}
            </Text>
            {statusPillsOf(entry, profile, t).map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </Row>
        ),
      },
      { title: t('entry.figures.value'), amount: (entry) => entry.amount, grow: 0 },
      { title: t('entry.figures.vat'), amount: (entry) => unlessNil(entry.vatAmount), width: 72, grow: 0 },
      { title: t('entry.figures.wht'), amount: (entry) => unlessNil(entry.whtAmount), width: 72, grow: 0 },
      {
        title: t('ledger.cash'),
        amount: (entry) => unlessNil(amountOfKobo(signedCashOf(groupOfEntry(entry, profile.categories)))),
        grow: 0,
      },
    ],
    [t, profile],
  );
  const sized = useSizedColumns(
    columns,
    useMemo(() => longestOf(entries), [entries]),
  );
  return useMemo(() => {
    const essential = sized.slice(0, 4);
    const fits = (shown: SizedColumn<ListedEntry>[]): boolean =>
      shown.reduce((width, { box }) => width + box.width, 0) <= room;
    return [sized, [...essential, ...sized.slice(-1)]].find(fits) ?? essential;
  }, [sized, room]);
}

const styles = StyleSheet.create({ words: { maxWidth: '100%' } });
