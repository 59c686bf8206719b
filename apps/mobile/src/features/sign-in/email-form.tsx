import { authEndpoints } from '@keystand/shared';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { useSessionEnd } from '@/lib/api/connection';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useQueueEntries } from '@/lib/queue';
import { requestCode } from '@/lib/session';
import { StepHeading } from './step-heading';

export function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const form = useZodForm(authEndpoints.requestCode.body, { email });
  const { errors, isSubmitting } = form.formState;
  const { cause } = useSessionEnd();
  const hasUnsent = useQueueEntries().length > 0;
  const news = [cause && t(`signIn.${cause}`), hasUnsent && t('signIn.unsent')].filter(Boolean).join(' ');

  const send = form.handleSubmit(async (values) => {
    try {
      await requestCode(values.email);
      onSent(values.email);
    } catch (error) {
      showRefusal(form, error);
    }
  });

  return (
    <>
      <StepHeading title={t('signIn.title')} hint={t('signIn.emailHint')} />
      <Notice kind="warning" message={news} />
      <FormField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        icon="mail-outline"
        placeholder={t('signIn.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="send"
        onSubmitEditing={() => !isSubmitting && send()}
      />
      <Notice kind="error" message={errors.root?.message} />
      <Button
        label={t(errors.root ? 'common.retry' : 'signIn.sendCode')}
        busy={isSubmitting}
        onPress={send}
      />
      {errors.root && (
        <Button
          compact
          variant="quiet"
          label={t('signIn.haveCode')}
          onPress={form.handleSubmit((values) => onSent(values.email))}
        />
      )}
    </>
  );
}
