import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { DeadEnd } from './dead-end';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <DeadEnd
      icon="compass-outline"
      title={t('common.notFound.title')}
      hint={t('common.notFound.hint')}
      action={<Button label={t('common.home')} onPress={() => router.replace('/')} />}
    />
  );
}
