import { useState, type ReactElement } from 'react';
import { corner, space, themedStyles, TOUCH_SIZE } from '../theme';
import { Icon, type IconName } from './Icon';
import { OptionPicker, type Option } from './OptionPicker';
import { usePinnedScale } from './pinned';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  active?: boolean;
  icon?: IconName;
  endIcon?: IconName;
  /** A fuller name for screen readers. */
  name?: string;
}

/** A small rounded button, tinted while `active`. Put chips in a wrapping Row. */
export function Chip({ label, onPress, active, icon, endIcon, name }: ChipProps): ReactElement {
  const styles = useStyles();
  const mostScale = usePinnedScale();
  const tone = active ? 'info' : 'neutral';
  return (
    <Touchable onPress={onPress} aria-label={name} style={[styles.chip, active && styles.active]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text
        variant="label"
        tone={tone}
        numberOfLines={2}
        maxFontSizeMultiplier={mostScale}
        style={styles.label}
      >
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** The first option, which clears the filter: "All months". */
  allLabel: string;
  icon?: IconName;
}

/** A chip that opens a list. It shows `label` until something is chosen, and is then named "label: choice". */
export function FilterChip<Value>(props: FilterChipProps<Value>): ReactElement {
  const { label, options, value, onChange, allLabel, icon } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        name={chosen ? `${label}: ${chosen.label}` : label}
        active={chosen !== undefined}
        icon={icon}
        endIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionPicker<Value | null>
          title={label}
          options={[{ value: null, label: allLabel }, ...options]}
          value={value}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm - 2,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.neutral.border,
    backgroundColor: palette.card,
  },
  active: { backgroundColor: palette.info.tint, borderColor: palette.info.border },
  label: { flexShrink: 1 },
}));
