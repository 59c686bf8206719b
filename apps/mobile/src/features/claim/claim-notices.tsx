import { twinOnSite } from '@keystand/shared';
import { useFormState, useWatch } from 'react-hook-form';
import { Notice } from '@/components/notice';
import { useBoard } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { ClaimPass } from './claim-pass';
import type { ClaimForm } from './claim-values';
import { SecondCarWarning } from './second-car-warning';

interface ClaimNoticesProps {
  form: ClaimForm;
  /** The claim's own, once it is being saved: the board shows it as soon as it is queued. */
  id: string | undefined;
}

/** What must be known of the car before it is saved. */
export function ClaimNotices({ form, id }: ClaimNoticesProps) {
  return (
    <>
      <ClaimPass form={form} />
      <PlateWarning form={form} id={id} />
      <SecondCarWarning form={form} id={id} />
    </>
  );
}

function PlateWarning({ form, id }: ClaimNoticesProps) {
  const { t } = useTranslation();
  const plate = useWatch({ control: form.control, name: 'plate' });
  const twin = twinOnSite(useBoard().vehicles, { id, plate });
  return <Notice kind="warning" message={twin && t('claim.plateOnSite', { token: twin.token })} />;
}

/** Why the claim cannot be saved, where the cause has no field to show it. */
export function SaveError({ form, isDraftLost }: { form: ClaimForm; isDraftLost: boolean }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  if (errors.root) return <Notice kind="error" message={errors.root.message} />;
  if (isDraftLost) return <Notice kind="error" message={t('claim.draftNotKept')} />;
  return (
    <Notice kind="error" message={Object.keys(errors).join() === 'photos' ? t('claim.photoFirst') : null} />
  );
}
