import type { ViewProps as NativeViewProps } from 'react-native';

export type AriaProp = Extract<keyof NativeViewProps, 'role' | `aria-${string}`>;

/** A box that lays out and labels. One that is measured or takes gestures is React Native's own `View`. */
export type ViewProps = Pick<NativeViewProps, 'style' | 'children' | 'accessible' | 'tabIndex' | AriaProp>;
