import { useEffect, useEffectEvent } from 'react';
import type { PageGuard } from './usePageGuard';

const KEY = 'typedBeforeRestart';
const address = (): string => location.pathname + location.search;

/** Read once and removed, so that figures do not linger outside the books. */
let kept = JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as { address: string; values: never } | null;
sessionStorage.removeItem(KEY);

function keep(values: unknown): boolean {
  try {
    sessionStorage.setItem(KEY, JSON.stringify({ address: address(), values }));
    return true;
  } catch (error) {
    if (error instanceof DOMException) return false;
    throw error;
  }
}

/**
 * Asks before the page goes with a changed form. A full disk restarts the page by itself, and then what was typed is
 * carried across instead, to be saved once there is room.
 */
export const usePageGuard: PageGuard = ({ failure, wouldLoseTyping }, form) => {
  useEffect(() => {
    if (!form || !kept) return;
    if (kept.address === address()) form.reset(kept.values, { keepDefaultValues: true });
    kept = null;
  }, [form]);

  const beforeUnload = useEffectEvent((event: Event) => {
    const carried = form && failure?.key === 'faults.diskFull' && keep(form.getValues());
    if (!carried && wouldLoseTyping()) event.preventDefault();
  });
  useEffect(() => {
    addEventListener('beforeunload', beforeUnload);
    return () => removeEventListener('beforeunload', beforeUnload);
  }, []);
};
