import {
  type Cashier,
  type CashierFigure,
  cashUpsOf,
  formatDifference,
  nameOrDeleted,
  type ReportFilter,
  type SiteCashiers,
} from '@keystand/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { ErrorState } from '@/components/error-state';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { CashierTable } from './cashier-table';
import { Panel, PanelRow } from './panel';

/** Most sites have nothing to compare, so nothing shows while it loads. */
export function CashierPanels({
  query,
  compared,
}: {
  query: ReportFilter;
  compared: UseQueryResult<SiteCashiers[]>;
}) {
  const { data, error, refetch } = compared;
  if (error && !data) return <ErrorState error={error} onRetry={refetch} />;
  return data?.map((site) => <SitePanel key={site.siteId} site={site} query={query} />);
}

interface DrawerFigure {
  cashier: Cashier;
  figure: keyof ReturnType<typeof cashUpsOf>;
}

function SitePanel({ site, query }: { site: SiteCashiers; query: ReportFilter }) {
  const { t } = useTranslation();
  const [drawer, setDrawer] = useState<DrawerFigure>();

  function open(cashier: Cashier, figure: CashierFigure) {
    if (figure === 'short' || figure === 'over' || figure === 'floats') return setDrawer({ cashier, figure });
    const stays = { ...query, siteId: site.siteId, cashierId: cashier.userId, cashier: cashier.name };
    const isOfAll = figure === 'stays' || figure === 'takings';
    router.push({ pathname: '/history', params: isOfAll ? stays : { ...stays, trait: figure } });
  }

  return (
    <PanelRow>
      <Panel title={joined([t('cashiers.title'), !query.siteId && site.name])} hint={t('cashiers.hint')}>
        {site.cashiers.map(({ userId, name, standsOut }) => (
          <Notice
            key={userId}
            kind="warning"
            title={t('cashiers.whoStandsOut', { name: nameOrDeleted(name, t) })}
            message={joined(standsOut.map((figure) => t(`cashiers.figure.${figure}`)))}
          />
        ))}
        <CashierTable cashiers={site.cashiers} onOpen={open} />
      </Panel>
      {drawer && <CashUpsSheet {...drawer} timezone={site.timezone} onClose={() => setDrawer(undefined)} />}
    </PanelRow>
  );
}

function CashUpsSheet({
  cashier,
  figure,
  timezone,
  onClose,
}: DrawerFigure & { timezone: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { dateTime, currency, locale } = useFormat(timezone);
  const title = joined([nameOrDeleted(cashier.name, t), t(`cashiers.figure.${figure}`)]);
  const amount = figure === 'floats' ? 'floatChangeMinor' : 'differenceMinor';
  return (
    <Sheet open={useIsFocused()} title={title} onClose={onClose}>
      {cashUpsOf(cashier)[figure].map((cashUp) => (
        <ListRow
          key={cashUp.id}
          title={dateTime(cashUp.closedAt)}
          trailing={<Text variant="label">{formatDifference(cashUp[amount], currency, locale)}</Text>}
          onPress={() => router.push(`/cash-up/${cashUp.id}`)}
        />
      ))}
    </Sheet>
  );
}
