import {
  type Edit,
  type Payee,
  type PayeeChanges,
  payeeEndpoints,
  payeeIn,
  payeeSchemes,
  type Site,
  siteEndpoints,
  suitsCurrency,
  usablePayee,
} from '@keystand/shared';
import { Fragment, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { OnRequest } from '@/components/on-request';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { refreshAdmin } from '@/features/admin/queries';
import { ProofSheet } from '@/features/security/proof-sheet';
import { api, hasCode, useIsOnline } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { showRefusal } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useProfile } from '@/lib/session';
import { toast } from '@/lib/toast';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { useRecordForm } from '@/lib/use-record-form';
import { PayeePreview } from './payee-preview';
import { PixKeyQuestion } from './pix-key-question';

const fieldsOf = {
  upi: ['name', 'address'],
  pix: ['name', 'key', 'city'],
  sepa: ['name', 'iban'],
  link: ['template'],
} as const;

const keyboards = {
  name: { autoCapitalize: 'words' },
  address: { autoCapitalize: 'none', inputMode: 'email' },
  key: { autoCapitalize: 'none' },
  city: { autoCapitalize: 'words' },
  iban: { autoCapitalize: 'characters' },
  template: { autoCapitalize: 'none', inputMode: 'url', multiline: true, autoCorrect: false },
} as const;

export function PayeeForm({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { name, currency } = useProfile().organisation;
  const online = useIsOnline();
  const schemes = payeeSchemes.filter((scheme) => suitsCurrency(scheme, currency));
  const schema = payeeIn(currency, site.payee);
  const blank = {
    scheme: schemes[0] ?? 'link',
    name,
    address: '',
    key: '',
    city: '',
    iban: '',
    template: '',
  };
  const params = { id: site.id };
  /** A change that the server will take only with the manager's PIN. */
  const [unproven, setUnproven] = useState<Edit<PayeeChanges>>();
  const { form, save } = useRecordForm({
    schema,
    record: usablePayee(site.payee, currency) ?? {},
    valuesOf: (saved?: PayeeChanges) => ({ ...blank, ...saved, mc: saved?.mc ?? '' }),
    update: (body) =>
      api(siteEndpoints.editPayee, { params, body }).catch((error: unknown) => {
        if (hasCode(error, 'proof_required')) setUnproven(body);
        throw error;
      }),
    labels: { scheme: (scheme: Payee['scheme']) => t(`payment.payee.schemes.${scheme}`) },
  });
  const { control, formState } = form;
  const typed = useWatch({ control });
  const leave = useLeaveGuard(formState.isDirty);

  async function finish(request: Promise<unknown>, message: string) {
    await request;
    await refreshAdmin();
    toast(message);
    leave();
  }
  const showFailure = (error: unknown) => hasCode(error, 'proof_required') || showRefusal(form, error);

  const submit = form.handleSubmit((payee) =>
    finish(save(payee), t('payment.payee.saved')).catch(showFailure),
  );

  async function remove() {
    const confirmed = await confirm({
      title: t('payment.payee.removeTitle'),
      message: t('payment.payee.removeHint', { site: site.name }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed)
      await finish(api(payeeEndpoints.remove, { params }), t('payment.payee.removed')).catch(showFailure);
  }

  return (
    <Screen
      title={t('payment.payee.title')}
      footer={
        <>
          {online ? (
            <Notice kind="error" message={formState.errors.root?.message} />
          ) : (
            <Notice kind="warning" icon="cloud-offline-outline" message={t('payment.payee.offline')} />
          )}
          <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <Text variant="secondary" colour="muted">
        {t('payment.payee.intro', { site: site.name })}
      </Text>
      <Controller
        control={control}
        name="scheme"
        render={({ field, fieldState }) => (
          <Choices
            label={t('payment.payee.scheme')}
            hint={t('payment.payee.schemeHint', { currency })}
            options={schemes.map((value) => ({ value, label: t(`payment.payee.schemes.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            segmented
          />
        )}
      />
      {fieldsOf[typed.scheme ?? 'link'].map((field) => (
        <Fragment key={field}>
          <FormField
            control={control}
            name={field}
            label={t(`payment.payee.${field}`)}
            hint={t(`payment.payee.${field}Hint`)}
            {...keyboards[field]}
          />
          {field === 'key' && typed.scheme === 'pix' && (
            <PixKeyQuestion
              typed={typed.key ?? ''}
              stored={site.payee}
              onAnswer={(key) => form.setValue('key', key, { shouldDirty: true, shouldValidate: true })}
            />
          )}
        </Fragment>
      ))}
      {typed.scheme === 'upi' && (
        <OnRequest label={t('payment.payee.mc')} isInUse={Boolean(typed.mc)}>
          {(focus) => (
            <FormField
              {...focus}
              control={control}
              name="mc"
              label={t('payment.payee.mc')}
              hint={t('payment.payee.mcHint')}
              inputMode="numeric"
            />
          )}
        </OnRequest>
      )}
      <PayeePreview payee={schema.safeParse(typed).data} />
      {site.payee && (
        <Button label={t('payment.payee.remove')} icon="trash-outline" variant="secondary" onPress={remove} />
      )}
      {unproven && (
        <ProofSheet
          title={t('security.proof.payeeTitle')}
          hint={t('payment.payee.intro', { site: site.name })}
          confirmLabel={t('security.proof.payee')}
          send={(proof) =>
            finish(
              api(siteEndpoints.editPayee, { params, body: { ...unproven, ...proof } }),
              t('payment.payee.saved'),
              // Only the form can show what the other manager set, and offer to replace it.
            ).catch((error: unknown) => (hasCode(error, 'edit_clash') ? submit() : Promise.reject(error)))
          }
          onClose={() => setUnproven(undefined)}
        />
      )}
    </Screen>
  );
}
