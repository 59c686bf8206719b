import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_MS = 500;

/** Covers its parent for a moment, so that the second half of a double tap presses nothing that has just appeared. */
export function TapShield() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View collapsable={false} onStartShouldSetResponder={() => true} style={styles.shield} />;
}

const styles = StyleSheet.create({ shield: { position: 'absolute', inset: 0, userSelect: 'none' } });
