import { useEffect, useRef, useState } from 'react';
import { type ClaimForm, isBegun } from './claim-values';
import { removeDraft, writeDraft } from './draft';

/** Stores the form at every change, except while the queue holds its claim. Returns whether storing failed. */
export function useKeptDraft({ subscribe, getValues }: ClaimForm, key: string, isQueued: boolean) {
  const [failed, setFailed] = useState(false);
  // A form that was never begun leaves alone the draft that may be about to replace it.
  const wasBegun = useRef(false);

  useEffect(() => {
    function keep() {
      const values = getValues();
      wasBegun.current ||= isBegun(values);
      if (!wasBegun.current) return;
      (!isQueued && isBegun(values) ? writeDraft(key, values) : removeDraft(key)).then(
        () => setFailed(false),
        () => setFailed(true),
      );
    }
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [subscribe, getValues, key, isQueued]);

  return failed;
}
