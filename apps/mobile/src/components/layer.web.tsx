import { FocusScope } from '@radix-ui/react-focus-scope';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react';
import { createPortal } from 'react-dom';
import { focusScreen } from './browser-focus';
import { useLayerStack } from './layer-stack';
import type { LayerHostProps, LayerProps } from './layer.types';

/** Covers the app and the layers opened before it, and holds the keyboard's focus. */
export function Layer({ label, onClose, children }: LayerProps) {
  const { covered } = useLayerStack();
  const layer = useRef<HTMLDivElement>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  const closeOnEscape = useEffectEvent(({ key }: KeyboardEvent) => key === 'Escape' && !covered && onClose());

  useEffect(() => {
    const listener = (event: KeyboardEvent) => closeOnEscape(event);
    document.addEventListener('keyup', listener);
    return () => document.removeEventListener('keyup', listener);
  }, []);

  function focusLayer(event: Event) {
    event.preventDefault();
    layer.current?.focus({ preventScroll: true });
  }

  function focusOpener(event: Event) {
    event.preventDefault();
    // A field that took the focus as the layer closed keeps it.
    if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    if (document.activeElement === document.body) focusScreen();
  }

  return createPortal(
    <FocusScope
      ref={layer}
      loop
      trapped
      role="dialog"
      aria-modal
      aria-label={label}
      aria-hidden={covered}
      style={layerStyle}
      onMountAutoFocus={focusLayer}
      onUnmountAutoFocus={focusOpener}
    >
      {children}
    </FocusScope>,
    document.body,
  );
}

export function LayerHost({ above, children }: LayerHostProps) {
  return (
    <>
      {children}
      {createPortal(<div style={aboveStyle}>{above}</div>, document.body)}
    </>
  );
}

const layerStyle: CSSProperties = {
  position: 'fixed',
  inset: 0,
  zIndex: 2,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
};
const aboveStyle: CSSProperties = { position: 'fixed', inset: 0, zIndex: 3, pointerEvents: 'none' };
