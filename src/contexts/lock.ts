import { createContext, useContext } from 'react';

export interface LockState {
  enabled: boolean;
  /** Asks who it is first. Gives false, and changes nothing, if that is not confirmed. */
  setEnabled: (enabled: boolean) => Promise<boolean>;
  /** True while the lock screen covers the app. */
  locked: boolean;
}

export const LockContext = createContext<LockState>({
  enabled: false,
  locked: false,
  setEnabled: async () => false,
});

export const useLock = (): LockState => useContext(LockContext);
