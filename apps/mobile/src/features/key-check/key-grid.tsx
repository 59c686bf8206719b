import { keyExcuse, type Vehicle } from '@keystand/shared';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { ListCell } from '@/components/list-cell';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useTheme, useWidth } from '@/theme';
import { type KeyMark, KeyTile } from './key-tile';

const TILE_WIDTH = 116;

interface KeyGridProps {
  vehicles: Vehicle[];
  /** The ids of those that are still on site. */
  here: ReadonlySet<string>;
  ticked: ReadonlySet<string>;
  startedAt: string;
  now: string;
  header: ReactElement;
  onToggle: (id: string) => unknown;
}

function remarkOn({ fetchStatus, stillToArrive }: Vehicle): KeyMark | undefined {
  if (stillToArrive) return 'paid';
  return fetchStatus === 'at_desk' ? 'atDesk' : undefined;
}

export function KeyGrid({ vehicles, here, ticked, startedAt, now, header, onToggle }: KeyGridProps) {
  const { t } = useTranslation();
  const { size, space, textScale } = useTheme();
  const styles = useStyles();
  const width = Math.min(useWidth().width, size.wide) - 2 * space.sm;
  const columns = Math.max(1, Math.floor(width / (TILE_WIDTH * textScale)));
  const empty = here.size > 0 ? 'noMatch' : 'noCars';

  return (
    <FlashList
      key={columns}
      data={vehicles}
      numColumns={columns}
      renderItem={({ item }) => {
        const excuse = here.has(item.id) ? keyExcuse(item, startedAt, now) : 'left';
        const mark = excuse ?? remarkOn(item);
        return (
          <KeyTile
            vehicle={item}
            mark={mark}
            due={!excuse}
            ticked={ticked.has(item.id)}
            onToggle={onToggle}
          />
        );
      }}
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grid}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="key-outline" title={t(`keys.${empty}`)} hint={t(`keys.${empty}Hint`)} />
      }
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { paddingHorizontal: space.sm, paddingBottom: space.sm },
}));
