import { type ReportFilter, taxEndpoints } from '@keystand/shared';
import { Card } from '@/components/card';
import { ExportButton } from '@/components/export-button';
import { ListRow } from '@/components/list-row';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

export function TaxRegister({ query }: { query: ReportFilter }) {
  const { t } = useTranslation();
  return (
    <Card divided>
      <ListRow
        title={t('tax.register.title')}
        subtitle={t('tax.register.hint')}
        trailing={
          <ExportButton
            label={t('tax.register.export')}
            name={() => `${t('tax.register.title')} ${query.from} ${query.to}`}
            load={(format, options) => api(taxEndpoints.register, { query: { ...query, format } }, options)}
          />
        }
      />
    </Card>
  );
}
