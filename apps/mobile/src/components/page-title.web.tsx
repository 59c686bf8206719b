import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { afterFrame } from '@/lib/frames';

/** Names the browser's tab. */
export function PageTitle({ title }: { title: string }) {
  useFocusEffect(
    useCallback(() => void afterFrame().then(() => (document.title = `${title} · Keystand`)), [title]),
  );
  return null;
}
