import { useEffect, useRef, useState } from 'react';
import { createPace, type Pace } from '../../../services/import/pacing';

export interface Job {
  /** From 0 to 1, or null while nothing runs. */
  progress: number | null;
  /** Starts the work, and stops any that is still under way. */
  run<Result>(work: (pace: Pace) => Promise<Result>): Promise<Result>;
  cancel(): void;
}

/** Long work with progress, which stops when it is cancelled or its screen is left. */
export function useJob(): Job {
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController | null>(null);
  const cancel = (): void => running.current?.abort();
  useEffect(() => cancel, []);

  async function run<Result>(work: (pace: Pace) => Promise<Result>): Promise<Result> {
    cancel();
    const controller = (running.current = new AbortController());
    setProgress(0);
    try {
      return await work(createPace({ signal: controller.signal, onProgress: setProgress }));
    } finally {
      if (running.current === controller) setProgress(null);
    }
  }
  return { progress, run, cancel };
}
