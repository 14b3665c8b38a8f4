import { deleteDatabaseAsync } from 'expo-sqlite';
import { Refusal } from '../../types/message';
import type { Storage } from './driver';
import { expoConnections, fileNameOf, type Guard } from './expoDriver';

const TAB_LOCK = 'books';
/** How long a page that is being reloaded may take to let go of the books. */
const HANDOVER_MS = 1500;
/** Lets a form show that its save failed, and so ask before what was typed goes with the page. */
const RESTART_DELAY_MS = 500;
const FULL_DISK_MARK = 'restartedForFullDisk';

/** True when this page was loaded because storage filled up, which the user has not yet been told. */
export const restartedForFullDisk: boolean = history.state?.[FULL_DISK_MARK] === true;
// The mark rides on the history entry, because a full disk may refuse every kind of storage.
if (restartedForFullDisk) history.replaceState(null, '');

// A restart that fails again with nobody touching the page must not turn into an endless loop.
let mayRestart = !restartedForFullDisk;
for (const event of ['pointerdown', 'keydown']) {
  addEventListener(event, () => (mayRestart = true), { once: true, capture: true });
}

let fullDisk: unknown;
let restart: ReturnType<typeof setTimeout> | undefined;

function restartForFullDisk(): never {
  if (mayRestart) {
    clearTimeout(restart);
    restart = setTimeout(() => {
      history.replaceState({ [FULL_DISK_MARK]: true }, '');
      location.reload();
    }, RESTART_DELAY_MS);
  }
  throw new Refusal('faults.diskFull', undefined, { cause: fullDisk });
}

// A full disk throws from under SQLite and leaves its memory inconsistent, so one more call could damage the
// file. Only a reload gives a fresh worker, which then rolls the unfinished change back from the journal.
const guard: Guard = async (call) => {
  if (fullDisk) restartForFullDisk();
  try {
    return await call();
  } catch (error) {
    if (!String(error).includes('QuotaExceededError')) throw error;
    fullDisk = error;
    return restartForFullDisk();
  }
};

/** The browser lets one tab hold the files, and a worker that once failed to get them never recovers. */
function claimForThisTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    let refused = false;
    const patience = setTimeout(() => {
      refused = true;
      reject(new Refusal('device.openElsewhere'));
    }, HANDOVER_MS);
    navigator.locks
      .request(TAB_LOCK, () => {
        clearTimeout(patience);
        if (refused) location.reload();
        else resolve();
        // Held until the page goes.
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
}

function explainOpenFailure(error: unknown): unknown {
  if (error instanceof Refusal) return error;
  if (String(error).includes('NoModificationAllowedError')) {
    // The last tab has gone, but its worker is still finishing a long statement.
    setTimeout(() => location.reload(), HANDOVER_MS);
    return new Refusal('device.openElsewhere', undefined, { cause: error });
  }
  return new Refusal('device.storageUnavailable', { detail: String(error) }, { cause: error });
}

const connections = expoConnections(guard);
let claim: Promise<void> | undefined;

export const storage: Storage = {
  copy: connections.copy,
  async open(name) {
    try {
      await (claim ??= claimForThisTab());
      return await connections.open(name);
    } catch (error) {
      throw explainOpenFailure(error);
    }
  },
  async remove(name) {
    // A journal left by a crash would keep one of the pool's few slots, and the records in it.
    for (const file of [fileNameOf(name), `${fileNameOf(name)}-journal`]) {
      await guard(() => deleteDatabaseAsync(file));
    }
  },
};
