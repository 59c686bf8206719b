import type { ReactNode } from 'react';

export interface PaneProps {
  shown: boolean;
  children: ReactNode;
}
