import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles, TOUCH_SIZE } from '../theme';
import { arrowKeysMoveFocus } from './keys';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentedProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** The blue segmented filter. Each segment is a radio named by its label; those that do not fit move down a line. */
export function Segmented<Value>(props: SegmentedProps<Value>): ReactElement {
  const { label, options, value, onChange, disabled } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} {...arrowKeysMoveFocus} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen, disabled && styles.disabled]}
          >
            <Text variant="label" tone={chosen ? 'onPrimary' : 'neutral'} align="center">
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="tag" tone={chosen ? 'onPrimary' : 'muted'}>
                {option.count.toLocaleString('en')}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.sunken,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs + 1,
    paddingVertical: space.xs,
    borderRadius: corner.md - 3,
  },
  chosen: { backgroundColor: palette.primary, outlineOffset: 1 },
  disabled: { opacity: 0.6 },
}));
