import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const kinds = {
  info: { tone: 'accent', icon: 'information-circle-outline', role: 'status' },
  success: { tone: 'success', icon: 'checkmark-circle-outline', role: 'status' },
  warning: { tone: 'warning', icon: 'warning-outline', role: 'status' },
  error: { tone: 'danger', icon: 'alert-circle-outline', role: 'alert' },
} as const;

interface NoticeProps {
  kind?: keyof typeof kinds;
  title?: string;
  /** With no message, nothing is shown. */
  message: string | null | undefined;
  icon?: IconName;
  action?: ReactNode;
}

export function Notice({ kind = 'info', title, message, icon, action }: NoticeProps) {
  const look = kinds[kind];
  const { cramped, tints } = useTheme();
  const styles = useStyles();
  if (!message) return null;
  return (
    <View
      role={look.role}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tints[look.tone].background }]}
    >
      {!cramped && <Icon name={icon ?? look.icon} tone={look.tone} />}
      <View style={styles.words}>
        {!!title && (
          <Text variant="label" tone={look.tone}>
            {title}
          </Text>
        )}
        <Text variant="secondary" tone={look.tone}>
          {message}
        </Text>
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  notice: { flexDirection: 'row', gap: space.xs, padding: space.sm, borderRadius: radius.control },
  words: { flex: 1 },
  action: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
}));
