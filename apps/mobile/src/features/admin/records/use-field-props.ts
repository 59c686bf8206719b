import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

/** The props that tie a picker, a set of choices or a switch to a field of a form. */
export function useFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
