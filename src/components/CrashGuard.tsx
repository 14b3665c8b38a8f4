import { Component, type ReactElement, type ReactNode } from 'react';
import { useT } from '../i18n/useT';
import { reasonFor } from '../types/message';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Text } from './Text';

interface Crash {
  error: unknown;
}

function Crashed({ error, onRetry }: Crash & { onRetry: () => void }): ReactElement {
  const t = useT();
  const { key, values } = reasonFor(error);
  return (
    <Screen testID="crashed">
      <EmptyState
        icon="alert-triangle"
        tone="danger"
        title={t('common.crashed')}
        text={t('common.crashedText')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      >
        <Text variant="small" align="center" selectable>
          {t(key, values)}
        </Text>
      </EmptyState>
    </Screen>
  );
}

/** Catches an error in drawing. Each screen has its own, so the rest of the app, and Backup, stay in reach. */
export class CrashGuard extends Component<{ children: ReactNode }, { crash: Crash | null }> {
  state: { crash: Crash | null } = { crash: null };

  static getDerivedStateFromError(error: unknown): { crash: Crash } {
    return { crash: { error } };
  }

  render(): ReactNode {
    const { crash } = this.state;
    return crash ? (
      <Crashed {...crash} onRetry={() => this.setState({ crash: null })} />
    ) : (
      this.props.children
    );
  }
}
