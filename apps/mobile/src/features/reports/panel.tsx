import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { makeStyles, useWidth } from '@/theme';

interface PanelProps {
  title: string;
  hint?: string;
  /** Its share of a `PanelRow` in a wide window. */
  span?: number;
  children?: ReactNode;
}

export function Panel({ title, hint, span = 1, children }: PanelProps) {
  const { wide } = useWidth();
  return (
    <Card role="region" aria-label={title} style={wide && { flex: span }}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
      {!!hint && (
        <Text variant="caption" colour="muted">
          {hint}
        </Text>
      )}
    </Card>
  );
}

/** Side by side in a wide window, and stacked on a phone. */
export function PanelRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.panels, useWidth().wide && styles.sideBySide]}>{children}</View>;
}

const useStyles = makeStyles(({ space }) => ({
  panels: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
}));
