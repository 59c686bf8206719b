import { FocusScope } from '@radix-ui/react-focus-scope';
import { useEffect, useEffectEvent, useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { create } from 'zustand';
import { afterFrame } from '@/lib/frames';
import './elements.css';
import type { LayerProps } from './layer.types';

const useOpenIds = create<string[]>(() => []);

/** Moving the focus lays the page out, which the tap that opens or closes a layer need not wait for. */
function focusLater(event: Event, choose: () => HTMLElement | null) {
  event.preventDefault();
  void afterFrame().then(() => choose()?.focus({ preventScroll: true }));
}

/** Covers the app and the layers opened before it, and holds the keyboard's focus. */
export function Layer({ label, onClose, children }: LayerProps) {
  const id = useId();
  const covered = useOpenIds((ids) => ids.slice(0, -1).includes(id));
  const layer = useRef<HTMLDivElement>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  const closeOnEscape = useEffectEvent(({ key }: KeyboardEvent) => key === 'Escape' && !covered && onClose());

  useLayoutEffect(() => {
    useOpenIds.setState((ids) => [...ids, id], true);
    return () => useOpenIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  useEffect(() => {
    const listener = (event: KeyboardEvent) => closeOnEscape(event);
    document.addEventListener('keyup', listener);
    return () => document.removeEventListener('keyup', listener);
  }, []);

  // A field that takes the focus as the layer opens or closes keeps it.
  const entered = () => (layer.current?.contains(document.activeElement) ? null : layer.current);
  const left = () => (document.activeElement === document.body ? opener : null);

  return createPortal(
    <FocusScope
      ref={layer}
      loop
      trapped
      role="dialog"
      aria-modal
      aria-label={label}
      aria-hidden={covered}
      className="view layer"
      onMountAutoFocus={(event) => focusLater(event, entered)}
      onUnmountAutoFocus={(event) => focusLater(event, left)}
    >
      {children}
    </FocusScope>,
    document.body,
  );
}

export function LayerHost({ above, children }: { above: ReactNode; children: ReactNode }) {
  return (
    <>
      {children}
      {createPortal(<div className="layer above-layers">{above}</div>, document.body)}
    </>
  );
}
