import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { EmptyState, Screen } from '../components';
import { AppearanceProvider } from '../components/AppearanceProvider';
import { CrashGuard } from '../components/CrashGuard';
import { FeedbackProvider } from '../components/FeedbackProvider';
import { GestureRoot } from '../components/GestureRoot';
import { BooksProvider } from '../contexts/BooksProvider';
import type { Session } from '../contexts/session';
import { useT } from '../i18n/useT';
import { reasonFor } from '../types/message';
import { AppNavigation } from './AppNavigation';

function Startup({ starting }: { starting: Promise<Session> }): ReactElement | null {
  const t = useT();
  const [outcome, setOutcome] = useState<{ session: Session } | { error: unknown } | null>(null);

  useEffect(() => {
    starting.then(
      (session) => setOutcome({ session }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [starting]);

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

/** The whole app, on whichever device and database the session was started with. */
export function Root({ starting }: { starting: Promise<Session> }): ReactElement {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider>
          <StatusBar />
          <FeedbackProvider>
            <CrashGuard>
              <Startup starting={starting} />
            </CrashGuard>
          </FeedbackProvider>
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
