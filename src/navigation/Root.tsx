import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from '../components/AppearanceProvider';
import { CrashGuard } from '../components/CrashGuard';
import { FeedbackProvider } from '../components/FeedbackProvider';
import { GestureRoot } from '../components/GestureRoot';
import { BooksProvider } from '../contexts/BooksProvider';
import type { Session } from '../contexts/session';
import { LanguageProvider } from '../i18n/LanguageProvider';
import { StartFailedScreen } from '../screens/setup/StartFailedScreen';
import { AppNavigation } from './AppNavigation';
import { LockGate } from './LockGate';

interface RootProps {
  starting: Promise<Session>;
}

function Startup({ starting }: RootProps): ReactElement | null {
  const [outcome, setOutcome] = useState<{ session: Session } | { error: unknown } | null>(null);

  useEffect(() => {
    starting.then(
      (session) => setOutcome({ session }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [starting]);

  if (!outcome) return null;
  if ('error' in outcome) return <StartFailedScreen error={outcome.error} />;
  return (
    <LockGate session={outcome.session}>
      {/* The books' own questions and toasts can hold figures, so they stay behind the lock. */}
      <FeedbackProvider>
        <BooksProvider session={outcome.session}>
          <AppNavigation />
        </BooksProvider>
      </FeedbackProvider>
    </LockGate>
  );
}

/** The whole app, on whichever device and database the session was started with. */
export function Root({ starting }: RootProps): ReactElement {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider>
          <StatusBar />
          <LanguageProvider>
            <FeedbackProvider>
              <CrashGuard>
                <Startup starting={starting} />
              </CrashGuard>
            </FeedbackProvider>
          </LanguageProvider>
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
