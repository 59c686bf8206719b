import { router } from 'expo-router';

/** A reloaded or linked page has nothing behind it, so it goes Home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
