import './elements.css';
import type { PaneProps } from './pane.types';

export function Pane({ shown, children }: PaneProps) {
  return (
    <div className="view pane" aria-hidden={!shown}>
      {children}
    </div>
  );
}
