import {
  payeeEndpoints,
  payeeIn,
  payeeSchemes,
  type Site,
  suitsCurrency,
  usablePayee,
} from '@keystand/shared';
import { Controller, useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { api, useIsOnline } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { refreshSites, useProfile } from '@/lib/session';
import { toast } from '@/lib/toast';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { PayeePreview } from './payee-preview';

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
  const schema = payeeIn(currency);
  const blank = { scheme: schemes[0], name, address: '', key: '', city: '', iban: '', template: '' };
  const form = useZodForm(schema, { ...blank, ...usablePayee(site.payee, currency) });
  const { control, formState } = form;
  const typed = useWatch({ control });
  const leave = useLeaveGuard(formState.isDirty);
  const params = { id: site.id };

  async function finish(request: Promise<unknown>, message: string) {
    try {
      await request;
      await refreshSites();
      toast(message);
      leave();
    } catch (error) {
      showRefusal(form, error);
    }
  }

  const save = form.handleSubmit((body) =>
    finish(api(payeeEndpoints.set, { params, body }), t('payment.payee.saved')),
  );

  async function remove() {
    const confirmed = await confirm({
      title: t('payment.payee.removeTitle'),
      message: t('payment.payee.removeHint', { site: site.name }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) await finish(api(payeeEndpoints.remove, { params }), t('payment.payee.removed'));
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
          <Button label={t('common.save')} busy={formState.isSubmitting} onPress={save} />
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
        <FormField
          key={field}
          control={control}
          name={field}
          label={t(`payment.payee.${field}`)}
          hint={t(`payment.payee.${field}Hint`)}
          {...keyboards[field]}
        />
      ))}
      <PayeePreview payee={schema.safeParse(typed).data} />
      {site.payee && (
        <Button label={t('payment.payee.remove')} icon="trash-outline" variant="secondary" onPress={remove} />
      )}
    </Screen>
  );
}
