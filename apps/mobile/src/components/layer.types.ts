import type { ReactNode } from 'react';

export interface LayerProps {
  label: string;
  /** Called for Android's back button and for Escape. */
  onClose: () => void;
  /** On a phone these see the root's contexts, not the screen's: hand route params and forms in as props. */
  children: ReactNode;
}

export interface LayerHostProps {
  /** Shown over every layer. */
  above: ReactNode;
  children: ReactNode;
}
