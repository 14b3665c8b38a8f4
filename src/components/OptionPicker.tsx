import { Fragment, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useT } from '../i18n/useT';
import { space, themedStyles } from '../theme';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { arrowKeysMoveFocus } from './keys';
import { Stack } from './layout';
import { ListRow } from './ListRow';
import { SearchBox } from './SearchBox';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value = string> {
  value: Value;
  label: string;
  hint?: string;
  /** Neighbours with the same group are listed under that heading. */
  group?: string;
}

interface OptionPickerProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onPick: (value: Value) => void;
  /** Offers to add the typed text where no option has that label. */
  onAdd?: (text: string) => void;
  onClose: () => void;
  startSearch?: string;
  /** The id of the list, for the control that opened it. */
  id?: string;
}

const SEARCH_FROM = 9;
const MOST_SHOWN = 80;

/** Without case or tone marks, so that "ola" finds "Ọlá". */
const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The dialog behind SelectField and FilterChip. Typing narrows it, Enter takes the first match, arrows move. */
export function OptionPicker<Value>(props: OptionPickerProps<Value>): ReactElement {
  const { title, options, value, onPick, onAdd, onClose, startSearch = '' } = props;
  const t = useT();
  const styles = useStyles();
  const firstOption = useRef<View>(null);
  const [search, setSearch] = useState(startSearch);
  const typed = search.trim();
  const sought = plain(typed);
  const matches = options.filter(({ label, group = '' }) => plain(`${label} ${group}`).includes(sought));
  const exact = matches.find(({ label }) => plain(label) === sought);
  const canAdd = onAdd !== undefined && typed !== '' && !exact;

  const takeFirst = (): void => {
    const best = exact ?? matches[0];
    if (typed === '') return;
    if (best) onPick(best.value);
    else onAdd?.(typed);
  };

  const searchBox = (options.length >= SEARCH_FROM || onAdd || startSearch !== '') && (
    <SearchBox
      label={t(onAdd ? 'common.searchOrAdd' : 'common.search')}
      value={search}
      onChange={setSearch}
      autoFocus={Platform.OS === 'web'}
      onSubmitEditing={takeFirst}
      onKeyPress={(event) => event.nativeEvent.key === 'ArrowDown' && firstOption.current?.focus()}
    />
  );

  return (
    <Dialog title={title} onClose={onClose} pinned={searchBox} list>
      <View id={props.id} role="radiogroup" aria-label={title} {...arrowKeysMoveFocus}>
        {matches.slice(0, MOST_SHOWN).map((option, index) => {
          const chosen = option.value === value;
          return (
            <Fragment key={String(option.value)}>
              {option.group && option.group !== matches[index - 1]?.group ? (
                <Text variant="overline" style={styles.aside}>
                  {option.group}
                </Text>
              ) : null}
              <Touchable
                ref={index === 0 ? firstOption : undefined}
                role="radio"
                aria-checked={chosen}
                onPress={() => onPick(option.value)}
                style={[styles.option, chosen && styles.chosen]}
              >
                <Stack grow gap="none">
                  <Text variant={chosen ? 'strong' : 'body'}>{option.label}</Text>
                  {option.hint ? <Text variant="small">{option.hint}</Text> : null}
                </Stack>
                {chosen && <Icon name="check" tone="info" />}
              </Touchable>
            </Fragment>
          );
        })}
      </View>
      {canAdd && (
        <ListRow icon="plus" title={t('common.addNamed', { name: typed })} onPress={() => onAdd(typed)} />
      )}
      {!canAdd && matches.length === 0 && (
        <Text variant="small" style={styles.aside}>
          {t(onAdd ? 'common.typeToAdd' : 'common.noMatches')}
        </Text>
      )}
      {matches.length > MOST_SHOWN && (
        <Text variant="small" style={styles.aside}>
          {t('common.moreMatches', { more: matches.length - MOST_SHOWN })}
        </Text>
      )}
    </Dialog>
  );
}

const useStyles = themedStyles((palette) => ({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  chosen: { backgroundColor: palette.info.tint },
  aside: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
}));
