import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Amount, Row, Stack, Text } from '../../../components';
import { figureWidth } from '../../../components/Amount';
import { movesNoCash } from '../../../domain/ledger/categories';
import type { Draft } from '../../../domain/ledger/entryDraft';
import { useT } from '../../../i18n/useT';
import { pageWidth, space, useViewport } from '../../../theme';
import { naira, NIL_AMOUNT } from '../../../utils/money';
import { cashLabelOf } from '../entryWords';

/** The value, VAT, WHT and cash that Save will store. */
export function FiguresSummary({ draft: { figures, input, kind } }: { draft: Draft }): ReactElement {
  const t = useT();
  const { width, fontScale } = useViewport();
  const isPaid = input.paid || movesNoCash(kind);
  const cells = [
    ['value', t('entry.figures.value'), figures?.amount],
    ['vat', t('entry.figures.vat'), figures?.vatAmount],
    ['wht', t('entry.figures.wht'), figures?.whtAmount],
    ['cash', cashLabelOf(input.type, isPaid, t), figures?.cash],
  ] as const;
  const needed = cells.reduce(
    (sum, [, , amount]) => sum + figureWidth(naira(amount ?? NIL_AMOUNT), 'small') + space.sm,
    0,
  );
  const inOneLine = needed * fontScale <= Math.min(width, pageWidth.form) - 2 * space.lg;
  return (
    <Row
      wrap
      justify={inOneLine ? 'space-between' : 'flex-start'}
      align="flex-start"
      gap="xs"
      role="group"
      aria-label={t('entry.figures.title')}
    >
      {cells.map(([name, label, amount]) => (
        <Stack key={name} gap="none" style={!inOneLine && styles.half} testID={`figure-${name}`}>
          <Text variant="tag" tone="muted">
            {label}
          </Text>
          <Amount
            value={amount ?? NIL_AMOUNT}
            variant={name === 'cash' ? 'label' : 'small'}
            tone={amount ? 'ink' : 'muted'}
          />
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { minWidth: '49%' } });
