import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

type KeyHandler = (event: KeyboardEvent<HTMLElement>) => void;

/** Props that listen to the keyboard in a browser, and are empty on a phone. */
export const onKeys = (onKeyDown: KeyHandler): object => (Platform.OS === 'web' ? { onKeyDown } : {});

const arrowSteps: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** Spread on a group: the arrow keys then move the focus among its options. */
export const arrowKeysMoveFocus = onKeys((event) => {
  const step = arrowSteps[event.key];
  if (!step) return;
  const options = [...event.currentTarget.querySelectorAll<HTMLElement>('[role=radio], [role=menuitem]')];
  const from = options.indexOf(event.target as HTMLElement);
  event.preventDefault();
  options.at((from + step) % options.length)?.focus();
});
