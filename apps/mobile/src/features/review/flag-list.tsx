import { reviewEndpoints, type ReviewFilter, type ReviewItem } from '@keystand/shared';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { ShowMore } from '@/components/show-more';
import { SteadyList } from '@/components/steady-list';
import { api, queryClient } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { usePages, usePaging } from '@/lib/use-pages';
import { makeStyles } from '@/theme';
import { FlagCard, isClosable } from './flag-card';

interface FlagListProps extends Pick<ReviewFilter, 'status' | 'kind' | 'except'> {
  /** Cards that stand for the kind that is left out. */
  groups: ReactElement[];
  /** Left out unless several are being selected. */
  selection?: ReviewItem[];
  onSelect: (items: ReviewItem[]) => void;
}

export function FlagList({ status, kind, except, groups, selection, onSelect }: FlagListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pages = usePages(['flags', status, kind], (cursor, signal) =>
    api(reviewEndpoints.list, { query: { status, kind, except, cursor } }, { signal }),
  );
  const paging = usePaging(pages, () => queryClient.invalidateQueries({ queryKey: ['flags'] }));
  const closable = pages.data?.filter(isClosable) ?? [];
  const isSelected = ({ id }: ReviewItem) => selection?.some((item) => item.id === id);

  function pick(item: ReviewItem) {
    const others = selection?.filter(({ id }) => id !== item.id) ?? [];
    onSelect(isSelected(item) ? others : [...others, item]);
  }

  return (
    <QueryView query={pages}>
      {(items) =>
        items.length + groups.length === 0 ? (
          <EmptyState
            icon={status === 'open' ? 'checkmark-done-outline' : 'file-tray-outline'}
            tone={status === 'open' ? 'success' : 'neutral'}
            title={t(`review.empty.${status}`)}
            hint={t(`review.emptyHint.${status}`)}
          />
        ) : (
          <SteadyList
            {...paging}
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <FlagCard item={item} selected={isSelected(item)} onPick={pick} />}
            ListHeaderComponent={
              selection ? (
                <Button
                  compact
                  variant="secondary"
                  icon="checkmark-done-outline"
                  label={t('review.selectAll', { count: closable.length })}
                  onPress={() => onSelect(closable)}
                  style={styles.selectAll}
                />
              ) : (
                <>{groups}</>
              )
            }
            ListFooterComponent={<ShowMore pages={pages} />}
            style={styles.list}
            contentContainerStyle={styles.items}
          />
        )
      }
    </QueryView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { marginTop: space.sm },
  selectAll: { marginBottom: space.sm },
  items: { paddingHorizontal: space.md },
}));
