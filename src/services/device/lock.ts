import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Lock } from './types';

const FLAG_KEY = 'lockEnabled';
const FLAG_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const FULL_BLUR = 1;

const isAvailable = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const lock: Lock = {
  isAvailable,

  async authenticate(prompt) {
    if (!(await isAvailable())) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage: prompt, disableDeviceFallback: false });
    return success ? 'unlocked' : 'refused';
  },

  isEnabled: async () => (await SecureStore.getItemAsync(FLAG_KEY, FLAG_OPTIONS)) === 'true',
  setEnabled: (enabled) => SecureStore.setItemAsync(FLAG_KEY, String(enabled), FLAG_OPTIONS),

  // Only iOS has a call for the switcher. On Android, the flag that stops screenshots blanks it.
  hideInSwitcher(hidden) {
    if (Platform.OS === 'ios') {
      return hidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};
