import { errorText, isUnreachable } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const retry = <Button label={t('common.retry')} icon="refresh" variant="secondary" onPress={onRetry} />;
  return isUnreachable(error) ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.noConnection')}
      hint={t('common.offlineHint')}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      hint={errorText(error)}
      action={retry}
    />
  );
}
