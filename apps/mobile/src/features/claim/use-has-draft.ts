import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { readDraft, useDraftKey } from './draft';

/** Whether a half-made claim was waiting when this screen last came into view. */
export function useHasDraft() {
  const key = useDraftKey();
  const [hasDraft, setHasDraft] = useState(false);
  useFocusEffect(useCallback(() => void readDraft(key).then((draft) => setHasDraft(!!draft)), [key]));
  return hasDraft;
}
