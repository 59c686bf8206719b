import { dayInZone, historyEndpoints, nameOrDeleted } from '@keystand/shared';
import { useState } from 'react';
import { ExportButton } from '@/components/export-button';
import { Screen } from '@/components/screen';
import { api, serverNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useSession, useSite } from '@/lib/session';
import { useDebounced } from '@/lib/use-debounced';
import { useWidth } from '@/theme';
import { FilterBar } from './filter-bar';
import { applied, type Filters } from './filters';
import { HandoverList } from './handover-list';

interface HistoryScreenProps {
  opening?: Filters;
  /** The name of the cashier that it opens with. */
  cashier?: string;
}

export function HistoryScreen({ opening = {}, cashier = '' }: HistoryScreenProps) {
  const { t } = useTranslation();
  const { narrow } = useWidth();
  const active = useSite();
  const [filters, setFilters] = useState(opening);
  const site = useSession(({ sites }) => sites?.find(({ id }) => id === filters.siteId)) ?? active;
  const whose = joined([nameOrDeleted(cashier, t), site.id !== active.id && site.name]);
  const clear = () => setFilters({});
  const settled = useDebounced(filters);

  function fileName() {
    const asOf = t('reports.asOf', { moment: dayInZone(serverNow(), site.timezone) });
    return joined([t('history.title'), site.name, filters.from, filters.to, asOf], ' ');
  }

  // A narrow header has no room for it beside the site's chip.
  const exportButton = (
    <ExportButton
      name={fileName}
      load={(format, options) =>
        api(historyEndpoints.export, { query: { siteId: site.id, ...applied(filters), format } }, options)
      }
    />
  );

  return (
    <Screen title={t('history.title')} scroll={false} action={!narrow && exportButton}>
      <FilterBar filters={filters} cashier={whose} onChange={setFilters} action={narrow && exportButton} />
      <HandoverList filters={settled} timezone={site.timezone} onClear={clear} />
    </Screen>
  );
}
