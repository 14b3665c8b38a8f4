import type { ReactElement } from 'react';
import { useT } from '../i18n/useT';
import { corner, space, themedStyles, TOUCH_SIZE } from '../theme';
import { Icon } from './Icon';
import { useNav } from './routing';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The short disclaimer that goes beside every tax figure. It opens the full page. */
export function EstimateNote(): ReactElement {
  const t = useT();
  const nav = useNav();
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      accessibilityHint={t('disclaimer.readMore')}
      onPress={() => nav.navigate('Disclaimer')}
      style={styles.note}
    >
      <Icon name="info" tone="warning" size={18} />
      <Text variant="small" tone="warning" style={styles.words}>
        {t('disclaimer.short')}
      </Text>
      <Icon name="chevron-right" tone="warning" size={18} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.warning.border,
    backgroundColor: palette.warning.tint,
  },
  words: { flex: 1 },
}));
