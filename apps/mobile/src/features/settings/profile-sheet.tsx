import { accountEndpoints, profileInput, type User } from '@keystand/shared';
import { FormField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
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
    <FormSheet
      control={form.control}
      title={t('settings.editProfile')}
      submitLabel={t('common.save')}
      onSubmit={submit}
      onClose={onClose}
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
    </FormSheet>
  );
}
