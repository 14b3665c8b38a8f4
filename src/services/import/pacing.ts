import { Declined } from '../books/books';

/** The user stopped a long job. */
export class Cancelled extends Declined {}

export interface Watcher {
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
  signal?: AbortSignal;
}

/** Called between pieces of a long job. It lets the screen draw now and then, and throws `Cancelled` when asked to stop. */
export type Pace = (done: number) => Promise<void>;

/** How many rows a loop takes between calls to its `Pace`. */
export const ROWS_EACH_STEP = 2000;
const WORK_BETWEEN_FRAMES_MS = 80;

export function createPace({ onProgress, signal }: Watcher = {}): Pace {
  let since = performance.now();
  return async (done) => {
    if (performance.now() - since >= WORK_BETWEEN_FRAMES_MS) {
      onProgress?.(done);
      await new Promise((resume) => setTimeout(resume));
      since = performance.now();
    }
    if (signal?.aborted) throw new Cancelled();
  };
}

/** A part of a job, whose own 0 to 1 covers `from` to `to` of the whole. */
export const partOf =
  (pace: Pace, from: number, to: number): Pace =>
  (done) =>
    pace(from + (to - from) * done);
