import { dayInZone, historyEndpoints } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { api, errorText, serverNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useSite } from '@/lib/session';
import { shareCsv } from '@/lib/share-csv';
import { toast } from '@/lib/toast';
import { useDebounced } from '@/lib/use-debounced';
import { FilterBar } from './filter-bar';
import { applied, type Filters } from './filters';
import { HandoverList } from './handover-list';

const EXPORT_TIMEOUT_MS = 120_000;

export function HistoryScreen() {
  const { t } = useTranslation();
  const site = useSite();
  const [filters, setFilters] = useState<Filters>({});
  const clear = () => setFilters({});
  const settled = useDebounced(filters);

  const exporting = useMutation({
    async mutationFn() {
      const query = { siteId: site.id, ...applied(filters) };
      const csv = await api(historyEndpoints.export, { query }, { timeoutMs: EXPORT_TIMEOUT_MS });
      const asOf = t('reports.asOf', { moment: dayInZone(serverNow(), site.timezone) });
      await shareCsv(joined([t('history.title'), site.name, filters.from, filters.to, asOf], ' '), csv);
    },
    onError: (error) => toast(errorText(error), 'error'),
  });

  return (
    <Screen
      title={t('history.title')}
      scroll={false}
      action={
        <IconButton
          icon={exporting.isPending ? 'hourglass-outline' : 'download-outline'}
          label={t('history.export')}
          disabled={exporting.isPending}
          onPress={exporting.mutate}
        />
      }
    >
      <FilterBar filters={filters} onChange={setFilters} />
      <HandoverList filters={settled} onClear={clear} />
    </Screen>
  );
}
