import type { ReactElement, ReactNode } from 'react';

export interface ScreenStackProps {
  /** Wraps each screen. */
  screenLayout?: (screen: { route: { name: string }; children: ReactElement }) => ReactElement;
  children?: ReactNode;
}
