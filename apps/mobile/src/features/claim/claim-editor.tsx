import { nextFreeToken, type Vehicle } from '@keystand/shared';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useCameraAccess } from '@/features/evidence/camera-access';
import { CameraDenied } from '@/features/evidence/camera-denied';
import { useTakePhoto } from '@/features/evidence/use-take-photo';
import { useIsOnline } from '@/lib/api';
import { currentBoard, useIsOnBoard } from '@/lib/board';
import { confirm } from '@/lib/confirm';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { dropPhoto } from '@/lib/photos';
import { useStand } from '@/lib/session';
import { makeStyles, useTheme } from '@/theme';
import { Capture } from './capture';
import { ClaimNotices, SaveError } from './claim-notices';
import { type ClaimForm, claimSchema, isBegun, openingValues } from './claim-values';
import { DetailFields } from './detail-fields';
import { type Draft, useDraftKey } from './draft';
import { DriverField } from './driver-field';
import { PlateFields } from './plate-fields';
import { useOpeningCamera } from './start-claim';
import { TokenField } from './token-field';
import { useKeptDraft } from './use-kept-draft';
import { type AfterSave, useSaveClaim } from './use-save-claim';

/** The heights of window that have room for the notices and drivers in the footer, and for a keyboard as well. */
const LEAST_HEIGHT = { footer: 540, keyboard: 660 };

interface ClaimEditorProps {
  draft: Draft | undefined;
  onSaved: (vehicle: Vehicle, then: AfterSave) => void;
  onDiscarded: () => void;
  /** Shown above the fields until there is a photo, and then under them. */
  children: ReactNode;
}

export function ClaimEditor({ draft, onSaved, onDiscarded, children }: ClaimEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textScale } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const [room] = useState(height / (textScale * fontScale));
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const isTall = room >= LEAST_HEIGHT.footer;
  const hasFullFooter = isTyping ? room >= LEAST_HEIGHT.keyboard : isTall;
  const { service } = useStand();
  const [opening] = useState(() =>
    openingValues(nextFreeToken(currentBoard(), service.id), service.customerTypes, draft),
  );
  const form: ClaimForm = useZodForm(claimSchema, opening);
  const draftKey = useDraftKey();
  const access = useCameraAccess();
  const isOnline = useIsOnline();
  const camera = useTakePhoto(access, { draftKey }, (photo) => {
    const values = form.getValues();
    if (!isOnline && !isBegun(values)) form.setFocus('plate');
    form.setValue('photos', [...values.photos, photo], { shouldValidate: true });
  });
  useOpeningCamera(draftKey, camera.takeUnasked);
  const [hasGoneOn, setGoneOn] = useState(false);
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

  const notices = <ClaimNotices form={form} id={savingId} />;
  const drivers = <DriverField form={form} />;
  const footer = (
    <>
      {hasFullFooter && notices}
      <SaveError form={form} isDraftLost={isDraftLost} />
      {hasFullFooter && drivers}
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
      {saving && <View style={styles.lock} />}
    </>
  );

  return (
    <Screen
      shielded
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
        {!hasPhoto && children}
        {draft && <Notice icon="time-outline" message={t('claim.restored')} />}
        <CameraDenied access={access} />
        <Capture form={form} camera={camera} access={access} onManualEntry={enterEmployee} />
        <PlateFields form={form} hasGoneOn={hasGoneOn}>
          <TokenField form={form} savingId={savingId} />
        </PlateFields>
        <DetailFields form={form} onEntered={() => setGoneOn(true)}>
          {!isTall && drivers}
          {!isTall && notices}
        </DetailFields>
        {hasPhoto && children}
        {saving && <View style={styles.lock} />}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fields: { gap: space.md },
  // The queue now holds the claim, so no photo may be removed and no driver changed.
  lock: { position: 'absolute', inset: 0, pointerEvents: 'box-only', userSelect: 'none' },
  actions: { flexDirection: 'row', gap: space.xs },
  next: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
  save: { flexGrow: 3 },
}));
