import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { Button } from './button';
import { Notice } from './notice';

/** Ends a paged list while it has more to load. */
export function ShowMore({ pages }: { pages: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (!pages.hasNextPage) return null;
  return (
    <>
      {pages.isFetchNextPageError && <Notice kind="error" message={errorText(pages.error)} />}
      <Button
        variant="quiet"
        label={t('cashUp.showMore')}
        busy={pages.isFetchingNextPage}
        onPress={pages.fetchNextPage}
      />
    </>
  );
}
