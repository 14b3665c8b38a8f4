import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { EmptyState, Screen } from '../components';
import { AppearanceProvider } from '../components/AppearanceProvider';
import { CrashGuard } from '../components/CrashGuard';
import { FeedbackProvider } from '../components/FeedbackProvider';
import { GestureRoot } from '../components/GestureRoot';
import { useConfirm } from '../contexts';
import { BooksProvider, type Session } from '../contexts/BooksProvider';
import { startSession, type Host } from '../contexts/startSession';
import { useT } from '../i18n/useT';
import { reasonFor } from '../types/message';
import { AppNavigation } from './AppNavigation';

function Startup({ host }: { host: Host }): ReactElement | null {
  const t = useT();
  const confirm = useConfirm();
  const [outcome, setOutcome] = useState<{ session: Session } | { error: unknown } | null>(null);

  useEffect(() => {
    startSession(host, confirm).then(
      (session) => setOutcome({ session }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [host, confirm]);

  if (!outcome) return null;
  if ('error' in outcome) {
    const { key, values } = reasonFor(outcome.error);
    return (
      <Screen>
        <EmptyState icon="alert-triangle" title={t('setup.startFailed')} text={t(key, values)} />
      </Screen>
    );
  }
  return (
    <BooksProvider session={outcome.session}>
      <AppNavigation />
    </BooksProvider>
  );
}

/** The whole app, on whichever device and database the host gives it. */
export function Root({ host }: { host: Host }): ReactElement {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider>
          <StatusBar />
          <FeedbackProvider>
            <CrashGuard>
              <Startup host={host} />
            </CrashGuard>
          </FeedbackProvider>
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
