import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/go-back';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useWidth } from '@/theme';
import { IconButton } from './icon-button';
import { SiteChip } from './site-chip';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  /** Sits at the header's end, usually an `IconButton`. */
  action?: ReactNode;
  /** Replaces going back; `null` removes the button. */
  onBack?: (() => unknown) | null;
  /** `false` in the Site picker, which the chip opens. */
  siteChip?: boolean;
}

export function ScreenHeader({ title, action, onBack = goBack, siteChip = true }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { narrow, medium } = useWidth();
  const stacked = siteChip && !medium;
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        <View style={[styles.names, !stacked && styles.sideBySide]}>
          <Text
            role="heading"
            aria-level={1}
            variant={narrow ? 'heading' : 'title'}
            numberOfLines={2}
            style={[styles.title, stacked && styles.overChip]}
          >
            {title}
          </Text>
          {siteChip && <SiteChip />}
        </View>
        {action}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, cramped, space }) => ({
  header: { borderBottomWidth: 1, borderColor: colours.divider, backgroundColor: colours.card },
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: cramped ? space.xs : space.sm,
    paddingHorizontal: cramped ? space.sm : space.md,
  },
  names: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flexShrink: 1 },
  // The chip's touch target is taller than its pill, and reaches up into the title's line.
  overChip: { marginTop: space.xs, marginBottom: -space.xs },
}));
