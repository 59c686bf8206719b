import {
  dayInZone,
  isSameValue,
  MINUTE_MS,
  type Pass,
  passEndpoints,
  passLength,
  passNeedsManager,
  type PassPrice,
  quotePass,
  usualLastDay,
} from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DateField } from '@/components/date-field';
import { FormChoices } from '@/components/form-choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { PickerField } from '@/components/picker-field';
import { Screen } from '@/components/screen';
import { ValueRow } from '@/components/value-row';
import { FieldGrid } from '@/features/admin/records/field-grid';
import { useFieldProps } from '@/features/admin/records/use-field-props';
import { api, ApiError, newId, useIsOnline, useNow } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { refreshSites, useSite, useUser } from '@/lib/session';
import { toast } from '@/lib/toast';
import { useDaySpan } from '@/lib/use-day-span';
import { useFormat } from '@/lib/use-format';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { HolderFields } from './holder-fields';
import { type CompletePass, openingValues, passForm, typedMonthlyPrice } from './pass-form';
import { receivePass } from './queries';

export function PassEditor({ price, renewed }: { price: PassPrice; renewed?: Pass }) {
  const { t } = useTranslation();
  const { money, day, currency, locale } = useFormat();
  const site = useSite();
  const isManager = useUser().role === 'manager';
  const isOnline = useIsOnline();
  const today = dayInZone(useNow(MINUTE_MS), site.timezone);
  const [requestId] = useState(newId);
  const form = useZodForm(passForm(currency), openingValues(price, currency, today, renewed));
  const { control } = form;
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const leave = useLeaveGuard(isDirty);
  const firstDay = useFieldProps(control, 'firstDay');
  const lastDay = useFieldProps(control, 'lastDay');
  const startOn = useDaySpan(firstDay, lastDay, usualLastDay);
  const tenant = useFieldProps(control, 'payer.tenantId');
  const [method, typedPrice] = useWatch({ control, name: ['payer.method', 'monthlyMinor'] });

  const days = { firstDay: firstDay.value, lastDay: lastDay.value };
  const monthlyMinor = isManager
    ? (typedMonthlyPrice(currency).safeParse(typedPrice).data ?? 0)
    : price.monthlyMinor;
  const quote = quotePass({ ...price, ...days, monthlyMinor }, method === 'cash', site);
  const tenants = (site.tenants ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const methods = (['cash', 'card', 'tenant'] as const).filter(
    (way) => ({ cash: true, card: site.cardsEnabled, tenant: isManager && tenants.length > 0 })[way],
  );
  const obstacle =
    (!isOnline && t('passes.offline')) ||
    (!isManager && passNeedsManager(days, today) && t('errors.pass_needs_manager')) ||
    null;

  async function issue({ holder: { by, ...holder }, payer }: CompletePass) {
    const wanted = { ...holder, ...days, tenantId: payer.method === 'tenant' ? payer.tenantId : null };
    const payment = payer.method === 'tenant' ? null : { ...payer, quotedMinor: quote.dueMinor };
    const body = { ...wanted, ...(isManager && { monthlyMinor }), siteId: site.id, payment, requestId };
    try {
      const pass = await api(passEndpoints.create, { body });
      const isAsAsked =
        isSameValue(pass, { ...pass, ...wanted, monthlyMinor }) &&
        pass.ledger.movements[0]?.method === payment?.method;
      receivePass(pass);
      haptics.light();
      toast(t(isAsAsked ? 'passes.issued' : 'passes.issuedEarlier'), isAsAsked ? 'success' : 'error');
      leave(() => router.replace(`/passes/${pass.id}`));
    } catch (error) {
      const takenUntil = error instanceof ApiError && error.code === 'pass_overlaps' && error.errors?.lastDay;
      if (takenUntil)
        form.setError('root', { message: t('passes.overlaps', { day: day(String(takenUntil)) }) });
      else showRefusal(form, error);
      void refreshSites();
    }
  }

  const footer = (
    <>
      <Notice kind={obstacle ? 'warning' : 'error'} message={obstacle ?? errors.root?.message} />
      <Button
        label={
          method === 'tenant'
            ? t('passes.issue')
            : t(`passes.take.${method}`, { amount: money(quote.dueMinor) })
        }
        busy={isSubmitting}
        disabled={!!obstacle}
        onPress={form.handleSubmit(issue, haptics.alert)}
      />
    </>
  );

  return (
    <Screen title={t('passes.new')} footer={footer} shielded>
      <HolderFields control={control} />
      <FieldGrid>
        <DateField
          {...firstDay}
          onChange={startOn}
          label={t('passes.firstDay')}
          min={isManager ? undefined : today}
        />
        <DateField {...lastDay} label={t('passes.lastDay')} min={days.firstDay} />
      </FieldGrid>
      {isManager && (
        <FormField
          control={control}
          name="monthlyMinor"
          label={t('passes.price.monthly')}
          inputMode="decimal"
          unit={currency}
        />
      )}
      {methods.length > 1 && (
        <FormChoices
          control={control}
          name="payer.method"
          label={t('passes.payer')}
          options={methods.map((value) => ({ value, label: t(`terms.settlement.${value}`) }))}
          segmented
        />
      )}
      {method === 'card' && (
        <FormField
          control={control}
          name="payer.providerRef"
          label={t('payment.card.slip')}
          autoCapitalize="characters"
        />
      )}
      {method === 'tenant' && (
        <PickerField
          {...tenant}
          label={t('passes.billedTo')}
          hint={t('passes.billedMonthly')}
          options={tenants}
        />
      )}
      <Card>
        <ValueRow
          label={t('passes.length', { count: Math.max(0, passLength(days)), amount: money(monthlyMinor) })}
          value={money(quote.feeMinor)}
        />
        <ValueRow
          label={t('receipt.tax', { rate: price.taxRatePct.toLocaleString(locale) })}
          value={money(quote.taxMinor)}
        />
        {quote.dueMinor !== quote.totalMinor && (
          <ValueRow label={t('receipt.rounding')} value={money(quote.dueMinor - quote.totalMinor)} />
        )}
        <ValueRow strong label={t('terms.charge.total')} value={money(quote.dueMinor)} />
      </Card>
    </Screen>
  );
}
