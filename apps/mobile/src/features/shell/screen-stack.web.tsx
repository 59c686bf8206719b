import {
  StackRouter,
  unstable_createStandardRouterNavigator as createNavigator,
  type NavigatorContentProps,
} from 'expo-router';
import type { CSSProperties } from 'react';

const topScreen: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 1,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
const coveredScreen: CSSProperties = { ...topScreen, zIndex: 0, contentVisibility: 'hidden' };

function StackedScreens({ state, descriptors }: NavigatorContentProps<object>) {
  return state.routes.map(({ key }, index) => {
    const covered = index !== state.index;
    return (
      <div key={key} aria-hidden={covered} style={covered ? coveredScreen : topScreen}>
        {descriptors[key]?.render()}
      </div>
    );
  });
}

/**
 * The router's own stack gives a covered screen `display: none`. Its list then measures every row as 0 high, and so
 * renders them all and loads every page. Here a covered screen keeps its size.
 */
export const ScreenStack = createNavigator(StackedScreens, StackRouter);
