import {
  cashUpEndpoints,
  decimalAmount,
  drawerCountForm,
  nameOrDeleted,
  type OpenDrawer,
} from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { api, ApiError, newId, queryClient, useIsOnline } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { showRefusal, useZodForm } from '@/lib/form';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { useQueueCounts } from '@/lib/queue';
import { useSite, useUser } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { FloatNotice } from './float-notice';

/** `previousId` is left out where the screen has not seen the drawer's last cash-up. */
export type Holder = Pick<OpenDrawer, 'userId' | 'userName'> & Partial<Pick<OpenDrawer, 'previousId'>>;

interface CountSheetProps {
  holder: Holder;
  /** False while another screen is on top. The count is kept for when the user comes back. */
  open: boolean;
  onClose: () => void;
}

export function CountSheet({ holder, open, onClose }: CountSheetProps) {
  const { userId, userName } = holder;
  const { t } = useTranslation();
  const { currency, money } = useFormat();
  const { id: siteId, cardsEnabled } = useSite();
  const isOwn = useUser().id === userId;
  const online = useIsOnline();
  const queue = useQueueCounts();
  const unsent = isOwn ? queue.mine : queue.total;
  // One id for every try, so that a retry after a lost reply cannot close the drawer twice.
  const [attempt, setAttempt] = useState(() => ({ id: newId(), previousId: holder.previousId }));
  const [wasClosed, setWasClosed] = useState(false);
  const form = useZodForm(drawerCountForm(currency), {
    floatMinor: '',
    countedMinor: '',
    terminalMinor: '',
    note: '',
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  const typedFloat = useWatch({ control: form.control, name: 'floatMinor' });
  const carried = useQuery({
    queryKey: ['cash-ups', 'float', siteId, userId],
    queryFn: ({ signal }) => api(cashUpEndpoints.float, { query: { siteId, userId } }, { signal }),
    gcTime: 0,
  });
  const carriedMinor = carried.data?.carriedFloatMinor ?? null;
  const { getValues, resetField } = form;
  useEffect(() => {
    if (carriedMinor !== null && getValues('floatMinor') === '')
      resetField('floatMinor', { defaultValue: decimalAmount(carriedMinor, currency) });
  }, [carriedMinor, currency, getValues, resetField]);

  const close = form.handleSubmit(async (count) => {
    const confirmed = await confirm({
      title: t('cashUp.confirm.title', { counted: money(count.countedMinor) }),
      message: t('cashUp.confirm.message', { float: money(count.floatMinor) }),
      confirmLabel: t('cashUp.confirm.yes'),
      cancelLabel: t('cashUp.confirm.no'),
    });
    if (!confirmed) return;
    try {
      const cashUp = await api(cashUpEndpoints.close, { body: { ...attempt, siteId, userId, ...count } });
      queryClient.setQueryData(['cash-up', cashUp.id], cashUp);
      haptics.light();
      onClose();
      router.push(`/cash-up/${cashUp.id}`);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'already_closed')) return showRefusal(form, error);
      const previousId = String(error.errors?.cashUpId);
      setAttempt({ id: newId(), previousId });
      setWasClosed(true);
      router.push(`/cash-up/${previousId}?unsavedMinor=${count.countedMinor}`);
    }
    void queryClient.invalidateQueries({ queryKey: ['cash-ups'] });
  });

  const amountField = {
    control: form.control,
    display: true,
    inputMode: 'decimal',
    unit: currency,
  } as const;

  return (
    <Sheet
      open={open}
      title={isOwn ? t('cashUp.yourDrawer') : t('cashUp.drawerOf', { name: nameOrDeleted(userName, t) })}
      dirty={isDirty}
      onClose={onClose}
      error={errors.root?.message}
      footer={
        <Button
          label={t('cashUp.close')}
          icon="lock-closed-outline"
          busy={isSubmitting}
          disabled={unsent > 0}
          onPress={close}
        />
      }
    >
      {wasClosed && (
        <Notice kind="warning" title={t('errors.already_closed')} message={t('cashUp.closeAgain')} />
      )}
      {!online && <Notice kind="warning" icon="cloud-offline-outline" message={t('cashUp.offline')} />}
      {unsent > 0 && (
        <Notice
          icon="sync-outline"
          message={t('cashUp.waiting', { count: unsent })}
          action={
            unsent > queue.pending && (
              <Button
                compact
                variant="secondary"
                label={t('cashUp.seeWaiting')}
                onPress={() => router.push('/attention')}
              />
            )
          }
        />
      )}
      <FormField {...amountField} name="floatMinor" label={t('cashUp.float')} hint={t('cashUp.floatHint')} />
      {carriedMinor !== null && <FloatNotice typed={typedFloat} carriedMinor={carriedMinor} />}
      <FormField
        {...amountField}
        name="countedMinor"
        label={t('cashUp.cashCounted')}
        hint={t('cashUp.countedHint')}
      />
      {cardsEnabled && (
        <FormField
          {...amountField}
          name="terminalMinor"
          label={t('cashUp.terminal')}
          hint={t('cashUp.terminalHint')}
        />
      )}
      <FormField
        control={form.control}
        name="note"
        label={t('cashUp.note')}
        placeholder={t('common.optional')}
      />
    </Sheet>
  );
}
