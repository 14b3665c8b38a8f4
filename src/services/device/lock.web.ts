import { Refusal } from '../../types/message';
import type { Lock } from './types';

/** A browser has no passcode to ask for, so the lock is always off. */
export const lock: Lock = {
  isAvailable: () => Promise.resolve(false),
  authenticate: () => Promise.resolve('unavailable'),
  isEnabled: () => Promise.resolve(false),
  async setEnabled(enabled) {
    if (enabled) throw new Refusal('device.lockUnavailable');
  },
  hideInSwitcher: () => Promise.resolve(),
};
