import type { SiteWithServices } from '@keystand/shared';
import { router } from 'expo-router';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { sections } from '../sections';

/** What belongs to a site and has an editor of its own. */
export function SiteLinks({ site }: { site: SiteWithServices }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const switchedOn = [
    site.cardsEnabled && t('admin.paymentOptions.cards'),
    site.tipsEnabled && t('admin.paymentOptions.tips'),
    site.cashRoundingMinor > 0 && t('admin.paymentOptions.rounded'),
  ];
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
        <ListRow
          icon="card-outline"
          tone="warning"
          title={t('admin.paymentOptions.link')}
          subtitle={joined(switchedOn, ' · ') || t('admin.paymentOptions.off')}
          onPress={() => router.push(`/admin/payment-options/${site.id}`)}
        />
        <ListRow
          icon="receipt-outline"
          tone="indigo"
          title={t('tax.site.title')}
          subtitle={joined([site.legalName, site.taxId], ' · ') || site.address || t('tax.site.off')}
          onPress={() => router.push(`/admin/tax-details/${site.id}`)}
        />
        <ListRow
          icon="id-card-outline"
          tone="success"
          title={t('passes.title')}
          subtitle={
            site.passPrice
              ? t('passes.price.on', { amount: money(site.passPrice.monthlyMinor) })
              : t('passes.price.off')
          }
          onPress={() => router.push(`/admin/pass-price/${site.id}`)}
        />
        <ListRow
          icon="grid-outline"
          tone="success"
          title={t('floor.capacity.title')}
          subtitle={
            joined((site.capacities ?? []).map(({ zone, spaces }) => `${zone}: ${spaces}`)) ||
            t('floor.capacity.off')
          }
          onPress={() => router.push(`/admin/capacity/${site.id}`)}
        />
        <ListRow
          icon="tv-outline"
          title={t('privateLinks.site.title')}
          subtitle={site.pickupPoint ?? t('privateLinks.site.subtitle')}
          onPress={() => router.push(`/admin/guests/${site.id}`)}
        />
      </Card>
    </Section>
  );
}
