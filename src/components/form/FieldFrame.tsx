import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n/useT';
import { space } from '../../theme';
import { Row } from '../layout';
import { Text } from '../Text';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  optional?: boolean;
  fault?: string;
  /** The id of the hint or fault, for the control's `aria-describedby`. */
  noteId?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A label above a control, and its fault or else its hint beneath. */
export function FieldFrame({
  label,
  hint,
  optional,
  fault,
  noteId,
  ref,
  children,
}: FieldFrameProps): ReactElement {
  const t = useT();
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label ? (
        <Row wrap justify="space-between" gap="xs">
          <Text variant="label" tone="neutral" style={styles.label}>
            {label}
          </Text>
          {optional && <Text variant="small">{t('common.optional')}</Text>}
        </Row>
      ) : null}
      {children}
      {fault ? (
        <Text key="fault" id={noteId} role="alert" variant="small" tone="danger">
          {fault}
        </Text>
      ) : hint ? (
        <Text id={noteId} variant="small">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.sm - 2 }, label: { flexShrink: 1 } });
