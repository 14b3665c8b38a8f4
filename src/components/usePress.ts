import { useRef, useState } from 'react';
import { useFeedback } from '../contexts/feedback';

/** While the promise from `onPress` is pending, `busy` is true and further presses are ignored. A failure is shown. */
export function usePress(onPress: () => unknown): { press: () => void; busy: boolean } {
  const { showFailure } = useFeedback();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const press = (): void => {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.catch(showFailure).finally(() => {
      running.current = false;
      setBusy(false);
    });
  };
  return { press, busy };
}
