import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme, useWidth } from '@/theme';
import { AccountButton } from './account-button';
import { SiteChip } from './site-chip';
import { Wordmark } from './wordmark';

interface HomeHeaderProps {
  /** Icon buttons, before the avatar. */
  actions?: ReactNode;
  /** Sits under the site chip. */
  children?: ReactNode;
}

export function HomeHeader({ actions, children }: HomeHeaderProps) {
  const { gradients, space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { narrow, medium } = useWidth();
  // The smallest phones give the wordmark's line to the list.
  const oneLine = narrow || medium;
  return (
    <LinearGradient
      colors={gradients.header}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: top + space.xs, paddingBottom: oneLine ? space.xs : 0 }]}
    >
      <View style={styles.row}>
        <View style={styles.brand}>
          {!narrow && <Wordmark />}
          {oneLine && <SiteChip />}
        </View>
        {actions}
        <AccountButton />
      </View>
      {!oneLine && <SiteChip />}
      {children}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ radius, shadow, space }) => ({
  header: {
    paddingHorizontal: space.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    boxShadow: shadow,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
