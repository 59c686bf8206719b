import { usesPasses } from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { CountBadge } from '@/components/count-badge';
import { Icon, type IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Tile, TileGrid } from '@/components/tile';
import { Touchable } from '@/components/touchable';
import { startClaim } from '@/features/claim/start-claim';
import { useHasDraft } from '@/features/claim/use-has-draft';
import { useReviewCount } from '@/features/review/use-review-count';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useSite, useUser } from '@/lib/session';
import { makeStyles, useTheme, useWidth } from '@/theme';

const places = [
  { name: 'history', href: '/history', icon: 'time-outline', tone: 'accent', managers: false },
  { name: 'drivers', href: '/drivers', icon: 'people-outline', tone: 'accent', managers: false },
  { name: 'cashUp', href: '/cash-up', icon: 'wallet-outline', tone: 'success', managers: false },
  { name: 'keys', href: '/key-check', icon: 'key-outline', tone: 'indigo', managers: false },
  { name: 'passes', href: '/passes', icon: 'id-card-outline', tone: 'indigo', managers: false },
  { name: 'review', href: '/review', icon: 'flag-outline', tone: 'warning', managers: true },
  { name: 'reports', href: '/reports', icon: 'bar-chart-outline', tone: 'accent', managers: true },
  { name: 'admin', href: '/admin', icon: 'business-outline', tone: 'indigo', managers: true },
  { name: 'help', href: '/help', icon: 'help-buoy-outline', tone: 'neutral', managers: false },
] as const;

const USUALLY_DOCKED = 2;
const PLACE_WIDTH = 80;

/** New claim under the thumb, beside the other places. Those that do not fit are behind "More". */
export function Dock({ listWidth }: { listWidth: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { narrow, medium, wide, width } = useWidth();
  const { textScale } = useTheme();
  const { role } = useUser();
  const site = useSite();
  const toReview = useReviewCount();
  const hasDraft = useHasDraft();
  const [showMore, setShowMore] = useState(false);

  const offered = places
    .filter(({ managers }) => !managers || role === 'manager')
    .filter(({ name }) => name !== 'passes' || usesPasses(site));
  const allFit = wide && width - listWidth >= offered.length * PLACE_WIDTH * textScale;
  const docked = allFit ? offered : offered.slice(0, narrow && textScale > 1 ? 1 : USUALLY_DOCKED);
  const more = offered.slice(docked.length);

  function go(href: (typeof places)[number]['href']) {
    setShowMore(false);
    router.navigate(href);
  }

  const firstManagers = more.findIndex(({ managers }) => managers);
  const tiles = more.map(({ name, href, icon, tone }) => (
    <Tile
      key={name}
      icon={icon}
      tone={tone}
      title={t(`board.place.${name}`)}
      subtitle={t(`board.placeHint.${name}`)}
      count={name === 'review' ? toReview : 0}
      onPress={() => go(href)}
    />
  ));

  return (
    // The dock's colour runs under the home bar, which the screen has left clear.
    <View role="navigation" style={[styles.dock, { paddingBottom: bottom, marginBottom: -bottom }]}>
      <View style={[styles.row, wide && styles.underList]}>
        <View style={[styles.places, wide && styles.rest]}>
          {docked.map(({ name, href, icon }) => (
            <DockButton
              key={name}
              icon={icon}
              label={t(`board.place.${name}`)}
              count={name === 'review' ? toReview : 0}
              onPress={() => go(href)}
            />
          ))}
          {more.length > 0 && (
            <DockButton
              icon="grid-outline"
              label={t('board.more')}
              count={toReview}
              onPress={() => setShowMore(true)}
            />
          )}
        </View>
        <View style={wide ? [styles.padded, { width: listWidth }] : [styles.rest, styles.end]}>
          <Button
            compact={narrow || (textScale > 1 && !medium)}
            icon={narrow ? undefined : 'add'}
            label={t('board.newClaim')}
            onPress={startClaim}
            style={styles.claim}
          />
          {hasDraft && (
            <View role="note" style={styles.draft}>
              <Pill tone="warning" icon="create-outline" label={t('checkOut.draft')} />
            </View>
          )}
        </View>
      </View>
      <Sheet open={showMore && more.length > 0} onClose={() => setShowMore(false)} title={t('board.more')}>
        {firstManagers > 0 ? (
          <>
            <TileGrid title={t('board.group.desk')}>{tiles.slice(0, firstManagers)}</TileGrid>
            <TileGrid title={t('board.group.managers')}>{tiles.slice(firstManagers)}</TileGrid>
          </>
        ) : (
          <TileGrid>{tiles}</TileGrid>
        )}
      </Sheet>
    </View>
  );
}

interface DockButtonProps {
  icon: IconName;
  label: string;
  /** Of items to review. */
  count: number;
  onPress: () => void;
}

function DockButton({ icon, label, count, onPress }: DockButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { medium } = useWidth();
  return (
    <Touchable
      aria-label={joined([label, count > 0 && t('board.toReview', { count })], ', ')}
      onPress={onPress}
      style={[styles.place, medium && styles.roomy]}
    >
      <View>
        <Icon name={icon} size={24} />
        <CountBadge count={count} style={styles.count} />
      </View>
      <Text variant="tag" colour="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, size, space }) => ({
  dock: { borderTopWidth: 1, borderColor: colours.divider, backgroundColor: colours.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  underList: { flexDirection: 'row-reverse' },
  places: { flexDirection: 'row', justifyContent: 'space-evenly', paddingHorizontal: space.xs },
  rest: { flex: 1 },
  padded: { paddingHorizontal: space.md },
  place: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
  },
  roomy: { minWidth: PLACE_WIDTH - space.sm },
  count: { position: 'absolute', top: -8, left: 14 },
  draft: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: -space.xs,
    left: space.xs,
    borderRadius: radius.round,
    backgroundColor: colours.card,
    pointerEvents: 'none',
  },
  end: { paddingRight: space.md },
  claim: { minHeight: size.control, paddingHorizontal: space.xs, gap: space.xxs },
}));
