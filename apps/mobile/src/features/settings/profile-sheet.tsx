import { accountEndpoints, profileInput, type User } from '@keystand/shared';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { api } from '@/lib/api';
import { showRefusal } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { refreshProfile, useUser } from '@/lib/session';
import { toast } from '@/lib/toast';
import { useRecordForm } from '@/lib/use-record-form';

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const { form, save } = useRecordForm({
    schema: profileInput,
    record: user,
    valuesOf: ({ name, phone }: User = user) => ({ name, phone: phone ?? '' }),
    update: (body) => api(accountEndpoints.update, { body }),
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (profile) => {
    try {
      await save(profile);
      await refreshProfile();
      toast(t('common.saved'));
      onClose();
    } catch (error) {
      showRefusal(form, error);
    }
  });

  return (
    <Sheet
      open
      dirty={isDirty}
      title={t('settings.editProfile')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('settings.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={form.control}
        name="phone"
        label={t('settings.phone')}
        hint={t('common.optional')}
        autoComplete="tel"
        inputMode="tel"
      />
      <Notice kind="error" message={errors.root?.message} />
    </Sheet>
  );
}
