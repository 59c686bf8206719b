import { router } from 'expo-router';
import { useTransition } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useTranslation } from '@/lib/i18n';
import { refreshSites, useProfile } from '@/lib/session';

export function NoSites() {
  const { t } = useTranslation();
  const { user, organisation } = useProfile();
  const [checking, check] = useTransition();

  return user.role === 'manager' ? (
    <EmptyState
      icon="business-outline"
      title={t('sites.welcome', { organisation: organisation.name })}
      hint={t('sites.firstSiteHint')}
      action={
        <>
          <Button icon="add" label={t('sites.firstSite')} onPress={() => router.push('/admin/setup')} />
          <Button variant="quiet" label={t('sites.admin')} onPress={() => router.push('/admin')} />
        </>
      }
    />
  ) : (
    <EmptyState
      icon="person-add-outline"
      title={t('sites.unassigned')}
      hint={t('sites.unassignedHint', { email: user.email })}
      action={
        <Button
          variant="secondary"
          icon="refresh"
          label={t('sites.checkAgain')}
          busy={checking}
          onPress={() => check(refreshSites)}
        />
      }
    />
  );
}
