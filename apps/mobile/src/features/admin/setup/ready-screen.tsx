import type { Service, Site } from '@keystand/shared';
import { router } from 'expo-router';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { startClaim } from '@/features/claim/start-claim';
import { useTranslation } from '@/lib/i18n';
import { selectService } from '@/lib/session';
import { sections } from '../sections';

export function ReadyScreen({ site, service }: { site: Site; service: Service }) {
  const { t } = useTranslation();

  function claimFirstVehicle() {
    selectService(site.id, service.id);
    router.dismissTo('/');
    startClaim();
  }

  return (
    <Screen
      title={t('admin.setup.ready')}
      footer={<Button icon="car-outline" label={t('admin.setup.firstClaim')} onPress={claimFirstVehicle} />}
    >
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('sites.stand', { site: site.name, service: service.name })}
        hint={t('admin.setup.readyHint')}
      />
      <Section title={t('admin.setup.later')}>
        <Card divided>
          <ListRow
            {...sections.pin}
            title={t('admin.pin.title')}
            subtitle={t('admin.pin.summary')}
            onPress={() => router.push('/admin/pin')}
          />
          <ListRow
            icon="qr-code-outline"
            tone="success"
            title={t('payment.payee.title')}
            subtitle={t('admin.setup.payee')}
            onPress={() => router.push(`/admin/payee/${site.id}`)}
          />
          <ListRow
            {...sections.employees}
            title={t('admin.employees.title')}
            subtitle={t('admin.employees.summary')}
            onPress={() => router.push('/admin/employees')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
