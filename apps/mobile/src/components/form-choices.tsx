import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Choices, type ChoicesProps } from './choices';

interface FormChoicesProps<Values extends FieldValues, Output> extends Omit<
  ChoicesProps<string>,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** `Choices` that take their value and their error from a form. */
export function FormChoices<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormChoicesProps<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return <Choices {...props} value={value} onChange={onChange} error={fieldState.error?.message} />;
}
