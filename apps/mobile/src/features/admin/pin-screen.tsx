import { accountEndpoints, pin, problem } from '@keystand/shared';
import { useRef } from 'react';
import { z } from 'zod';
import { FormField } from '@/components/form-field';
import { Text } from '@/components/text';
import { ProofField, proofRefusals, typedProof } from '@/features/security/proof-field';
import { api } from '@/lib/api';
import { hasCode, isUnreachable } from '@/lib/api/api-error';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { EditorScreen } from './records/editor-screen';

const pinForm = z
  .object({ pin, again: pin, proof: typedProof })
  .refine((typed) => typed.pin === typed.again, { path: ['again'], ...problem('admin.pin.differs') });

const secretDigits = { secureTextEntry: true, inputMode: 'numeric', autoComplete: 'off' } as const;

export function PinScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const form = useZodForm(pinForm, { pin: '', again: '', proof: {} });
  const unansweredPin = useRef('');

  async function save({ pin: newPin, proof }: z.output<typeof pinForm>) {
    try {
      await api(accountEndpoints.setPin, { body: { pin: newPin, ...proof } });
    } catch (error) {
      if (isUnreachable(error)) unansweredPin.current = newPin;
      if (unansweredPin.current !== newPin || !hasCode(error, 'wrong_proof', 'proof_required')) throw error;
      // A try whose reply was lost has spent the proof, and made the new PIN the current one.
      await api(accountEndpoints.setPin, { body: { pin: newPin, currentPin: newPin } });
    }
  }

  return (
    <EditorScreen
      title={t('admin.pin.title')}
      form={form}
      save={save}
      fieldByCode={user.hasPin ? proofRefusals : undefined}
      saveLabel={t(user.hasPin ? 'admin.pin.change' : 'admin.pin.set')}
    >
      <Text variant="secondary" colour="muted">
        {t('admin.pin.about')}
      </Text>
      {user.hasPin && (
        <ProofField control={form.control} owner={user} pinLabel={t('security.proof.ownPin')} />
      )}
      <FormField
        {...secretDigits}
        control={form.control}
        name="pin"
        label={t('admin.pin.new')}
        hint={t('admin.pin.hint')}
      />
      <FormField {...secretDigits} control={form.control} name="again" label={t('admin.pin.again')} />
    </EditorScreen>
  );
}
