import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Refusal } from '../../types/message';
import { files } from './files';
import { lock } from './lock';
import { pdf } from './pdf';
import { persistence } from './persistence';
import { review } from './review';
import type { Device } from './types';

async function sha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function readClipboard(): Promise<string> {
  try {
    return await getStringAsync();
  } catch (cause) {
    throw new Refusal('device.clipboardRefused', {}, { cause });
  }
}

/** The real device. Only the app's root imports this; everything else is handed a `Device`. */
export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  files,
  pdf,
  clipboard: { read: readClipboard },
  lock,
  review,
  persistence,
  sha256,
};
