import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

// Each Screen draws its own title, in line with its content.
export const stackOptions: NativeStackNavigationOptions = { headerShown: false };

/** A phone's navigator hides a screen that is out of view, and moves the focus, by itself. */
export const Scene = ({ children }: { children: ReactNode }): ReactNode => children;
