import { useEffect } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '@/lib/toast';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';

const kinds = {
  success: { icon: 'checkmark-circle', colour: 'success', shownMs: 3000 },
  info: { icon: 'information-circle', colour: 'link', shownMs: 4000 },
  error: { icon: 'alert-circle', colour: 'danger', shownMs: 6000 },
} as const;

export function ToastHost() {
  const { shown } = useToast();
  const { reducedMotion } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(hideToast, kinds[shown.kind].shownMs);
    return () => clearTimeout(timer);
  }, [shown]);

  const fade = { transitionProperty: 'opacity', transitionDuration: reducedMotion ? 0 : 120 } as const;
  return (
    <View style={[styles.place, { top }]}>
      <Animated.View style={{ ...fade, flexShrink: 1, opacity: shown ? 1 : 0 }}>
        {shown && (
          <View role="status" style={styles.toast}>
            <Icon name={kinds[shown.kind].icon} colour={kinds[shown.kind].colour} size={24} />
            <Text variant="label" style={styles.message}>
              {shown.message}
            </Text>
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, raisedShadow, size, space }) => ({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    padding: space.xs,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: size.form,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    boxShadow: raisedShadow,
  },
  message: { flexShrink: 1 },
}));
