import type { ReactNode } from 'react';
import type { SwipeActionsProps } from './SwipeActions';

/** A browser uses the row's menu alone, which keeps the gesture and animation libraries out of its start-up. */
export const SwipeActions = ({ children }: SwipeActionsProps): ReactNode => children;
