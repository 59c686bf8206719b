import { accountEndpoints } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { api, errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { signOut } from '@/lib/session';
import { toast } from '@/lib/toast';
import { useUnsentCounts } from '@/lib/use-unsent-counts';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { total: unsent } = useUnsentCounts();
  const deletion = useMutation({
    mutationFn: () => api(accountEndpoints.remove, {}),
    async onSuccess() {
      await signOut();
      toast(t('settings.deleted'));
    },
  });

  function showQueue() {
    onClose();
    router.push('/attention');
  }

  return (
    <Sheet
      open
      title={t('settings.deleteAccount')}
      onClose={onClose}
      error={deletion.error && errorText(deletion.error)}
      footer={
        <>
          {unsent > 0 ? (
            <Button label={t('settings.showUnsent')} onPress={showQueue} />
          ) : (
            <Button
              variant="danger"
              label={t('settings.deleteConfirm')}
              busy={deletion.isPending}
              onPress={deletion.mutate}
            />
          )}
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {unsent > 0 && (
        <Notice
          kind="warning"
          title={t('settings.unsent', { count: unsent })}
          message={t('settings.sendFirst')}
        />
      )}
      <Text colour="muted">{t('settings.deleteHint')}</Text>
    </Sheet>
  );
}
