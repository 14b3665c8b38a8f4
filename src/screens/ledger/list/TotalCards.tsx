import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Amount, HeadlineCard, Row, StatCard, StatRow, Text } from '../../../components';
import { figureWidth } from '../../../components/Amount';
import { useT } from '../../../i18n/useT';
import { corner, pageWidth, space, themedStyles, useIsCramped, useIsWide, useViewport } from '../../../theme';
import { naira } from '../../../utils/money';

/** The page's margins, the gap, and the padding of both cards. */
const AROUND_FIGURES = 2 * space.lg + space.sm + 4 * space.md + 2;

/** Income beside expenses. On a phone the figures are set smaller sooner than stacked, to leave room for the rows. */
export const TotalCards = memo(function TotalCards({
  income,
  expense,
  caption,
}: Record<'income' | 'expense' | 'caption', string>): ReactElement {
  const t = useT();
  const styles = useStyles();
  const wide = useIsWide();
  const cramped = useIsCramped();
  const { width, fontScale } = useViewport();
  const variant = (['title', 'heading', 'label'] as const).find(
    (tried) =>
      (figureWidth(naira(income), tried) + figureWidth(naira(expense), tried)) * fontScale <=
      Math.min(width, pageWidth.page) - AROUND_FIGURES,
  );
  const first = { testID: 'total-income', label: t('ledger.totals.income'), amount: income };
  const second = { testID: 'total-expense', label: t('ledger.totals.expense'), amount: expense };

  if (wide || cramped || !variant) {
    return (
      <StatRow>
        <HeadlineCard {...first} icon="arrow-down-left" caption={caption} />
        <StatCard {...second} icon="arrow-up-right" caption={caption} />
      </StatRow>
    );
  }
  return (
    <Row align="stretch">
      {[first, second].map(({ testID, label, amount }, index) => {
        const navy = index === 0;
        const quiet = navy ? 'onHeadlineMuted' : 'muted';
        const flexBasis = figureWidth(naira(amount), variant) * fontScale + 2 * space.md;
        return (
          <View
            key={testID}
            testID={testID}
            style={[styles.card, navy ? styles.navy : styles.white, { flexBasis }]}
          >
            <Text variant="overline" tone={quiet}>
              {label}
            </Text>
            <Amount value={amount} variant={variant} tone={navy ? 'onHeadline' : 'ink'} />
            <Text variant="small" tone={quiet}>
              {caption}
            </Text>
          </View>
        );
      })}
    </Row>
  );
});

const useStyles = themedStyles((palette) => ({
  card: { flexGrow: 1, gap: 2, padding: space.md, borderRadius: corner.lg, boxShadow: palette.softShadow },
  navy: { backgroundColor: palette.headline },
  white: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.hairline },
}));
