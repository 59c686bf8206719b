import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/api';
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
