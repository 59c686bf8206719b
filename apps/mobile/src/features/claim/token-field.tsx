import { nextFreeToken, token, type Vehicle } from '@keystand/shared';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField } from '@/components/form-field';
import { useBoard } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import { makeStyles } from '@/theme';
import { type ClaimForm, isBegun } from './claim-values';

export const isTokenInUse = (board: Vehicle[], tidyToken: string | undefined) =>
  board.some((vehicle) => vehicle.token === tidyToken && vehicle.state !== 'handed_over');

export function TokenField({ form, savingId }: { form: ClaimForm; savingId: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { service } = useStand();
  // The board shows a claim as soon as it is queued, and the form must not find its own token taken.
  const board = useBoard().vehicles.filter(({ id }) => id !== savingId);
  const typed = useWatch({ control: form.control, name: 'token' });
  const suggested = nextFreeToken(board, service.id);
  const isOvertyped = useRef(false);

  // Once a claim is begun its tag may be in the guest's hand, so the token no longer changes by itself.
  useEffect(() => {
    const values = form.getValues();
    if (values.token !== suggested && !isOvertyped.current && !isBegun(values))
      form.setValue('token', suggested);
  }, [form, suggested]);

  return (
    <FormField
      display
      selectTextOnFocus
      control={form.control}
      name="token"
      label={t('claim.token')}
      error={isTokenInUse(board, token.safeParse(typed).data) ? t('errors.token_in_use') : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={() => (isOvertyped.current = true)}
      onSubmitEditing={() => form.setFocus('plate')}
      style={[styles.token, typed.length > 4 && styles.longToken]}
    />
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  token: { flexGrow: 1, flexBasis: 96 * textScale },
  longToken: { flexBasis: 170 * textScale },
}));
