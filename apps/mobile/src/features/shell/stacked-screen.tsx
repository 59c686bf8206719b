import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';

export const stackedPresentation: NativeStackNavigationOptions['presentation'] = 'card';

/** A phone's own stack keeps the size of a screen that another one covers. */
export const StackedScreen = ({ children }: { children: ReactNode }) => children;
