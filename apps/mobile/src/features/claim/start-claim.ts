import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { readDraft } from './draft';

let isCameraDue = false;

export function openCameraWithNextForm() {
  isCameraDue = true;
}

/** Opens New claim, and with it the camera. A link or a reload opens the form alone. */
export function startClaim() {
  openCameraWithNextForm();
  router.navigate('/claim');
}

/** Calls `open` once where the camera is due, unless a half-made claim is waiting. */
export function useOpeningCamera(draftKey: string, open: () => unknown) {
  const onDue = useEffectEvent(open);
  useEffect(() => {
    if (!isCameraDue) return;
    isCameraDue = false;
    void readDraft(draftKey).then((draft) => draft ?? onDue());
  }, [draftKey]);
}
