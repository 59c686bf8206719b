import type { Vehicle } from '@keystand/shared';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { errorText, hasCode, newId } from '@/lib/api';
import { currentBoard } from '@/lib/board';
import { confirm } from '@/lib/confirm';
import { showRefusal } from '@/lib/form';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { submitClaim } from '@/lib/queue';
import { useStand } from '@/lib/session';
import { toast } from '@/lib/toast';
import type { ClaimForm, CompleteClaim } from './claim-values';
import { useDraftKey, writeDraft } from './draft';
import { isPlateMeant } from './plate-question';
import { openCameraWithNextForm } from './start-claim';
import { isTokenInUse } from './token-field';

export type AfterSave = 'home' | 'next';

export function useSaveClaim(form: ClaimForm, onSaved: (vehicle: Vehicle, then: AfterSave) => void) {
  const { t } = useTranslation();
  const { site, service } = useStand();
  const navigation = useNavigation();
  const draftKey = useDraftKey();
  const [saving, setSaving] = useState<{ id: string; then: AfterSave }>();

  // A refusal goes back to the form, so the screen stays until the server has answered.
  const isWaiting = useRef(false);
  usePreventRemove(saving !== undefined, ({ data }) => isWaiting.current || navigation.dispatch(data.action));

  const refuseToken = () =>
    form.setError('token', { message: t('errors.token_in_use') }, { shouldFocus: true });

  /** A handover frees a token, though its car may still be in its bay. */
  async function isTokenMeant(token: string) {
    const paid = currentBoard().find((vehicle) => vehicle.token === token);
    if (!paid) return true;
    const title = t('claim.tokenStillOut', { token, plate: paid.plate });
    return confirm({ title, confirmLabel: t('claim.useToken') });
  }

  async function submit({ photos, ...claim }: CompleteClaim, then: AfterSave) {
    if (isWaiting.current) return;
    if (isTokenInUse(currentBoard(), claim.token)) return refuseToken();
    if (!(await isTokenMeant(claim.token)) || !(await isPlateMeant(claim)) || isWaiting.current) return;
    const id = newId();
    const typed = form.getValues();
    isWaiting.current = true;
    setSaving({ id, then });
    try {
      const { vehicle, pending } = await submitClaim(
        { ...claim, id, siteId: site.id, serviceId: service.id },
        photos,
      ).finally(() => (isWaiting.current = false));
      const car = { plate: vehicle.plate, token: vehicle.token };
      const isDriverLost = claim.driverId && vehicle.state === 'claimed';
      if (isDriverLost) toast(t('claim.savedWithoutDriver', car), 'error');
      else toast(t(pending ? 'claim.savedOffline' : 'claim.saved', car), pending ? 'info' : 'success');
      haptics.light();
      // The camera would hide that nobody is coming for the car.
      if (then === 'next' && !isDriverLost && navigation.isFocused()) openCameraWithNextForm();
      onSaved(vehicle, then);
    } catch (error) {
      setSaving(undefined);
      if (!navigation.isFocused()) {
        // The supervisor may have switched site meanwhile, which closes this form.
        toast(t('claim.refused', { plate: claim.plate, cause: errorText(error) }), 'error');
        await writeDraft(draftKey, typed);
      }
      if (hasCode(error, 'token_in_use')) refuseToken();
      else showRefusal(form, error);
    }
  }

  return {
    saving: saving?.then,
    savingId: saving?.id,
    save: (then: AfterSave) => form.handleSubmit((claim) => submit(claim, then), haptics.alert)(),
  };
}
