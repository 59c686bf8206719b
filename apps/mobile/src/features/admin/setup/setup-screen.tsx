import type { Service, Site, Tariff, User } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { queryClient } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { sitesQuery, tariffsQuery, usersQuery } from '../queries';
import { LoadedScreen } from '../records/loaded-screen';
import { ServiceEditor } from '../services/service-editor';
import { SiteEditor } from '../sites/site-editor';
import { TariffEditor } from '../tariffs/tariff-editor';
import { UserEditor } from '../users/user-editor';
import { ReadyScreen } from './ready-screen';
import { StepIntro } from './step-intro';

interface Progress {
  site?: Site;
  tariffs: Tariff[];
  service?: Service;
  invited: User[];
  isStaffed: boolean;
}

/** Each step is saved as it is taken, so the records that exist decide the next step, on any phone. */
async function loadProgress(): Promise<Progress> {
  const [sites, tariffs, users] = await Promise.all([
    queryClient.query(sitesQuery),
    queryClient.query(tariffsQuery),
    queryClient.query(usersQuery),
  ]);
  const site = sites.find(({ services }) => services.length === 0) ?? sites[0];
  const isStaffed = users.some(({ role, siteIds }) => role !== 'manager' && siteIds.includes(site?.id ?? ''));
  return { site, tariffs, service: site?.services[0], invited: [], isStaffed };
}

export function SetupScreen() {
  const { t } = useTranslation();
  const start = useQuery({ queryKey: ['setup'], queryFn: loadProgress, staleTime: Infinity, gcTime: 0 });
  return (
    <LoadedScreen title={t('sites.firstSite')} query={start}>
      {(progress) => <Steps start={progress} />}
    </LoadedScreen>
  );
}

function Steps({ start }: { start: Progress }) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(start);
  const { site, tariffs, service, invited, isStaffed } = progress;
  const advance = (done: Partial<Progress>) => setProgress({ ...progress, ...done });

  if (!site) {
    return (
      <SiteEditor
        step={{ intro: <StepIntro step="sites" />, onSaved: (saved) => advance({ site: saved }) }}
      />
    );
  }
  if (tariffs.length === 0) {
    return (
      <TariffEditor
        step={{ intro: <StepIntro step="tariffs" />, onSaved: (saved) => advance({ tariffs: [saved] }) }}
      />
    );
  }
  if (!service) {
    return (
      <ServiceEditor
        sites={[site]}
        tariffs={tariffs}
        step={{ intro: <StepIntro step="services" />, onSaved: (saved) => advance({ service: saved }) }}
      />
    );
  }
  if (isStaffed) return <ReadyScreen site={site} service={service} />;

  const names = invited.map(({ name }) => name).join(', ');
  return (
    <UserEditor
      key={invited.length}
      sites={[site]}
      step={{
        intro: (
          <>
            <StepIntro step="users" />
            <Notice kind="success" message={names && t('admin.setup.invited', { names })} />
          </>
        ),
        onSaved: (user) => advance({ invited: [...invited, user] }),
        skip: (
          <Button
            compact
            variant={names ? 'secondary' : 'quiet'}
            label={t(names ? 'admin.setup.finish' : 'admin.setup.skip')}
            onPress={() => advance({ isStaffed: true })}
          />
        ),
      }}
    />
  );
}
