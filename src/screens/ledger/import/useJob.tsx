import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Progress } from '../../../components';
import { createPace, type Pace } from '../../../services/import/pacing';

type Listener = (done: number) => void;

export interface Job {
  isRunning: boolean;
  /** Starts the work, and stops any that is still under way. */
  run<Result>(work: (pace: Pace) => Promise<Result>): Promise<Result>;
  cancel(): void;
  /** Told of each step. Only the bar listens, so that a step does not redraw the whole screen. */
  listeners: Set<Listener>;
}

/** Long work with progress, which stops when it is cancelled or its screen is left. */
export function useJob(): Job {
  const [isRunning, setRunning] = useState(false);
  const [listeners] = useState(() => new Set<Listener>());
  const running = useRef<AbortController | null>(null);
  const cancel = (): void => running.current?.abort();
  useEffect(() => cancel, []);

  async function run<Result>(work: (pace: Pace) => Promise<Result>): Promise<Result> {
    cancel();
    const controller = (running.current = new AbortController());
    const onProgress: Listener = (done) => listeners.forEach((listener) => listener(done));
    setRunning(true);
    try {
      return await work(createPace({ signal: controller.signal, onProgress }));
    } finally {
      if (running.current === controller) setRunning(false);
    }
  }
  return { isRunning, run, cancel, listeners };
}

export function JobProgress({
  job: { listeners },
  label,
  onCancel,
}: {
  job: Job;
  label: string;
  onCancel?: () => void;
}): ReactElement {
  const [done, setDone] = useState(0);
  useEffect(() => {
    listeners.add(setDone);
    return () => void listeners.delete(setDone);
  }, [listeners]);
  return <Progress label={label} fraction={done} onCancel={onCancel} />;
}
