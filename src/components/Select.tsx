import { useId, useState, type KeyboardEvent, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';
import { useT } from '../i18n/useT';
import { browserFontScale, space } from '../theme';
import { Icon } from './Icon';
import { useBoxStyles } from './InputBox';
import { OptionPicker, type Option } from './OptionPicker';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onAdd?: (text: string) => void;
  placeholder?: string;
  disabled?: boolean;
  faulty?: boolean;
  ref?: Ref<View>;
}

/** A box that opens a list, for use outside a form. Wrap it in a FieldFrame to show its label. */
export function Select<Value>(props: SelectProps<Value>): ReactElement {
  const t = useT();
  const {
    label,
    options,
    value,
    onChange,
    onAdd,
    placeholder = t('common.choose'),
    disabled,
    faulty,
  } = props;
  const box = useBoxStyles();
  const [open, setOpen] = useState(false);
  const [firstKey, setFirstKey] = useState('');
  const openWith = (key: string): void => {
    setFirstKey(key);
    setOpen(true);
  };
  const listId = useId();
  const forBrowsers = {
    'aria-haspopup': 'dialog',
    'aria-controls': open ? listId : undefined,
    'aria-invalid': faulty,
    // Typing on the closed box starts a search, as on a browser's own.
    onKeyDownCapture: (event: KeyboardEvent) => {
      if (disabled || !/^[\p{L}\d]$/u.test(event.key) || event.ctrlKey || event.metaKey || event.altKey)
        return;
      event.preventDefault();
      openWith(event.key);
    },
  };
  const added = onAdd && typeof value === 'string' && value !== '' ? value : undefined;
  const shown = options.find((option) => option.value === value)?.label ?? added;
  const thenClose =
    <Given,>(take: (given: Given) => void) =>
    (given: Given) => {
      setOpen(false);
      take(given);
    };
  return (
    <>
      <Touchable
        ref={props.ref}
        role="combobox"
        aria-label={label}
        aria-expanded={open}
        {...(Platform.OS === 'web' ? forBrowsers : { accessibilityValue: { text: shown } })}
        disabled={disabled}
        onPress={() => openWith('')}
        style={[box.box, styles.box, faulty && box.faulty, disabled && box.off]}
      >
        <Text tone={shown === undefined ? 'muted' : 'ink'} numberOfLines={3} style={styles.value}>
          {shown ?? placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {open && (
        <OptionPicker
          id={listId}
          title={label}
          startSearch={firstKey}
          options={options}
          value={value}
          onPick={thenClose(onChange)}
          onAdd={onAdd && thenClose(onAdd)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: space.md + 2, paddingVertical: space.sm },
  value: { flex: 1, fontSize: 16 * browserFontScale },
});
