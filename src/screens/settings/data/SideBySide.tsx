import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Amount, Card, type IconName, type Ink, Text } from '../../../components';
import { figureWidth } from '../../../components/Amount';
import { useT } from '../../../i18n/useT';
import { corner, space, themedStyles, useViewport } from '../../../theme';
import { naira } from '../../../utils/money';

/** One fact about a set of books. */
export interface Fact {
  label: string;
  value: string;
  isAmount?: boolean;
}

interface SideBySideProps {
  title: string;
  icon: IconName;
  file: readonly Fact[];
  /** The same facts in the same order. Left out before first run. */
  here?: readonly Fact[];
  /** The least room for a value, in px. */
  cell?: number;
  testID: string;
}

export const LEAST_CARD_WIDTH = 400;

const written = ({ value, isAmount }: Fact): string => (isAmount ? naira(value) : value);

/** A file's facts beside this device's, with those that differ marked. Where two columns do not fit, each value has its own line. */
export function SideBySide({ title, icon, file, here, cell = 96, testID }: SideBySideProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useViewport();
  const amounts = [...file, ...(here ?? [])].filter(({ isAmount }) => isAmount);
  const width = Math.max(cell, ...amounts.map((fact) => figureWidth(written(fact), 'cell'))) * fontScale;

  const room = Math.min(windowWidth - 2 * space.lg, LEAST_CARD_WIDTH * fontScale) - 2 * space.lg;
  const stacked = here !== undefined && 2 * (width + space.sm) > room;
  const heads = [t('backup.preview.inFile'), t('backup.preview.here')];

  const line = (label: ReactNode, values: ReactNode[]): ReactElement => (
    <>
      <View style={[styles.label, { flexBasis: 88 * fontScale }]}>{label}</View>
      <View style={[styles.values, { flexBasis: stacked ? '100%' : (width + space.sm) * values.length }]}>
        {values.map((value, index) => (
          <View key={index} style={stacked ? styles.stacked : [styles.value, { flexBasis: width }]}>
            {stacked && <Text variant="small">{heads[index]}</Text>}
            {value}
          </View>
        ))}
      </View>
    </>
  );
  const shown = (fact: Fact, tone: Ink): ReactElement =>
    fact.isAmount ? (
      <Amount value={fact.value} variant="cell" tone={tone} />
    ) : (
      <Text variant="cell" tone={tone} align="right" style={styles.words}>
        {fact.value}
      </Text>
    );

  return (
    <Card title={title} icon={icon} gap="xs" fill testID={testID}>
      {here && !stacked && (
        <View aria-hidden style={styles.row}>
          {line(
            null,
            heads.map((head) => (
              <Text key={head} variant="tag" tone="muted" align="right">
                {head}
              </Text>
            )),
          )}
        </View>
      )}
      {file.map((fact, index) => {
        const ours = here?.[index];
        const differs = ours !== undefined && ours.value !== fact.value;
        const spoken = [
          `${fact.label}. ${heads[0]}: ${written(fact)}`,
          ours && `${heads[1]}: ${written(ours)}`,
        ];
        return (
          <View
            key={fact.label}
            accessible
            role="group"
            aria-label={spoken.filter(Boolean).join('. ')}
            style={[styles.row, differs && styles.differs]}
          >
            {line(
              <Text variant={differs ? 'label' : 'cell'} tone={differs ? 'warning' : 'muted'}>
                {fact.label}
              </Text>,
              ours
                ? [shown(fact, 'ink'), shown(ours, differs ? 'warning' : 'neutral')]
                : [shown(fact, 'ink')],
            )}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm - 2,
    borderRadius: corner.sm,
  },
  differs: { backgroundColor: palette.warning.tint },
  label: { flexGrow: 1 },
  values: { flexGrow: 2, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0, alignItems: 'flex-end' },
  stacked: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  words: { maxWidth: '100%' },
}));
