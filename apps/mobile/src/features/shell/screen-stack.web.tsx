import {
  StackRouter,
  unstable_createStandardRouterNavigator as createNavigator,
  type NavigatorContentProps,
} from 'expo-router';
import { Pane } from '@/components/pane';

function Panes({ state, descriptors }: NavigatorContentProps<object>) {
  return state.routes.map(({ key }, index) => (
    <Pane key={key} shown={index === state.index}>
      {descriptors[key]?.render()}
    </Pane>
  ));
}

/**
 * The router's own stack gives a covered screen `display: none`. Its list then measures every row as 0 high, and so
 * draws them all and loads every page.
 */
export const ScreenStack = createNavigator(Panes, StackRouter);
