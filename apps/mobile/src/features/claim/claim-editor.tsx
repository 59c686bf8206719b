import { nextFreeToken, type Vehicle } from '@keystand/shared';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useCameraAccess } from '@/features/evidence/camera-access';
import { CameraDenied } from '@/features/evidence/camera-denied';
import { useTakePhoto } from '@/features/evidence/use-take-photo';
import { currentBoard, useIsOnBoard } from '@/lib/board';
import { confirm } from '@/lib/confirm';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { dropPhoto } from '@/lib/photos';
import { useStand } from '@/lib/session';
import { makeStyles } from '@/theme';
import { Capture } from './capture';
import { ClaimPass } from './claim-pass';
import { type ClaimForm, claimSchema, isBegun, openingValues } from './claim-values';
import { DetailFields } from './detail-fields';
import { type Draft, useDraftKey } from './draft';
import { TokenAndPlate } from './token-and-plate';
import { useKeptDraft } from './use-kept-draft';
import { type AfterSave, useSaveClaim } from './use-save-claim';

interface ClaimEditorProps {
  draft: Draft | undefined;
  onSaved: (vehicle: Vehicle, then: AfterSave) => void;
  onDiscarded: () => void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function ClaimEditor({ draft, onSaved, onDiscarded, children }: ClaimEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { service } = useStand();
  const [opening] = useState(() =>
    openingValues(nextFreeToken(currentBoard()), service.customerTypes, draft),
  );
  const form: ClaimForm = useZodForm(claimSchema, opening);
  const draftKey = useDraftKey();
  const access = useCameraAccess();
  const camera = useTakePhoto(access, { draftKey }, (photo) =>
    form.setValue('photos', [...form.getValues('photos'), photo], { shouldValidate: true }),
  );
  const hasPhoto = useWatch({
    control: form.control,
    name: 'photos',
    compute: (photos) => photos.length > 0,
  });
  const { saving, savingId, save } = useSaveClaim(form, onSaved);
  const isQueued = useIsOnBoard(savingId);
  const isDraftLost = useKeptDraft(form, draftKey, isQueued);
  // Saving while a photo is being encoded would leave that photo out.
  const isBlocked = !!saving || camera.busy || (access.denied && !hasPhoto);

  async function startOver() {
    const values = form.getValues();
    const question = {
      title: t('claim.startOverTitle'),
      message: t('claim.startOverMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    };
    if (isBegun(values) && !(await confirm(question))) return;
    onDiscarded();
    await Promise.all(values.photos.map(({ id }) => dropPhoto(id)));
  }

  function enterEmployee() {
    form.setValue('customerType', 'employee');
    // The field exists once the form has rendered for an employee.
    requestAnimationFrame(() => form.setFocus('employee.employeeCode'));
  }

  const footer = (
    <>
      <SaveError form={form} isDraftLost={isDraftLost} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('claim.saveAndNext')}
          busy={saving === 'next'}
          disabled={isBlocked}
          onPress={() => save('next')}
          style={styles.next}
        />
        <Button
          label={t('common.save')}
          busy={saving === 'home'}
          disabled={isBlocked}
          onPress={() => save('home')}
          style={styles.save}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={t('claim.title')}
      action={
        <IconButton
          icon="trash-outline"
          label={t('claim.startOver')}
          disabled={!!saving}
          onPress={startOver}
        />
      }
      footer={footer}
    >
      <View style={styles.fields}>
        {children}
        {draft && <Notice icon="time-outline" message={t('claim.restored')} />}
        <CameraDenied access={access} />
        <TokenAndPlate form={form} queuedId={isQueued ? savingId : undefined} autoFocus={!draft} />
        <ClaimPass form={form} />
        <Capture form={form} camera={camera} access={access} onManualEntry={enterEmployee} />
        <DetailFields form={form} />
        {saving && <View style={styles.lock} />}
      </View>
    </Screen>
  );
}

/** Why the claim cannot be saved, where the cause has no field to show it. */
function SaveError({ form, isDraftLost }: { form: ClaimForm; isDraftLost: boolean }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  if (errors.root) return <Notice kind="error" message={errors.root.message} />;
  if (isDraftLost) return <Notice kind="error" message={t('claim.draftNotKept')} />;
  return (
    <Notice kind="error" message={Object.keys(errors).join() === 'photos' ? t('claim.photoFirst') : null} />
  );
}

const useStyles = makeStyles(({ space }) => ({
  fields: { gap: space.md },
  // The queue now holds these photos, so none may be removed.
  lock: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
  actions: { flexDirection: 'row', gap: space.xs },
  next: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
  save: { flexGrow: 3 },
}));
