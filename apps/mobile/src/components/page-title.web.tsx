import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useLocale } from '@/lib/i18n';

/** Names the browser's tab, and tells screen readers the page's language. */
export function PageTitle({ title }: { title: string }) {
  const { language } = useLocale();
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Keystand`;
      document.documentElement.lang = language;
    }, [title, language]),
  );
  return null;
}
