import { jobEndpoints, sumBy } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { selectService, useSession } from '@/lib/session';

const loadJobs = (id: string) => api(jobEndpoints.ofDriver, { params: { id } });

export async function countJobsElsewhere(driverId: string) {
  const { sites } = await loadJobs(driverId);
  return sumBy(sites, ({ siteId, jobs }) => (siteId === useSession.getState().siteId ? 0 : jobs));
}

/** The work that a driver's board does not hold: their jobs at other sites, and paid cars that a colleague left. */
export function useOtherJobs(driverId: string) {
  const here = useSession(({ siteId }) => siteId);
  const { data } = useQuery({ queryKey: ['jobs', driverId, here], queryFn: () => loadJobs(driverId) });
  return {
    elsewhere: data?.sites.filter(({ siteId, jobs }) => siteId !== here && jobs > 0) ?? [],
    leftByOthers: data?.leftByOthers.filter(({ siteId }) => siteId === here) ?? [],
  };
}

export function JobsElsewhere({ siteId, jobs }: { siteId: string; jobs: number }) {
  const { t } = useTranslation();
  const site = useSession(({ sites }) => sites?.find(({ id }) => id === siteId));
  const service = site?.services[0];
  if (!service) return null;
  return (
    <Notice
      kind="warning"
      icon="business-outline"
      message={t('drivers.jobsAt', { count: jobs, site: site.name })}
      action={
        <Button
          compact
          variant="secondary"
          label={t('sync.way.site', { site: site.name })}
          onPress={() => selectService(siteId, service.id)}
        />
      }
    />
  );
}
