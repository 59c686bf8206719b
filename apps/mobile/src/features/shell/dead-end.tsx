import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { useTheme } from '@/theme';

/** A whole page that says what went wrong and offers a way on. It needs no session. */
export function DeadEnd(props: ComponentProps<typeof EmptyState>) {
  const { colours } = useTheme();
  return (
    <View role="main" style={{ flex: 1, backgroundColor: colours.page }}>
      <EmptyState {...props} />
    </View>
  );
}
