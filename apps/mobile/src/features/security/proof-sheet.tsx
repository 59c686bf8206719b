import type { Proof } from '@keystand/shared';
import { z } from 'zod';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { ProofField, proofRefusals, typedProof } from './proof-field';

const proofForm = z.object({ proof: typedProof });

interface ProofSheetProps {
  title: string;
  hint: string;
  confirmLabel: string;
  /** Makes the change. The sheet closes once it has, or shows why it could not. */
  send: (proof: Proof) => Promise<unknown>;
  onClose: () => void;
}

/** Has the signed-in manager confirm a change with their PIN, or a code sent to their address. */
export function ProofSheet({ title, hint, confirmLabel, send, onClose }: ProofSheetProps) {
  const { t } = useTranslation();
  const user = useUser();
  const form = useZodForm(proofForm, { proof: {} });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(({ proof }) =>
    send(proof).then(onClose, (error) => showRefusal(form, error, { ...proofRefusals, invalid: 'proof' })),
  );

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      error={errors.root?.message}
      footer={<Button label={confirmLabel} busy={isSubmitting} onPress={submit} />}
    >
      <Text variant="secondary">
        {hint} {t('security.proof.allAreTold')}
      </Text>
      <ProofField control={form.control} owner={user} pinLabel={t('security.proof.yourPin')} />
    </Sheet>
  );
}
