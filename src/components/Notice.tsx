import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space, useIsCramped, usePalette } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { usePinnedScale } from './pinned';
import { Text } from './Text';

const icons = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  tone?: keyof typeof icons;
  title?: string;
  text?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  testID?: string;
  children?: ReactNode;
}

/** A tinted message. A `danger` one is announced as soon as it appears. */
export function Notice(props: NoticeProps): ReactElement {
  const { tone = 'info', title, text, icon, action, testID, children } = props;
  const { tint, border } = usePalette()[tone];
  const words = { tone, maxFontSizeMultiplier: usePinnedScale() };
  const cramped = useIsCramped();
  return (
    <Row
      gap="md"
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      testID={testID}
      style={[styles.notice, { backgroundColor: tint, borderColor: border }]}
    >
      {!cramped && <Icon name={icon ?? icons[tone]} tone={tone} size={18} />}
      <Row grow wrap>
        <Stack gap="xs" style={styles.words}>
          {title ? (
            <Text variant="label" {...words}>
              {title}
            </Text>
          ) : null}
          {text ? (
            <Text variant="small" {...words}>
              {text}
            </Text>
          ) : null}
          {children}
        </Stack>
        {action && <Button kind="secondary" {...action} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: corner.md, borderWidth: 1 },
  // Where this much room is left, the button sits beside the words.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 360, alignSelf: 'flex-start' },
});
