import { isOnBoard, isRecent, type Vehicle, vehicleEndpoints } from '@keystand/shared';
import { useState } from 'react';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { serverNow } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { submitCommand } from '@/lib/queue';
import { toast } from '@/lib/toast';
import { AddPhotoButton } from './add-photo-button';

/** What the desk can add to a stay that has ended, for a guest who finds damage after paying. */
export function Aftercare({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!isRecent(vehicle, serverNow())) return null;
  return (
    <>
      <AddPhotoButton vehicle={vehicle} stage={isOnBoard(vehicle) ? 'handover' : 'after_handover'} />
      <Button
        compact
        variant="secondary"
        icon="chatbox-ellipses-outline"
        label={t('evidence.complaint.title')}
        onPress={() => setOpen(true)}
      />
      {open && <ComplaintSheet vehicle={vehicle} onClose={() => setOpen(false)} />}
    </>
  );
}

function ComplaintSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useZodForm(vehicleEndpoints.complain.body, { note: '' });
  const { errors, isDirty, isSubmitting } = form.formState;

  const save = form.handleSubmit(async ({ note }) => {
    try {
      await submitCommand(vehicle, { action: 'complain', note });
    } catch (error) {
      return showRefusal(form, error);
    }
    toast(t('evidence.complaint.saved'));
    onClose();
  });

  return (
    <Sheet
      open
      title={t('evidence.complaint.title')}
      onClose={onClose}
      dirty={isDirty}
      error={errors.root?.message}
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={save} />}
    >
      <FormField
        multiline
        autoFocus
        control={form.control}
        name="note"
        label={t('evidence.complaint.note')}
        hint={t('evidence.complaint.hint')}
      />
    </Sheet>
  );
}
