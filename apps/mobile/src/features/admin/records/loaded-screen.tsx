import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Loading } from '@/components/loading';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { goBack } from '@/lib/go-back';
import { useTranslation } from '@/lib/i18n';

interface LoadedScreenProps<Data, Given = Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Given) => ReactNode;
}

/** Stands in for a screen until its data has come. */
export function LoadedScreen<Data>({ title, query, children }: LoadedScreenProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

/** The id in an editor's address, or undefined at `…/new`. */
export function useRecordId() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? undefined : id;
}

/** Hands an editor the record that the address names, and keeps it there while it is being deleted. */
export function RecordScreen<RecordRow extends { id: string }>({
  title,
  query,
  children,
}: LoadedScreenProps<RecordRow[], RecordRow | undefined>) {
  const { t } = useTranslation();
  const id = useRecordId();
  const found = query.data?.find((row) => row.id === id);
  const [last, setLast] = useState(found);
  if (found && found !== last) setLast(found);

  if (!id || last) return children(last);
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() =>
          query.isFetching && !query.isFetchedAfterMount ? (
            <Loading />
          ) : (
            <EmptyState
              icon="trash-outline"
              tone="neutral"
              title={t('admin.gone')}
              action={<Button variant="secondary" label={t('common.back')} onPress={goBack} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
