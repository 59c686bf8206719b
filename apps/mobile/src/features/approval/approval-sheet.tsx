import { type Approval, refundInput, skipEndpoints } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { FormChoices } from '@/components/form-choices';
import { FormField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
import { api, type ApiError, hasCode, useIsOnline } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';

const approvalInput = refundInput.pick({ pin: true, approverId: true });

interface ApprovalSheetProps<Input extends FieldValues, Output> {
  title: string;
  confirmLabel: string;
  offlineMessage: string;
  /** Why it cannot be sent yet, though there is a connection. */
  obstacle?: string | false;
  /** What is to be approved. Its fields, bar the `note`, are the children. */
  form: UseFormReturn<Input, unknown, Output>;
  noteHint?: string;
  hideNote?: boolean;
  fieldByCode?: Partial<Record<ApiError['code'], Path<NoInfer<Input>>>>;
  /** Asks about a doubtful amount before it is sent. */
  isMeant?: (input: NoInfer<Output>) => Promise<boolean>;
  /** What follows the PIN. */
  after?: ReactNode;
  /** Sends it, and throws if it is refused. */
  onApprove: (input: Output, approval: Approval) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A form that ends in a note and a manager's PIN. Render it only while it is open, so that no PIN outlives it. */
export function ApprovalSheet<Input extends FieldValues, Output>({
  form,
  onApprove,
  onClose,
  children,
  ...props
}: ApprovalSheetProps<Input, Output>) {
  const { t } = useTranslation();
  const user = useUser();
  const online = useIsOnline();
  const { data: approvers, refetch } = useQuery({
    queryKey: ['approvers'],
    queryFn: () => api(skipEndpoints.approvers, {}),
    enabled: online,
  });
  const { dirtyFields, isSubmitting } = useFormState({ control: form.control });
  const approval = useZodForm(approvalInput, { pin: '', approverId: null });
  const approverId = useWatch({ control: approval.control, name: 'approverId' });
  const approver = approvers?.find(({ id }) => approvers.length === 1 || id === approverId);

  async function send(input: Output, approved: Approval) {
    if (props.isMeant && !(await props.isMeant(input))) return;
    try {
      // The manager who was picked may have left the list since.
      await onApprove(input, { ...approved, approverId: approverId && (approver?.id ?? null) });
      haptics.light();
      onClose();
    } catch (error) {
      if (hasCode(error, 'approval_refused', 'pin_locked')) {
        approval.setValue('pin', '');
        showRefusal(approval, error, { approval_refused: 'pin', pin_locked: 'pin' });
      } else if (hasCode(error, 'approver_required')) {
        await refetch();
        showRefusal(approval, error, { approver_required: 'approverId' });
      } else showRefusal(form, error, props.fieldByCode);
    }
  }

  const submit = form.handleSubmit(
    (input) => approval.handleSubmit((approved) => send(input, approved))(),
    () => approval.handleSubmit(() => undefined)(),
  );
  const obstacle =
    (!online && props.offlineMessage) ||
    (approvers?.length === 0 && t('payment.approval.noApprover')) ||
    props.obstacle;

  return (
    <FormSheet
      control={form.control}
      title={props.title}
      submitLabel={props.confirmLabel}
      submitIcon="shield-checkmark-outline"
      obstacle={obstacle}
      dirty={'note' in dirtyFields}
      onSubmit={submit}
      onClose={onClose}
    >
      {children}
      {!props.hideNote && (
        <FormField
          control={form.control}
          name={'note' as Path<Input>}
          label={t('payment.approval.note')}
          hint={props.noteHint}
          autoCorrect
        />
      )}
      {approvers && approvers.length > 1 && (
        <FormChoices
          control={approval.control}
          name="approverId"
          label={t('payment.approval.approver')}
          options={approvers.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FormField
        control={approval.control}
        name="pin"
        label={t('payment.approval.pin')}
        hint={
          approver && approver.id !== user.id
            ? t('payment.approval.pinHint', { name: approver.name })
            : undefined
        }
        icon="keypad-outline"
        secureTextEntry
        inputMode="numeric"
        // Stops a browser or the phone from offering to save the PIN.
        autoComplete="one-time-code"
        importantForAutofill="no"
        onSubmitEditing={() => !obstacle && !isSubmitting && submit()}
      />
      {props.after}
    </FormSheet>
  );
}
