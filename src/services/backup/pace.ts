/** Hears how much of a job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Awaited between pieces of a long job. It reports progress and lets the screen draw. */
export type Pace = (fraction: number) => Promise<void>;

const LONGEST_STRETCH_MS = 40;

export function createPace(onProgress?: OnProgress): Pace {
  let restedAt = performance.now();
  return async (fraction) => {
    if (performance.now() - restedAt < LONGEST_STRETCH_MS) return;
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    restedAt = performance.now();
  };
}

/** The pace of one stage, which covers only part of the whole job. */
export const stageOf =
  (pace: Pace, from: number, to: number): Pace =>
  (fraction) =>
    pace(from + (to - from) * fraction);
