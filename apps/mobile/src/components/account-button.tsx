import { router } from 'expo-router';
import { useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { Avatar } from './avatar';
import { Touchable } from './touchable';

/** The user's avatar, which opens Settings. Its dot is green while the server can be reached. */
export function AccountButton() {
  const { t } = useTranslation();
  const { name } = useUser();
  const online = useIsOnline();
  return (
    <Touchable aria-label={t('settings.title')} onPress={() => router.push('/settings')}>
      <Avatar name={name} presence={online ? 'success' : 'warning'} />
    </Touchable>
  );
}
