import type { SiteWithServices } from '@keystand/shared';
import { router } from 'expo-router';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useTranslation } from '@/lib/i18n';
import { sections } from '../sections';

/** What belongs to a site and has an editor of its own. */
export function SiteLinks({ site }: { site: SiteWithServices }) {
  const { t } = useTranslation();
  return (
    <Section title={t('admin.sites.links')}>
      <Card divided>
        {site.services.map(({ id, name, tariff }) => (
          <ListRow
            key={id}
            {...sections.services}
            title={name}
            subtitle={tariff.name}
            onPress={() => router.push(`/admin/services/${id}`)}
          />
        ))}
        <ListRow
          icon="add"
          title={t('admin.services.add')}
          onPress={() => router.push(`/admin/services/new?siteId=${site.id}`)}
        />
        <ListRow
          icon="qr-code-outline"
          tone="success"
          title={t('payment.payee.title')}
          subtitle={t(site.payee ? `payment.payee.schemes.${site.payee.scheme}` : 'admin.sites.noPayee')}
          onPress={() => router.push(`/admin/payee/${site.id}`)}
        />
      </Card>
    </Section>
  );
}
