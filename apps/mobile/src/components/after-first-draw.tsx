import type { ReactNode } from 'react';
import { useIsFirstDraw } from '@/lib/use-is-first-draw';

/** What a screen's first frame need not wait for, such as its end, which is out of sight on a phone. */
export const AfterFirstDraw = ({ children }: { children: ReactNode }) => (useIsFirstDraw() ? null : children);
