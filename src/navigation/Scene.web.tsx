import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useRef, type CSSProperties, type ReactElement, type ReactNode } from 'react';

// Any other presentation takes the screen beneath out of the layout, and its list then loses its place.
export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

const inView: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 'none',
};
const outOfView: CSSProperties = { ...inView, visibility: 'hidden' };

function focusIsLost(): boolean {
  const held = document.activeElement;
  return !held || held === document.body || getComputedStyle(held).visibility === 'hidden';
}

/** Keeps a screen that is out of view from the eye and the Tab key, and gives the focus back when it returns. */
export function Scene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const frame = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!focused) return;
    for (const target of [lastFocused.current, frame.current]) {
      if (focusIsLost()) target?.focus({ preventScroll: true });
    }
  }, [focused]);

  return (
    <div
      ref={frame}
      tabIndex={-1}
      style={focused ? inView : outOfView}
      onFocus={({ target }) => {
        // A dialog's events bubble here too, though it is drawn elsewhere.
        if (frame.current?.contains(target)) lastFocused.current = target;
      }}
    >
      {children}
    </div>
  );
}
