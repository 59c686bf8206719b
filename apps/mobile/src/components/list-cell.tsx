import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A `CellRendererComponent` for FlashList. A browser reports a cell's size a moment late, to the handler that
 * the cell had then, and FlashList throws if the list has since shrunk past that index.
 */
export function ListCell({ onLayout, index, ...props }: ViewProps & { index: number }) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => void (current.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => current.current?.(event)} />;
}
