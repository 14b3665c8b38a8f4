import type { Printout } from '../reports/paper/printout';

export interface PickedFile {
  name: string;
  size: number;
  bytes: Uint8Array;
}

export interface OutgoingFile {
  /** With its extension; `safeFileName` makes one from users' text. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/**
 * How a file left the app. Neither value proves that it was kept: a share sheet reports a cancel as it does
 * a share, and a browser says nothing about a download.
 */
export type Handover = 'shared' | 'downloaded';

export interface Files {
  /** Null when the user cancels. A file over `limitBytes` is refused before it is read. */
  pick(options: { limitBytes: number; extensions: readonly string[] }): Promise<PickedFile | null>;
  /** Opens the share sheet, or starts a download. A full disk is refused with "Could not save file". */
  handOver(file: OutgoingFile): Promise<Handover>;
  /** Removes the app's own copies of exported and picked files, so that none outlives a reset. */
  clearCopies(): Promise<void>;
}

export interface PdfMaker {
  make(printout: Printout): Promise<Uint8Array>;
}

export interface Clipboard {
  read(): Promise<string>;
}

export type UnlockOutcome = 'unlocked' | 'refused' | 'unavailable';

export interface Lock {
  /** Whether the device has biometrics or a passcode to ask for. */
  isAvailable(): Promise<boolean>;
  /** Asks for biometrics, falling back to the passcode. `unavailable` must never lock the user out. */
  authenticate(prompt: string): Promise<UnlockOutcome>;
  isEnabled(): Promise<boolean>;
  setEnabled(enabled: boolean): Promise<void>;
  /** Blanks the app's picture in the app switcher. On Android this also stops screenshots. */
  hideInSwitcher(hidden: boolean): Promise<void>;
}

export interface ReviewDialog {
  /** False when the store's dialog is unavailable or refuses. */
  request(): Promise<boolean>;
}

export interface Persistence {
  /** Asks the system never to evict the books. False means that it may, so backups matter more. */
  request(): Promise<boolean>;
}

/** Everything the app asks of the phone or browser that it runs on. */
export interface Device {
  appVersion: string;
  files: Files;
  pdf: PdfMaker;
  clipboard: Clipboard;
  lock: Lock;
  review: ReviewDialog;
  persistence: Persistence;
  /** SHA-256 in lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
}
