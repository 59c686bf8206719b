import { useIsFocused, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';

/**
 * Under any other presentation the router gives a covered screen `display: none`. Its list then measures
 * every row as 0 high, and so draws them all and loads every page.
 */
export const stackedPresentation: NativeStackNavigationOptions['presentation'] = 'transparentModal';

/**
 * Takes a covered screen out of sight and of the keyboard's reach, and leaves it its size. Unlike `visibility`,
 * `content-visibility` is not inherited, so the browser does not restyle the whole screen at each move.
 */
export function StackedScreen({ children }: { children: ReactNode }) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div
      style={{ position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column', contentVisibility }}
    >
      {children}
    </div>
  );
}
