import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '@/theme';
import type { IconName } from './icon';
import { IconCircle } from './icon-circle';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** The next thing to do, usually a `Button`. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <IconCircle name={icon} tone={tone} size={88} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {!!hint && (
          <Text variant="secondary" colour="muted" align="center">
            {hint}
          </Text>
        )}
      </View>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  words: { width: '100%', maxWidth: 360, gap: space.xxs },
  action: { minWidth: 200, maxWidth: '100%', gap: space.xs },
}));
