import { type Tenant, tenantEndpoints } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { api, ApiError, errorText, hasCode } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { goBack } from '@/lib/go-back';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { refreshAdmin } from '../queries';

function sharersIn(error: unknown) {
  const { count = 0, people = '' } = (error instanceof ApiError && error.errors) || {};
  return { count: Number(count), people };
}

/** Merges a tenant into another, asking first, and again where their employees share ids. */
export function useMerge(tenant: Tenant, others: Tenant[]) {
  const { t } = useTranslation();
  const namesFor = (intoId: string) => ({
    name: tenant.name,
    into: others.find(({ id }) => id === intoId)?.name,
  });
  const merge = useMutation({
    mutationFn: (body: { intoId: string; joinDuplicates: boolean }) =>
      api(tenantEndpoints.merge, { params: { id: tenant.id }, body }),
    async onSuccess({ name }) {
      await refreshAdmin();
      toast(t('tenantAdmin.merge.done', { into: name }));
      goBack();
    },
  });

  async function send(intoId: string, joinDuplicates: boolean) {
    try {
      await merge.mutateAsync({ intoId, joinDuplicates });
    } catch (error) {
      const { count, people } = sharersIn(error);
      const ask = (topic: 'twice' | 'clash') =>
        confirm({
          title: t(`tenantAdmin.merge.${topic}.title`, { count }),
          message: `${people}\n\n${t(`tenantAdmin.merge.${topic}.hint`, namesFor(intoId))}`,
          confirmLabel: t(`tenantAdmin.merge.${topic}.confirm`),
          danger: topic === 'twice',
        });
      if (hasCode(error, 'employees_listed_twice')) {
        if (await ask('twice')) await send(intoId, true);
      } else if (hasCode(error, 'employee_codes_clash')) {
        if (await ask('clash')) router.push('/admin/employees');
      } else toast(errorText(error), 'error');
    }
  }

  async function mergeInto(intoId: string) {
    const names = namesFor(intoId);
    const isMeant = await confirm({
      title: t('tenantAdmin.merge.question', names),
      message: t('tenantAdmin.merge.hint', names),
      confirmLabel: t('tenantAdmin.merge.confirm'),
      danger: true,
    });
    if (isMeant) await send(intoId, false);
  }

  return { mergeInto, isMerging: merge.isPending };
}
