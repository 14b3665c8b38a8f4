import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  text?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** What a list or a page shows when it has nothing else to. */
export function EmptyState({ icon, tone, title, text, action, children }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" style={styles.box}>
      <IconTile name={icon} tone={tone} size={56} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="title" level={2} align="center">
          {title}
        </Text>
        {text ? (
          <Text tone="muted" align="center">
            {text}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 420 },
});
