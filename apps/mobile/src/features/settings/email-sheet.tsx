import { accountEndpoints, email, signInCode } from '@keystand/shared';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { ProofField, proofRefusals, typedProof } from '@/features/security/proof-field';
import { api } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { refreshProfile, useUser } from '@/lib/session';
import { toast } from '@/lib/toast';

const addressInput = z.object({ email, proof: typedProof });
const codeInput = z.object({ code: signInCode });

export function EmailSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const [sentTo, setSentTo] = useState('');
  const addressForm = useZodForm(addressInput, { email: '', proof: {} });
  const codeForm = useZodForm(codeInput, { code: '' });
  const addressState = useFormState({ control: addressForm.control });
  const codeState = useFormState({ control: codeForm.control });
  const { errors, isSubmitting } = sentTo ? codeState : addressState;

  const propose = addressForm.handleSubmit(async ({ email, proof }) => {
    try {
      await api(accountEndpoints.proposeEmail, { body: { email, ...proof } });
      addressForm.setValue('proof', {});
      codeForm.reset();
      setSentTo(email);
    } catch (error) {
      showRefusal(addressForm, error, { ...proofRefusals, email_in_use: 'email' });
    }
  });

  const confirm = codeForm.handleSubmit(async ({ code }) => {
    try {
      await api(accountEndpoints.confirmEmail, { body: { email: sentTo, code } });
      await refreshProfile();
      toast(t('security.email.changed'));
      onClose();
    } catch (error) {
      showRefusal(codeForm, error, { wrong_code: 'code' });
    }
  });

  return (
    <Sheet
      open
      dirty={addressState.isDirty}
      title={t('security.email.change')}
      onClose={onClose}
      error={errors.root?.message}
      footer={
        <Button
          label={t(sentTo ? 'common.save' : 'common.continue')}
          busy={isSubmitting}
          onPress={sentTo ? confirm : propose}
        />
      }
    >
      {!sentTo && (
        <>
          <FormField
            control={addressForm.control}
            name="email"
            label={t('security.email.address')}
            hint={t('security.email.addressHint')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
          />
          <ProofField control={addressForm.control} owner={user} pinLabel={t('security.proof.ownPin')} />
        </>
      )}
      {!!sentTo && (
        <>
          <FormField
            control={codeForm.control}
            name="code"
            label={t('security.proof.code', { email: sentTo })}
            hint={t('security.email.codeHint')}
            display
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <Button compact variant="quiet" label={t('security.email.other')} onPress={() => setSentTo('')} />
        </>
      )}
    </Sheet>
  );
}
