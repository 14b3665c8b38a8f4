import type { ReactElement } from 'react';
import { useT } from '../i18n/useT';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchBoxProps extends Pick<
  InputBoxProps,
  'autoFocus' | 'onSubmitEditing' | 'onKeyPress' | 'onFocus'
> {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

/** A search field with a button that clears it. */
export function SearchBox({ label, value, onChange, ...rest }: SearchBoxProps): ReactElement {
  const t = useT();
  return (
    <InputBox
      {...rest}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search" size={18} />}
      after={
        value !== '' && <IconButton icon="x" label={t('common.clearSearch')} onPress={() => onChange('')} />
      }
    />
  );
}
