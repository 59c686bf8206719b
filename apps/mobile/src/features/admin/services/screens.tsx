import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from '@/lib/i18n';
import { sitesQuery, tariffsQuery, useServices } from '../queries';
import { ListScreen } from '../records/list-screen';
import { LoadedScreen, RecordScreen } from '../records/loaded-screen';
import { sections } from '../sections';
import { ServiceEditor } from './service-editor';

export function ServicesScreen() {
  const { t } = useTranslation();
  return (
    <ListScreen
      section="services"
      query={useServices()}
      toRow={({ id, name, site, tariff, customerTypes }) => ({
        ...sections.services,
        id,
        title: t('sites.stand', { site: site.name, service: name }),
        subtitle: [tariff.name, ...customerTypes.map((type) => t(`sites.customers.${type}`))].join(' · '),
      })}
    />
  );
}

export function ServiceScreen() {
  const title = useTranslation().t('admin.services.title');
  const { siteId } = useLocalSearchParams<{ siteId?: string }>();
  const tariffs = useQuery(tariffsQuery);
  const services = useServices();
  return (
    <LoadedScreen title={title} query={useQuery(sitesQuery)}>
      {(sites) => (
        <LoadedScreen title={title} query={tariffs}>
          {(loaded) => (
            <RecordScreen title={title} query={services}>
              {(service) => (
                <ServiceEditor service={service} siteId={siteId} sites={sites} tariffs={loaded} />
              )}
            </RecordScreen>
          )}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
