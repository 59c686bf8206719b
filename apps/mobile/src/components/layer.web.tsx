import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';
import type { LayerProps } from './layer.types';

/** Covers the app and the layers opened before it, and holds the keyboard's focus. */
export function Layer({ label, onClose, children }: LayerProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export function LayerHost({ above, children }: { above: ReactNode; children: ReactNode }) {
  return (
    <>
      {children}
      {createPortal(
        <div style={{ position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'none' }}>{above}</div>,
        document.body,
      )}
    </>
  );
}
