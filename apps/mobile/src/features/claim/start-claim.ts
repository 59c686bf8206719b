import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { readDraft } from './draft';

let isCameraDue = false;

/** Opens New claim, and with it the camera. A link or a reload opens the form alone. */
export function startClaim() {
  isCameraDue = true;
  router.navigate('/claim');
}

/** Calls `open` once after `startClaim`, unless a half-made claim is waiting. */
export function useOpeningCamera(draftKey: string, open: () => unknown) {
  const onDue = useEffectEvent(open);
  useEffect(() => {
    if (!isCameraDue) return;
    isCameraDue = false;
    void readDraft(draftKey).then((draft) => draft ?? onDue());
  }, [draftKey]);
}
