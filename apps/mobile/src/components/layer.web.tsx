import { useId, useLayoutEffect, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import type { LayerProps } from './layer.types';

const useOpenIds = create<string[]>(() => []);

/** Covers the app and the layers opened before it, and holds the keyboard's focus. */
export function Layer({ label, onClose, children }: LayerProps) {
  const id = useId();
  const covered = useOpenIds((ids) => ids.slice(0, -1).includes(id));
  useLayoutEffect(() => {
    useOpenIds.setState((ids) => [...ids, id], true);
    return () => useOpenIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);

  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onClose}>
      <View tabIndex={-1} style={styles.focusStart}>
        {children}
      </View>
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

const styles = StyleSheet.create({ focusStart: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' } });
