import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRetryFailed } from '../contexts';
import { useT } from '../i18n/useT';
import { space, usePalette } from '../theme';
import { reasonFor } from '../types/message';
import { Notice } from './Notice';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, or a spinner, or why it failed with a button to try again. A failure hides older figures. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const t = useT();
  const { primary } = usePalette();
  const retry = useRetryFailed();
  if (query.error) {
    const { key, values } = reasonFor(query.error);
    const action = { label: t('common.tryAgain'), onPress: retry };
    return <Notice tone="danger" title={t('common.couldNotLoad')} text={t(key, values)} action={action} />;
  }
  if (query.data === undefined) {
    return <ActivityIndicator aria-label={t('common.loading')} color={primary} style={styles.spinner} />;
  }
  return <>{children(query.data)}</>;
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
