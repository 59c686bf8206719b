import { backupCode, eitherCode, type ErrorDetails } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { ApiError, errorText, newId } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { requestCode, signIn } from '@/lib/session';
import { toast } from '@/lib/toast';
import { OrganisationChoice } from './organisation-choice';
import { StepHeading } from './step-heading';

const digitsForm = z.object({ code: eitherCode });
const backupForm = z.object({ code: backupCode });

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const [isBackup, setIsBackup] = useState(false);
  const [choices, setChoices] = useState<ErrorDetails>();
  const [attemptId] = useState(newId);
  const form = useZodForm(isBackup ? backupForm : digitsForm, { code: '' });
  const { errors, isSubmitting, submitCount } = form.formState;

  function explain(error: unknown) {
    const offered =
      error instanceof ApiError && error.code === 'organisation_required' ? error.errors : undefined;
    setChoices(offered);
    if (!offered) showRefusal(form, error, { wrong_code: 'code' });
  }
  const enter = (orgId?: string) =>
    form.handleSubmit(({ code }) => signIn({ email, code, orgId, attemptId }).catch(explain))();
  const verify = () => enter();

  function startOver(withBackup: boolean) {
    form.reset();
    setIsBackup(withBackup);
  }

  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess() {
      startOver(false);
      toast(t('signIn.resent'));
    },
    onError: (error) => toast(errorText(error), 'error'),
  });

  if (choices) return <OrganisationChoice namesById={choices} busy={isSubmitting} onPick={enter} />;

  return (
    <>
      <StepHeading title={t('signIn.codeTitle')} hint={t('signIn.codeHint', { email })} />
      <FormField
        control={form.control}
        name="code"
        key={String(isBackup)}
        label={t(isBackup ? 'signIn.backupCode' : 'signIn.code')}
        hint={isBackup ? t('signIn.backupHint') : undefined}
        icon="keypad-outline"
        display={!isBackup}
        autoFocus
        inputMode={isBackup ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onChangeText={(code) => !isSubmitting && eitherCode.safeParse(code).success && verify()}
        onSubmitEditing={() => !isSubmitting && verify()}
      />
      <Notice kind="error" message={errors.root?.message} />
      <Button label={t(errors.root ? 'common.retry' : 'signIn.title')} busy={isSubmitting} onPress={verify} />
      {(isBackup || submitCount > 0) && (
        <Button
          compact
          variant="quiet"
          label={t(isBackup ? 'signIn.useDigits' : 'signIn.useBackup')}
          onPress={() => startOver(!isBackup)}
        />
      )}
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
