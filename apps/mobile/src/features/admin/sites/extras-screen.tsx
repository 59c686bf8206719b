import type { SiteWithServices } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { sitesQuery } from '../queries';
import { RecordScreen } from '../records/loaded-screen';
import { sections } from '../sections';

/** The one door to all that a site does without until a manager sets it up. */
export function ExtrasScreen() {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('admin.extras.title')} query={useQuery(sitesQuery)}>
      {(site) => site && <Extras site={site} />}
    </RecordScreen>
  );
}

function Extras({ site }: { site: SiteWithServices }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const switchedOn = [
    site.cardsEnabled && t('admin.paymentOptions.cards'),
    site.tipsEnabled && t('admin.paymentOptions.tips'),
    site.cashRoundingMinor > 0 && t('admin.paymentOptions.rounded'),
  ];
  return (
    <Screen title={t('admin.extras.title')}>
      <Text variant="secondary" colour="muted">
        {t('admin.extras.about', { site: site.name })}
      </Text>
      <Section title={t('admin.extras.paying')}>
        <Card divided>
          <ListRow
            icon="card-outline"
            tone="warning"
            title={t('admin.paymentOptions.title')}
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
        </Card>
      </Section>
      <Section title={t('admin.extras.regulars')}>
        <Card divided>
          <ListRow
            {...sections.tenants}
            title={t('admin.tenants.title')}
            subtitle={t('admin.tenants.summary')}
            onPress={() => router.push('/admin/tenants')}
          />
          <ListRow
            icon="id-card-outline"
            tone="indigo"
            title={t('passes.title')}
            subtitle={
              site.passPrice
                ? t('passes.price.on', { amount: money(site.passPrice.monthlyMinor) })
                : t('passes.price.off')
            }
            onPress={() => router.push(`/admin/pass-price/${site.id}`)}
          />
        </Card>
      </Section>
      <Section title={t('admin.extras.onSite')}>
        <Card divided>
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
    </Screen>
  );
}
