import { router } from 'expo-router';
import { Button } from '@/components/button';
import { useTranslation } from '@/lib/i18n';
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
