import { useRef } from 'react';
import { useFeedback } from './feedback';

/**
 * Wraps a command so that its failure is shown, and a call made while it runs is ignored.
 * The promise never rejects: it gives true if the command ran to its end.
 */
export function useAction<Args extends unknown[]>(
  command: (...args: Args) => unknown,
): (...args: Args) => Promise<boolean> {
  const { showFailure } = useFeedback();
  const running = useRef(false);
  return async (...args) => {
    if (running.current) return false;
    running.current = true;
    try {
      await command(...args);
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    } finally {
      running.current = false;
    }
  };
}
