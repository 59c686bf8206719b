import { useDeferredValue, type ReactNode } from 'react';

/** True while a component is first drawn. React then draws it again without holding up that frame. */
export const useIsFirstDraw = () => useDeferredValue(false, true);

/** The end of a screen, out of sight on a phone, which the screen's first frame need not wait for. */
export const BelowFold = ({ children }: { children: ReactNode }) => (useIsFirstDraw() ? null : children);
