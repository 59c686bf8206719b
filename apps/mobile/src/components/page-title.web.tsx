import { useFocusEffect } from 'expo-router';

/** Names the browser's tab. */
export function PageTitle({ title }: { title: string }) {
  useFocusEffect(() => {
    document.title = `${title} · Keystand`;
  });
  return null;
}
