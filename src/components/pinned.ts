import { createContext, useContext } from 'react';
import { LARGE_TEXT_FROM } from '../theme';

/** True inside a screen's head or foot, or a dialog's buttons, none of which scroll. */
export const Pinned = createContext(false);

/** A control's `maxFontSizeMultiplier`. */
export const usePinnedScale = (): number | undefined => (useContext(Pinned) ? LARGE_TEXT_FROM : undefined);
