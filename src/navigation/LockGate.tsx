import { useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { EmptyState, Screen } from '../components';
import { useAndroidBack } from '../components/useAndroidBack';
import { LockContext } from '../contexts/lock';
import type { Session } from '../contexts/session';
import { useLockKeeper } from '../contexts/useLockKeeper';
import { useT } from '../i18n/useT';

/** Covers the app while it is locked. What is underneath stays mounted, so a half-typed form outlasts a phone call. */
export function LockGate({ session, children }: { session: Session; children: ReactNode }): ReactElement {
  const t = useT();
  const { lock, unlock } = useLockKeeper(session);
  const [opened, setOpened] = useState(!lock.locked);
  if (!lock.locked && !opened) setOpened(true);

  // Android's Back would otherwise go on closing the screens under the cover.
  useAndroidBack(lock.locked, () => BackHandler.exitApp());

  return (
    <>
      <View aria-hidden={lock.locked} style={[styles.app, lock.locked && styles.covered]}>
        <LockContext value={lock}>{opened && children}</LockContext>
      </View>
      {lock.locked && (
        <View style={StyleSheet.absoluteFill}>
          <Screen centred>
            <EmptyState
              icon="lock"
              title={t('settings.lock.locked')}
              text={t('settings.lock.lockedText')}
              action={{ label: t('settings.lock.unlock'), icon: 'unlock', onPress: unlock }}
            />
          </Screen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, covered: { opacity: 0, pointerEvents: 'none' } });
