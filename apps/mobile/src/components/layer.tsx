import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useIsAnyLayerOpen, useLayerStack } from './layer-stack';
import type { LayerHostProps, LayerProps } from './layer.types';

/**
 * Covers the app and the layers opened before it. It is a portal to `LayerHost`, not a native modal, because
 * iOS can neither present two modals side by side nor dismiss two at once.
 */
export function Layer({ label, onClose, children }: LayerProps) {
  const { covered } = useLayerStack();
  const close = useEffectEvent(onClose);

  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <Portal>
      <View
        collapsable={false}
        role="dialog"
        aria-label={label}
        aria-hidden={covered}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

/** Renders the app, then the open layers, then `above`. Screen readers see only the top layer. */
export function LayerHost({ above, children }: LayerHostProps) {
  const covered = useIsAnyLayerOpen();
  return (
    <>
      <PortalProvider>
        <View collapsable={false} aria-hidden={covered} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </PortalProvider>
      {above}
    </>
  );
}
