import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useT } from '../i18n/useT';
import { corner, themedStyles, usePalette } from '../theme';
import { Button } from './Button';
import { Row, Stack } from './layout';
import { Text } from './Text';

interface ProgressProps {
  label: string;
  /** From 0 to 1. Without it, a spinner shows. */
  fraction?: number;
  onCancel?: () => void;
}

/** Work under way. */
export function Progress({ label, fraction, onCancel }: ProgressProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { primary } = usePalette();
  const percent = Math.round(Math.min(1, fraction ?? 0) * 100);
  return (
    <Stack gap="sm">
      <Row gap="md">
        {fraction === undefined && <ActivityIndicator aria-label={label} color={primary} />}
        <Text variant="label" aria-live="polite" style={styles.label}>
          {label}
        </Text>
        {onCancel && <Button kind="text" label={t('common.cancel')} onPress={onCancel} />}
      </Row>
      {fraction !== undefined && (
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { flex: 1 },
  track: { height: 6, borderRadius: corner.round, backgroundColor: palette.hairline, overflow: 'hidden' },
  done: { height: 6, backgroundColor: palette.primary },
}));
