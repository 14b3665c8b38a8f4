import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Row, Stack, Text } from '../../../components';
import type { CashMonth } from '../../../domain/cash';
import { useT } from '../../../i18n/useT';
import { typeface, usePalette } from '../../../theme';
import { monthText } from '../../../utils/dates';

const HEIGHT = 200;
const PLOT = { top: 10, bottom: HEIGHT - 22 };
const WIDEST_BAR = 22;
const LETTER_WIDTH = 7;
/** The room that a month's three letters need. */
const LABEL_WIDTH = 30;
const UNITS = ['', 'k', 'm', 'bn', 'tn'];

/** The least of 2, 4, 6, 8 or 10 times a power of ten naira that holds the tallest bar, so that its half is round too. */
function axisTop(tallest: bigint): bigint {
  for (let power = 100n; ; power *= 10n) {
    const top = [2n, 4n, 6n, 8n, 10n].map((step) => step * power).find((each) => each >= tallest);
    if (top !== undefined) return top;
  }
}

/** `₦20m`, for an amount that is one digit and then noughts. */
function axisLabel(kobo: bigint): string {
  const digits = String(kobo / 100n);
  const unit = Math.min(Math.floor((digits.length - 1) / 3), UNITS.length - 1);
  return `₦${digits.slice(0, digits.length - unit * 3)}${UNITS[unit]}`;
}

function Key({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <Row>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="small">{label}</Text>
    </Row>
  );
}

/** Paired bars of each month's money in and out. The table beside it gives the same figures as text. */
export function CashChart({ months }: { months: readonly CashMonth[] }): ReactElement {
  const t = useT();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const colors = { inflow: palette.primary, outflow: palette.outline };
  const top = axisTop(
    months.flatMap(({ inflow, outflow }) => [inflow, outflow]).reduce((a, b) => (a > b ? a : b), 0n),
  );
  const heightOf = (kobo: bigint): number =>
    kobo > 0n ? Math.max(1, (Number((kobo * 1000n) / top) / 1000) * (PLOT.bottom - PLOT.top)) : 0;
  const left = (axisLabel(top).length + 2) * LETTER_WIDTH;
  const slot = (width - left) / months.length;
  const bar = Math.min(WIDEST_BAR, slot * 0.36);
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  const type = { fill: palette.muted, fontFamily: typeface.regular, fontSize: 11 };
  const span = { from: months[0]?.month ?? '', to: months.at(-1)?.month ?? '' };

  return (
    <Stack>
      <View
        accessible
        role="img"
        aria-label={t('cash.chartAlternative', span)}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > left && (
          <Svg width={width} height={HEIGHT}>
            {[0n, top / 2n, top].map((level) => {
              const y = PLOT.bottom - heightOf(level);
              return (
                <G key={String(level)}>
                  <Line x1={left} x2={width} y1={y} y2={y} stroke={palette.hairline} />
                  <SvgText {...type} x={left - 6} y={y + 4} textAnchor="end">
                    {axisLabel(level)}
                  </SvgText>
                </G>
              );
            })}
            {months.map((flow, index) => {
              const middle = left + slot * (index + 0.5);
              return (
                <G key={flow.month}>
                  {(['inflow', 'outflow'] as const).map((way) => {
                    const height = heightOf(flow[way]);
                    const x = way === 'inflow' ? middle - bar - 0.5 : middle + 0.5;
                    return (
                      <Rect
                        key={way}
                        x={x}
                        y={PLOT.bottom - height}
                        width={bar}
                        height={height}
                        rx={2}
                        fill={colors[way]}
                      />
                    );
                  })}
                  {(months.length - 1 - index) % labelEvery === 0 && (
                    <SvgText {...type} x={middle} y={HEIGHT - 6} textAnchor="middle">
                      {monthText(flow.month).slice(0, 3)}
                    </SvgText>
                  )}
                </G>
              );
            })}
          </Svg>
        )}
      </View>
      <Row wrap gap="lg" justify="center">
        <Key color={colors.inflow} label={t('cash.inflow')} />
        <Key color={colors.outflow} label={t('cash.outflow')} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, overflow: 'hidden' },
  swatch: { width: 12, height: 12, borderRadius: 2 },
});
