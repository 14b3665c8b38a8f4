import { createContext } from 'react';
import type { View } from 'react-native';

export interface FieldHandle {
  box: () => View | null;
  unfold: () => void;
  focus: () => void;
}

/** What a form shares with its fields: who is on screen, in order, and how Enter saves. */
export const FormScope = createContext<{ fields: Map<string, FieldHandle>; submit: () => void } | null>(null);
