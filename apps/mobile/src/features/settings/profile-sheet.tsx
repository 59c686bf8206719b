import { accountEndpoints, profileInput } from '@keystand/shared';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { api } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { refreshProfile, useUser } from '@/lib/session';
import { toast } from '@/lib/toast';

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { name, phone } = useUser();
  const form = useZodForm(profileInput, { name, phone: phone ?? '' });
  const { errors, isDirty, isSubmitting } = form.formState;

  const save = form.handleSubmit(async (body) => {
    try {
      await api(accountEndpoints.update, { body });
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
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={save} />}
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
