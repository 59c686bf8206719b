import { authEndpoints, signInCode } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { errorText } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { requestCode, signIn } from '@/lib/session';
import { toast } from '@/lib/toast';
import { StepHeading } from './step-heading';

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const form = useZodForm(authEndpoints.verify.body, { email, code: '' });
  const { errors, isSubmitting } = form.formState;

  const verify = form.handleSubmit(({ code }) =>
    signIn(email, code).catch((error: unknown) => showRefusal(form, error, { wrong_code: 'code' })),
  );

  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess() {
      form.reset();
      toast(t('signIn.resent'));
    },
    onError: (error) => toast(errorText(error), 'error'),
  });

  return (
    <>
      <StepHeading title={t('signIn.codeTitle')} hint={t('signIn.codeHint', { email })} />
      <FormField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        icon="keypad-outline"
        display
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onChangeText={(code) => !isSubmitting && signInCode.safeParse(code).success && verify()}
        onSubmitEditing={() => !isSubmitting && verify()}
      />
      <Notice kind="error" message={errors.root?.message} />
      <Button label={t(errors.root ? 'common.retry' : 'signIn.title')} busy={isSubmitting} onPress={verify} />
      <View style={styles.others}>
        <Button compact variant="quiet" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
        <Button
          compact
          variant="quiet"
          label={t('signIn.resend')}
          busy={resend.isPending}
          onPress={resend.mutate}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
