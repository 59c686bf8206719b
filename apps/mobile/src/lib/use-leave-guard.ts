import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from './confirm';
import { goBack } from './go-back';

/**
 * Asks before the user leaves a screen with unsaved input. After a save, leave through the function that
 * it returns, which asks nothing: `leave()` goes back, `leave(() => router.replace(…))` goes elsewhere.
 */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const askBeforeClosingTab = (event: Event) => saved.current || event.preventDefault();
    window.addEventListener('beforeunload', askBeforeClosingTab);
    return () => window.removeEventListener('beforeunload', askBeforeClosingTab);
  }, [dirty]);

  return (navigate: () => void = goBack) => {
    saved.current = true;
    navigate();
  };
}
