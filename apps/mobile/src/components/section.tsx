import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({ title, hint, action, children, style }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="overline" colour="muted" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
      {!!hint && (
        <Text variant="caption" colour="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  section: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.xxs,
    marginBottom: -space.xxs,
  },
  title: { flex: 1 },
}));
