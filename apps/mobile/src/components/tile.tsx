import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, useWidth, type Tone } from '@/theme';
import { CountBadge } from './count-badge';
import type { IconName } from './icon';
import { IconCircle } from './icon-circle';
import { Section } from './section';
import { Text } from './text';
import { Touchable } from './touchable';

interface TileProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  count?: number;
  tone?: Tone;
  onPress: () => unknown;
}

const TILE_WIDTH = 150;

/** In a single column, a tile's icon stands beside its words. */
const OneColumn = createContext(false);

export function Tile({ icon, title, subtitle, count, tone = 'accent', onPress }: TileProps) {
  const { cramped, tints } = useTheme();
  const styles = useStyles();
  const oneColumn = use(OneColumn);
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, oneColumn && styles.row, { borderColor: tints[tone].border }]}
    >
      <IconCircle name={icon} tone={tone} size={cramped ? 40 : 48} />
      <View style={oneColumn && styles.fill}>
        <Text variant="heading">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" colour="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <CountBadge count={count} style={!oneColumn && styles.count} />
    </Touchable>
  );
}

interface TileGridProps {
  title?: string;
  /** One under another, however wide the window. */
  stacked?: boolean;
  children: ReactNode;
}

/** Lays tiles out in as many columns as fit, under a heading if it has a `title`. */
export function TileGrid({ title, stacked = false, children }: TileGridProps) {
  const { space, textScale } = useTheme();
  const styles = useStyles();
  const fitsTwo = useWidth().width >= 2 * (TILE_WIDTH * textScale + space.md) + space.sm;
  const grid = (
    <View style={styles.grid}>
      <OneColumn value={stacked || !fitsTwo}>{children}</OneColumn>
    </View>
  );
  return title ? <Section title={title}>{grid}</Section> : grid;
}

const useStyles = makeStyles(({ colours, cramped, radius, shadow, space, textScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    width: TILE_WIDTH * textScale,
    gap: space.sm,
    padding: cramped ? space.sm : space.md,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    backgroundColor: colours.card,
    boxShadow: shadow,
  },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  count: { position: 'absolute', top: space.md, right: space.md },
}));
