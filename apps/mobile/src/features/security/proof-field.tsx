import { type Proof, type User, userEndpoints } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, type Path, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';
import { api, errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';

/** For a form's `proof` field. Only the server knows whether one is needed. */
export const typedProof = z.custom<Proof>();

export const proofRefusals = {
  proof_required: 'proof',
  wrong_proof: 'proof',
  pin_too_new: 'proof',
  pin_locked: 'proof',
} as const;

interface ProofFieldProps<Values extends { proof: Proof }, Output> {
  control: Control<Values, unknown, Output>;
  /** The manager who must agree. */
  owner: User;
  pinLabel: string;
}

/** Takes a manager's PIN or, in its place, a code sent to their address. */
export function ProofField<Values extends { proof: Proof }, Output>({
  control,
  owner,
  pinLabel,
}: ProofFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'proof' as Path<Values> });
  const [isByCode, setIsByCode] = useState(false);
  const name = isByCode ? 'currentCode' : 'currentPin';
  const { id, email, hasPin } = owner;

  function switchTo(byCode: boolean) {
    setIsByCode(byCode);
    onChange({});
  }
  const sending = useMutation({
    mutationFn: () => api(userEndpoints.sendCode, { params: { id } }),
    onSuccess() {
      if (isByCode) toast(t('signIn.resent'));
      switchTo(true);
    },
    onError: (error) => toast(errorText(error), 'error'),
  });
  const firstSend = hasPin ? 'security.proof.useCode' : 'security.proof.sendCode';

  return (
    <View>
      {isByCode || hasPin ? (
        <TextField
          key={name}
          label={isByCode ? t('security.proof.code', { email }) : pinLabel}
          secureTextEntry={!isByCode}
          inputMode="numeric"
          autoComplete={isByCode ? 'one-time-code' : 'off'}
          value={(value as Proof)[name] ?? ''}
          error={fieldState.error?.message}
          onChangeText={(typed) => onChange(typed ? { [name]: typed } : {})}
        />
      ) : (
        <Notice kind={fieldState.error ? 'error' : 'info'} message={t('security.proof.needed', { email })} />
      )}
      <View style={styles.ways}>
        <Button
          compact
          variant="quiet"
          label={t(isByCode ? 'signIn.resend' : firstSend)}
          busy={sending.isPending}
          onPress={sending.mutate}
        />
        {isByCode && hasPin && (
          <Button
            compact
            variant="quiet"
            label={t('security.proof.usePin')}
            onPress={() => switchTo(false)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
