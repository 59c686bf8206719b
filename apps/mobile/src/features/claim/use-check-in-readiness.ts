import { hasAccess, usesPasses } from '@keystand/shared';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { recoverPhoto } from '@/features/evidence/camera';
import { photoFailureText } from '@/features/evidence/use-take-photo';
import { useIsOnline } from '@/lib/api';
import { guestsErased } from '@/lib/erasures';
import { refreshPasses } from '@/lib/passes';
import { submitPhotos } from '@/lib/queue';
import { onChanged, useActiveSite, useSession, useUser } from '@/lib/session';
import { toast } from '@/lib/toast';
import { refreshDirectory } from './directory';
import { addPhotoToDraft } from './draft';
import { refreshKnownCars, reloadKnownCars } from './known-cars';
import { prepareScanner } from './scanner-engine';

async function resumeAfterCamera() {
  const recovered = await recoverPhoto();
  if (!recovered) return;
  const { purpose, photo } = recovered;
  if ('vehicle' in purpose) return submitPhotos(purpose.vehicle, purpose.stage, [photo]);
  await addPhotoToDraft(purpose.draftKey, photo);
  router.navigate('/claim');
}

/** Runs while someone is signed in: loads what New claim needs while there is signal, and resumes a photo. */
export function useCheckInReadiness() {
  const { role, orgId } = useUser();
  const siteId = useSession((session) => session.siteId);
  const site = useActiveSite();
  const hasPasses = !!site && usesPasses(site);
  const isOnline = useIsOnline();

  useEffect(() => void resumeAfterCamera().catch((error) => toast(photoFailureText(error), 'error')), []);

  useEffect(() => {
    if (!siteId || !hasAccess(role, 'desk')) return;
    void Promise.allSettled([refreshDirectory(), refreshKnownCars(), prepareScanner()]);
    const endings = [onChanged('employees', refreshDirectory), guestsErased.on(reloadKnownCars)];
    return () => endings.forEach((end) => end());
  }, [role, orgId, siteId, isOnline]);

  useEffect(() => {
    if (!hasPasses || !hasAccess(role, 'desk')) return;
    void refreshPasses();
    const endings = [onChanged('passes', refreshPasses), guestsErased.on(refreshPasses)];
    return () => endings.forEach((end) => end());
  }, [role, siteId, hasPasses, isOnline]);
}
