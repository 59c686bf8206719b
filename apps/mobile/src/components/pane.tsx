import { StyleSheet, View } from 'react-native';
import type { PaneProps } from './pane.types';

/** Fills its parent. While it is not shown it keeps its size and what it has drawn, so that it comes back at once. */
export function Pane({ shown, children }: PaneProps) {
  return (
    <View collapsable={false} aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
