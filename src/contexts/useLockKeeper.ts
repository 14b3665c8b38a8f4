import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useT } from '../i18n/useT';
import { updateAppMeta } from '../services/books/appMeta';
import type { UnlockOutcome } from '../services/device/types';
import { useFeedback } from './feedback';
import type { LockState } from './lock';
import type { Session } from './session';

/** Locks at launch and whenever the app goes to the background, and asks to unlock once each time it comes back. */
export function useLockKeeper({ books, device, lockEnabled }: Session): {
  lock: LockState;
  unlock: () => Promise<void>;
} {
  const t = useT();
  const { showFailure } = useFeedback();
  const [enabled, setEnabled] = useState(lockEnabled);
  const [locked, setLocked] = useState(lockEnabled);
  const asking = useRef(false);
  const mustAsk = useRef(lockEnabled);

  const ask = useCallback(
    async (prompt: string): Promise<UnlockOutcome> => {
      if (asking.current) return 'refused';
      asking.current = true;
      try {
        return await device.lock.authenticate(prompt);
      } finally {
        asking.current = false;
      }
    },
    [device],
  );

  // A device whose passcode was removed has nothing to ask for, and must not shut its owner out.
  const unlock = useCallback(async () => {
    if ((await ask(t('settings.lock.prompt'))) !== 'refused') setLocked(false);
  }, [ask, t]);

  useEffect(() => {
    if (!enabled) return;
    const askIfDue = (): void => {
      if (!mustAsk.current) return;
      mustAsk.current = false;
      unlock().catch(showFailure);
    };
    askIfDue();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') askIfDue();
      // Android's passcode screen itself sends the app to the background.
      if (state !== 'background' || asking.current) return;
      mustAsk.current = true;
      Keyboard.dismiss();
      setLocked(true);
    });
    return () => subscription.remove();
  }, [enabled, unlock, showFailure]);

  useEffect(() => {
    if (!enabled) return;
    device.lock.hideInSwitcher(true).catch(showFailure);
    return () => void device.lock.hideInSwitcher(false).catch(showFailure);
  }, [enabled, device, showFailure]);

  const lock = useMemo(
    (): LockState => ({
      enabled,
      locked,
      async setEnabled(wanted) {
        const outcome = await ask(t('settings.lock.confirmPrompt'));
        if (outcome === 'refused' || (outcome === 'unavailable' && wanted)) return false;
        await device.lock.setEnabled(wanted);
        setEnabled(wanted);
        await updateAppMeta(books, () => ({ lockEnabled: wanted }));
        return true;
      },
    }),
    [enabled, locked, ask, books, device, t],
  );

  return { lock, unlock };
}
