import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { Button } from './button';
import type { IconName } from './icon';
import { Notice } from './notice';
import { Sheet } from './sheet';

interface FormSheetProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  title: string;
  submitLabel: string;
  submitIcon?: IconName;
  /** Why it cannot be sent yet. */
  obstacle?: string | false;
  /** Whether closing would lose work. Left out, any change counts. */
  dirty?: boolean;
  onSubmit: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet. What stops it, or why it was refused, stays in sight above its button. */
export function FormSheet<Values extends FieldValues, Output>({
  control,
  obstacle,
  children,
  ...props
}: FormSheetProps<Values, Output>) {
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  return (
    <Sheet
      open
      title={props.title}
      dirty={props.dirty ?? isDirty}
      onClose={props.onClose}
      footer={
        <>
          <Notice kind={obstacle ? 'warning' : 'error'} message={obstacle || errors.root?.message} />
          <Button
            label={props.submitLabel}
            icon={props.submitIcon}
            busy={isSubmitting}
            disabled={!!obstacle}
            onPress={props.onSubmit}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
