import { useIsFocused, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { Pane } from '@/components/pane';

/**
 * Under any other presentation the router gives a covered screen `display: none`. Its list then measures
 * every row as 0 high, and so draws them all and loads every page.
 */
export const stackedPresentation: NativeStackNavigationOptions['presentation'] = 'transparentModal';

/** Takes a covered screen out of sight and of the keyboard's reach, and leaves it its size. */
export function StackedScreen({ children }: { children: ReactNode }) {
  return <Pane shown={useIsFocused()}>{children}</Pane>;
}
