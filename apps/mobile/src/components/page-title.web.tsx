import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Names the browser's tab. */
export function PageTitle({ title }: { title: string }) {
  useFocusEffect(useCallback(() => void (document.title = `${title} · Keystand`), [title]));
  return null;
}
