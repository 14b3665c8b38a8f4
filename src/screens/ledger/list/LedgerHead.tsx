import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, type Shortcut, Shortcuts, Stack, Text, Touchable, useNav } from '../../../components';
import { useActiveYear } from '../../../contexts';
import { isFiltered, type LedgerFilters } from '../../../domain/ledger/filters';
import { useT } from '../../../i18n/useT';
import type { LedgerSummary } from '../../../services/books/ledger';
import { corner, space, TOUCH_SIZE, useViewport } from '../../../theme';
import { TotalCards } from './TotalCards';

/** From this window width all eight shortcuts fit in one row of tiles. */
const ALL_TILES_FROM = 1160;

const LedgerShortcuts = memo(function LedgerShortcuts(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { width, fontScale } = useViewport();
  const allFit = width >= ALL_TILES_FROM * fontScale;
  const daily: Shortcut[] = [
    { label: t('common.add'), icon: 'plus', onPress: () => nav.navigate('Entry') },
    { label: t('ledger.shortcuts.import'), icon: 'upload', onPress: () => nav.navigate('ImportStatement') },
    { label: t('ledger.statuses.unpaid'), icon: 'clock', onPress: () => nav.navigate('Unpaid') },
    { label: t('ledger.shortcuts.cashFlow'), icon: 'activity', onPress: () => nav.navigate('CashFlow') },
  ];
  const lists: Shortcut[] = [
    { label: t('ledger.shortcuts.assets'), icon: 'box', onPress: () => nav.navigate('Assets') },
    { label: t('ledger.shortcuts.inventory'), icon: 'layers', onPress: () => nav.navigate('Inventory') },
    { label: t('lists.parties.title'), icon: 'users', onPress: () => nav.navigate('Counterparties') },
    { label: t('lists.categories.title'), icon: 'tag', onPress: () => nav.navigate('Categories') },
  ];
  if (allFit)
    return <Shortcuts items={[...daily, ...lists.map((item) => ({ ...item, tone: 'neutral' as const }))]} />;
  return (
    <Stack gap="sm">
      <Shortcuts items={daily} />
      <Row wrap gap="none" style={styles.links}>
        {lists.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} style={styles.link}>
            <Text variant="label" tone="info">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
});

export function LedgerHead({
  summary,
  filters,
}: {
  summary: LedgerSummary;
  filters: LedgerFilters;
}): ReactElement {
  const t = useT();
  const year = useActiveYear().label;
  const caption = isFiltered(filters) ? t('ledger.totals.filtered') : t('ledger.totals.ofYear', { year });
  return (
    <>
      <TotalCards income={summary.income} expense={summary.expense} caption={caption} />
      <LedgerShortcuts />
    </>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -space.xs },
  link: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.md,
  },
});
