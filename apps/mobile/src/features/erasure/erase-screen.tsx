import { erasureEndpoints, guestSearch, MAX_STAYS_ERASED } from '@keystand/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SteadyList } from '@/components/steady-list';
import { Text } from '@/components/text';
import { api, errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import { NoStays } from './no-stays';
import { StayRow } from './stay-row';

/** The search reads every stay, and an erasure may remove thousands of photos. */
const timeoutMs = 120_000;

export function EraseScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useZodForm(guestSearch, { search: '' });
  const [search, setSearch] = useState('');
  const [spared, setSpared] = useState<string[]>([]);

  // It never reloads by itself, or a stay that nobody had looked at could join those about to go.
  const found = useQuery({
    queryKey: ['guest-stays', search],
    queryFn: ({ signal }) => api(erasureEndpoints.stays, { query: { search } }, { signal, timeoutMs }),
    enabled: search !== '',
    staleTime: 'static',
    gcTime: 0,
  });
  const erasing = useMutation({
    mutationFn: (vehicleIds: string[]) =>
      api(erasureEndpoints.create, { body: { vehicleIds } }, { timeoutMs }),
    onSettled: () => found.refetch(),
  });
  const stays = found.data ?? [];
  const chosen = stays.filter(({ id, heldBack }) => !heldBack && !spared.includes(id)).map(({ id }) => id);
  const failure = erasing.error ?? found.error;

  const find = form.handleSubmit((typed) => {
    erasing.reset();
    if (typed.search === search) void found.refetch();
    setSearch(typed.search);
  });

  async function erase() {
    const confirmed = await confirm({
      title: t('erasure.question', { count: chosen.length }),
      message: t('erasure.warning'),
      confirmLabel: t('erasure.confirm'),
      danger: true,
    });
    if (confirmed) erasing.mutate(chosen);
  }

  const header = (
    <View style={styles.header}>
      <Text variant="secondary" colour="muted">
        {t('erasure.about')}
      </Text>
      <FormField
        control={form.control}
        name="search"
        label={t('erasure.search')}
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={find}
      />
      <Button
        variant="secondary"
        icon="search-outline"
        label={t('erasure.find')}
        busy={found.isFetching}
        onPress={find}
      />
      <Notice kind="error" message={failure && errorText(failure)} />
      {erasing.isSuccess ? (
        <Notice kind="success" message={t('erasure.done', { count: erasing.variables.length })} />
      ) : (
        found.data?.length === 0 && <NoStays key={found.dataUpdatedAt} search={search} />
      )}
      {stays.some(({ inDirectory }) => inDirectory) && (
        <Notice kind="warning" message={t('erasure.inDirectory')} />
      )}
      {stays.length === MAX_STAYS_ERASED && <Notice message={t('erasure.more')} />}
      {stays.length > 0 && (
        <View>
          <Text variant="heading">{t('erasure.found', { count: stays.length })}</Text>
          {chosen.length > 0 && (
            <Text variant="secondary" colour="muted">
              {t('erasure.check')}
            </Text>
          )}
        </View>
      )}
    </View>
  );

  return (
    <Screen
      title={t('erasure.title')}
      scroll={false}
      footer={
        chosen.length > 0 && (
          <Button
            variant="danger"
            icon="eye-off-outline"
            label={t('erasure.erase', { count: chosen.length })}
            busy={erasing.isPending}
            onPress={erase}
          />
        )
      }
    >
      <SteadyList
        data={stays}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <StayRow
            stay={item}
            checked={chosen.includes(item.id)}
            onChange={(checked) =>
              setSpared(checked ? spared.filter((id) => id !== item.id) : [...spared, item.id])
            }
          />
        )}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { padding: space.md },
  header: { gap: space.md, marginBottom: space.sm },
}));
