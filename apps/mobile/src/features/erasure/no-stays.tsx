import { erasureEndpoints } from '@keystand/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { api, errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';

/** A plate that has no stay may still be on a pass. */
export function NoStays({ search }: { search: string }) {
  const { t } = useTranslation();
  const { data: passes, error } = useQuery({
    queryKey: ['guest-passes', search],
    queryFn: () => api(erasureEndpoints.passes, { query: { search } }),
    staleTime: 0,
    gcTime: 0,
  });
  const erasing = useMutation({ mutationFn: () => api(erasureEndpoints.erasePasses, { body: { search } }) });
  const failure = erasing.error ?? error;

  async function erase() {
    const question = {
      title: t('erasure.passes.question'),
      confirmLabel: t('erasure.confirm'),
      danger: true,
    };
    if (await confirm(question)) erasing.mutate();
  }

  if (failure) return <Notice kind="error" message={errorText(failure)} />;
  if (erasing.isSuccess) return <Notice kind="success" message={t('erasure.passes.done')} />;
  if (!passes) return null;
  if (passes.unended > 0) return <Notice kind="warning" message={t('erasure.passes.unended')} />;
  if (passes.ended === 0) return <Notice message={t('erasure.none')} />;
  return (
    <>
      <Notice message={t('erasure.passes.ended')} />
      <Button
        variant="danger"
        icon="eye-off-outline"
        label={t('erasure.passes.erase')}
        busy={erasing.isPending}
        onPress={erase}
      />
    </>
  );
}
