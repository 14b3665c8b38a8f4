import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { browserFontScale, corner, space, themedStyles, typeface, usePalette } from '../theme';

export interface InputBoxProps extends TextInputProps {
  before?: ReactNode;
  after?: ReactNode;
  faulty?: boolean;
  ref?: Ref<TextInput>;
}

/** Below 16 px, Safari zooms the page in on focus. */
const FONT_SIZE = 16;

/** The outlined text box under every typed field and the search box. */
export function InputBox({ before, after, faulty, onFocus, onBlur, ...rest }: InputBoxProps): ReactElement {
  const styles = useBoxStyles();
  const palette = usePalette();
  const most = rest.maxFontSizeMultiplier;
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[styles.box, focused && styles.focused, faulty && styles.faulty, rest.readOnly && styles.off]}
    >
      {before}
      <TextInput
        placeholderTextColor={palette.muted}
        // A browser's autofill would keep clients' figures outside the books.
        autoComplete="off"
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.tall,
          most && most < browserFontScale ? { fontSize: FONT_SIZE * most } : null,
        ]}
      />
      {after}
    </View>
  );
}

export const useBoxStyles = themedStyles((palette) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: 2,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  faulty: { borderColor: palette.danger.text, boxShadow: `0 0 0 1px ${palette.danger.text}` },
  off: { backgroundColor: palette.sunken, borderColor: palette.hairline },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.sm,
    paddingHorizontal: 0,
    fontFamily: typeface.regular,
    fontSize: FONT_SIZE * browserFontScale,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } as TextStyle }),
  },
  tall: { minHeight: 88, textAlignVertical: 'top' },
}));
