import { useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { afterFrame } from '@/lib/frames';
import type { LayerProps } from './layer.types';
import { View } from './view';

const useOpenIds = create<string[]>(() => []);

/** Gives the focus back to what opened the layer, unless a field took it as the layer closed. */
function useFocusReturn() {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  // `Modal` would always give it back, to whatever holds it just after this.
  useLayoutEffect(() => opener?.blur(), [opener]);
  useEffect(
    () => () => {
      const giveBack = () =>
        document.activeElement === document.body && opener?.focus({ preventScroll: true });
      // After the frame, since taking the focus would lay the screen out a second time.
      void afterFrame().then(giveBack);
    },
    [opener],
  );
}

/** Covers the app and the layers opened before it, and holds the keyboard's focus. */
export function Layer({ label, onClose, children }: LayerProps) {
  const id = useId();
  const covered = useOpenIds((ids) => ids.slice(0, -1).includes(id));
  useLayoutEffect(() => {
    useOpenIds.setState((ids) => [...ids, id], true);
    return () => useOpenIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  useFocusReturn();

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
