import { createHash } from 'node:crypto';
import { couldNotSave, refuseOversize } from '../../src/services/device/fileRules';
import type { Device, Handover, OutgoingFile, UnlockOutcome } from '../../src/services/device/types';
import type { Printout } from '../../src/services/reports/paper/printout';

/** What the fake device answers. A test changes these at any time. */
interface Answers {
  /** What the picker returns; null is a cancel. */
  picked: { name: string; bytes: Uint8Array } | null;
  handover: Handover;
  diskFull: boolean;
  clipboard: string;
  lockAvailable: boolean;
  lockEnabled: boolean;
  unlock: UnlockOutcome;
  reviewShows: boolean;
  persistent: boolean;
}

/** What the app asked of the fake device. */
interface Calls {
  handedOver: OutgoingFile[];
  printed: Printout[];
  copiesCleared: number;
  unlockPrompts: string[];
  hiddenInSwitcher: boolean;
  reviewRequests: number;
}

export type FakeDevice = Device & { answers: Answers; calls: Calls };

export function fakeDevice(overrides: Partial<Answers> = {}): FakeDevice {
  const answers: Answers = {
    picked: null,
    handover: 'shared',
    diskFull: false,
    clipboard: '',
    lockAvailable: true,
    lockEnabled: false,
    unlock: 'unlocked',
    reviewShows: true,
    persistent: true,
    ...overrides,
  };
  const calls: Calls = {
    handedOver: [],
    printed: [],
    copiesCleared: 0,
    unlockPrompts: [],
    hiddenInSwitcher: false,
    reviewRequests: 0,
  };
  return {
    answers,
    calls,
    appVersion: '1.0.0',
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    clipboard: { read: async () => answers.clipboard },
    persistence: { request: async () => answers.persistent },
    files: {
      async pick({ limitBytes }) {
        if (!answers.picked) return null;
        const { name, bytes } = answers.picked;
        refuseOversize(name, bytes.length, limitBytes);
        return { name, size: bytes.length, bytes };
      },
      async handOver(file) {
        if (answers.diskFull) throw couldNotSave();
        calls.handedOver.push(file);
        return answers.handover;
      },
      async clearCopies() {
        calls.copiesCleared += 1;
      },
    },
    pdf: {
      // The "PDF" is the printout's lines of text, so that a test can read a handed-over file.
      async make(printout) {
        calls.printed.push(printout);
        const lines = printout.pages.flatMap((page) => page.texts.map(({ text }) => text));
        return Uint8Array.from(Buffer.from(lines.join('\n')));
      },
    },
    lock: {
      isAvailable: async () => answers.lockAvailable,
      async authenticate(prompt) {
        calls.unlockPrompts.push(prompt);
        return answers.lockAvailable ? answers.unlock : 'unavailable';
      },
      isEnabled: async () => answers.lockEnabled,
      async setEnabled(enabled) {
        answers.lockEnabled = enabled;
      },
      async hideInSwitcher(hidden) {
        calls.hiddenInSwitcher = hidden;
      },
    },
    review: {
      async request() {
        calls.reviewRequests += 1;
        return answers.reviewShows;
      },
    },
  };
}
