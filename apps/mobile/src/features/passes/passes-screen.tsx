import { MINUTE_MS, type Pass, passEndpoints } from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { ShowMore } from '@/components/show-more';
import type { RecordRow } from '@/features/admin/records/row-card';
import { RowList } from '@/features/admin/records/row-list';
import { api, useNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useSite } from '@/lib/session';
import { useDebounced } from '@/lib/use-debounced';
import { useFormat } from '@/lib/use-format';
import { usePages, usePaging } from '@/lib/use-pages';
import { makeStyles } from '@/theme';
import { holderOf, lastDayOf, standingOf } from './standing';

export function PassesScreen() {
  const { t } = useTranslation();
  const { day } = useFormat();
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  const { id: siteId, passPrice } = useSite();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const pages = usePages(['passes', siteId, search], (cursor, signal) =>
    api(passEndpoints.list, { query: { siteId, search, cursor } }, { signal }),
  );
  const paging = usePaging(pages);

  function toRow(pass: Pass): RecordRow {
    const { state, tone } = standingOf(pass, now);
    const days =
      state !== 'cancelled' && t('passes.days', { from: day(pass.firstDay), to: day(lastDayOf(pass)) });
    const billed = pass.tenantName && t('tenants.billedTo', { tenantName: pass.tenantName });
    return {
      id: pass.id,
      icon: 'id-card-outline',
      tone,
      title: holderOf(pass),
      subtitle: joined([joined([t(`passes.state.${state}`), billed]), days], '\n'),
      onPress: () => router.push(`/passes/${pass.id}`),
    };
  }
  const nothing = search ? (
    <EmptyState icon="search-outline" tone="neutral" title={t('common.noMatches')} />
  ) : (
    <EmptyState
      icon="id-card-outline"
      title={t('passes.empty')}
      hint={t(passPrice ? 'passes.price.about' : 'errors.no_pass_price')}
    />
  );

  return (
    <Screen
      title={t('passes.title')}
      scroll={false}
      footer={
        passPrice && <Button icon="add" label={t('passes.new')} onPress={() => router.push('/passes/new')} />
      }
    >
      <SearchField
        label={t('passes.search')}
        value={typed}
        onChangeText={setTyped}
        maxLength={100}
        style={styles.search}
      />
      <QueryView query={pages}>
        {(passes) =>
          passes.length === 0 ? (
            nothing
          ) : (
            <RowList
              {...paging}
              data={passes}
              toRow={toRow}
              ListFooterComponent={<ShowMore pages={pages} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  search: { marginHorizontal: space.md, marginTop: space.md },
}));
