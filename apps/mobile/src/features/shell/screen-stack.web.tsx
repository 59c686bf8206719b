import {
  StackRouter,
  unstable_createStandardRouterNavigator as createNavigator,
  type NavigatorContentProps,
} from 'expo-router';
import type { CSSProperties, ReactNode } from 'react';
import { useScreenFocus } from '@/components/browser-focus';

const topScreen: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 1,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
  outline: 'none',
};
const coveredScreen: CSSProperties = { ...topScreen, zIndex: 0, contentVisibility: 'hidden' };

function StackedScreen({ covered, children }: { covered: boolean; children: ReactNode }) {
  const ref = useScreenFocus(!covered);
  return (
    <div ref={ref} tabIndex={-1} aria-hidden={covered} style={covered ? coveredScreen : topScreen}>
      {children}
    </div>
  );
}

function StackedScreens({ state, descriptors }: NavigatorContentProps<object>) {
  return state.routes.map(({ key }, index) => (
    <StackedScreen key={key} covered={index !== state.index}>
      {descriptors[key]?.render()}
    </StackedScreen>
  ));
}

/**
 * The router's own stack gives a covered screen `display: none`. Its list then measures every row as 0 high, and so
 * renders them all and loads every page. Here a covered screen keeps its size.
 */
export const ScreenStack = createNavigator(StackedScreens, StackRouter);
