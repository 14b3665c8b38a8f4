import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Row, Stack, Text } from '../../components';
import { useT } from '../../i18n/useT';
import { LARGE_TEXT_FROM, corner, space, themedStyles } from '../../theme';

const STEPS = [1, 2] as const;

interface HeroProps {
  step: (typeof STEPS)[number];
  headline: string;
  lead: string;
}

/** The navy head of first run, with how far along it is. */
export function Hero({ step, headline, lead }: HeroProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const first = step === 1;
  return (
    <Stack gap="lg" style={styles.hero}>
      {first && (
        <Row gap="md">
          <View style={styles.mark}>
            <Icon name="book-open" tone="onHeadline" />
          </View>
          <Text variant="heading" tone="onHeadline">
            {t('common.appName')}
          </Text>
        </Row>
      )}
      <Stack gap="sm">
        <Text
          variant={first ? 'display' : 'title'}
          tone="onHeadline"
          level={first ? 1 : 2}
          maxFontSizeMultiplier={LARGE_TEXT_FROM}
        >
          {headline}
        </Text>
        <Text tone="onHeadlineMuted">{lead}</Text>
      </Stack>
      <Row>
        {STEPS.map((each) => (
          <View key={each} style={[styles.stretch, each <= step && styles.reached]} />
        ))}
        <Text variant="tag" tone="onHeadlineMuted">
          {t('setup.step', { step, steps: STEPS.length })}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  hero: { padding: space.xl, borderRadius: corner.xl, backgroundColor: palette.headline },
  mark: { padding: space.sm + 2, borderRadius: corner.md, backgroundColor: palette.headlineWash },
  stretch: { flex: 1, height: 6, borderRadius: corner.round, backgroundColor: palette.headlineWash },
  reached: { backgroundColor: palette.headlineAccent },
}));
