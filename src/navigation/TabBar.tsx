import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconTile, Row, Stack, Text, Touchable } from '../components';
import { useProfile } from '../contexts';
import { useT } from '../i18n/useT';
import { corner, space, themedStyles, TOUCH_SIZE } from '../theme';
import { TABS, type TabRoute } from './routes';

const RAIL_WIDTH = 216;
/** Five labels share a phone's width, and the rail does not widen. */
const MOST_SCALE = 1.25;

interface TabBarProps {
  current: string | undefined;
  onOpen: (name: TabRoute['name']) => void;
}

function TabButtons({ current, onOpen, rail }: TabBarProps & { rail?: boolean }): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={t('common.tabs.label')} style={rail ? styles.railTabs : styles.barTabs}>
      {TABS.map(({ name, icon, title }) => {
        const selected = name === current;
        const tone = selected ? 'info' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(title)}
            aria-selected={selected}
            onPress={() => onOpen(name)}
            style={rail ? [styles.railTab, selected && styles.selected] : styles.barTab}
          >
            <View style={!rail && [styles.barIcon, selected && styles.selected]}>
              <Icon name={icon} tone={tone} />
            </View>
            <Text variant={rail ? 'strong' : 'tag'} tone={tone} maxFontSizeMultiplier={MOST_SCALE}>
              {t(title)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The five tabs at the foot of a phone. */
export function TabBar(props: TabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <TabButtons {...props} />
    </View>
  );
}

/** The same tabs down the side of a wide window, where they stay in view on every screen. */
export function SideRail(props: TabBarProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { company } = useProfile();
  const { top, left } = useSafeAreaInsets();
  const safe = { width: RAIL_WIDTH + left, paddingLeft: left + space.md, paddingTop: top + space.xl };
  return (
    <View role="navigation" style={[styles.rail, safe]}>
      <Row gap="md" style={styles.inset}>
        <IconTile name="book-open" size={40} />
        <Stack grow gap="none">
          <Text variant="heading" maxFontSizeMultiplier={MOST_SCALE}>
            {t('common.appName')}
          </Text>
          <Text variant="small" numberOfLines={2} maxFontSizeMultiplier={MOST_SCALE}>
            {company.name}
          </Text>
        </Stack>
      </Row>
      <TabButtons {...props} rail />
      <Row style={styles.inset}>
        <Icon name="shield" size={16} />
        <Stack grow>
          <Text variant="small">{t('common.onThisDevice')}</Text>
        </Stack>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  barIcon: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: corner.round },
  selected: { backgroundColor: palette.info.tint },
  rail: {
    gap: space.xl,
    padding: space.md,
    paddingBottom: space.xl,
    borderRightWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  inset: { paddingHorizontal: space.sm },
  railTabs: { flex: 1, gap: space.xs },
  railTab: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
  },
}));
