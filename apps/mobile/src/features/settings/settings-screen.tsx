import Constants from 'expo-constants';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { AccountSection } from './account-section';
import { DisplaySection } from './display-section';
import { ProfileCard } from './profile-card';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      <DisplaySection />
      <AccountSection />
      <Text variant="caption" colour="muted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
