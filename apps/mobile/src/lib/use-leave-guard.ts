import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/confirm';
import { goBack } from './go-back';

/**
 * Asks before the user leaves a screen with unsaved input. After a save, leave through the function that
 * it returns, which asks nothing: `leave()` goes back, `leave(() => router.replace(…))` goes elsewhere.
 */
export function useLeaveGuard(dirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const question = {
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (navigate: () => void = goBack) => {
    saved.current = true;
    navigate();
  };
}
