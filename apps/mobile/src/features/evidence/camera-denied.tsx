import { Linking, Platform } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useTranslation } from '@/lib/i18n';
import type { CameraAccess } from './camera-access';

export function CameraDenied({ access }: { access: CameraAccess }) {
  const { t } = useTranslation();
  if (!access.denied) return null;
  // A page cannot open its browser's settings.
  const { message, ...button } =
    Platform.OS === 'web'
      ? { message: t('evidence.cameraDeniedBrowserHint'), label: t('common.retry'), onPress: access.check }
      : {
          message: t('evidence.cameraDeniedHint'),
          label: t('evidence.openSettings'),
          onPress: () => Linking.openSettings(),
        };
  return (
    <Notice
      kind="error"
      icon="camera-outline"
      title={t('evidence.cameraDenied')}
      message={message}
      action={<Button compact {...button} />}
    />
  );
}
