import { useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import type { LayerProps } from './layer.types';

const useLayers = create<Record<string, LayerProps>>(() => ({}));

/**
 * Covers the app and the layers opened before it. It is drawn by `LayerHost`, not in a native modal, because
 * iOS can neither present two modals side by side nor dismiss two at once.
 */
export function Layer(props: LayerProps) {
  const id = useId();
  const close = useEffectEvent(props.onClose);

  useLayoutEffect(() => useLayers.setState({ [id]: props }), [id, props]);
  useLayoutEffect(() => () => useLayers.setState(({ [id]: closed, ...others }) => others, true), [id]);

  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return null;
}

/** Draws the app, then the open layers, then `above`. Screen readers see only the top layer. */
export function LayerHost({ above, children }: { above: ReactNode; children: ReactNode }) {
  const layers = Object.entries(useLayers());
  return (
    <>
      <View collapsable={false} aria-hidden={layers.length > 0} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {layers.map(([id, layer], index) => (
        <View
          key={id}
          collapsable={false}
          role="dialog"
          aria-label={layer.label}
          aria-hidden={index < layers.length - 1}
          onAccessibilityEscape={layer.onClose}
          style={StyleSheet.absoluteFill}
        >
          {layer.children}
        </View>
      ))}
      {above}
    </>
  );
}
