import type { ReactNode } from 'react';
import {
  type ArrayPath,
  type Control,
  type FieldArray,
  type FieldError,
  type FieldPath,
  type FieldValues,
  get,
  useFieldArray,
  useFormState,
} from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import type { TextFieldProps } from '@/components/text-field';
import { makeStyles } from '@/theme';

interface FieldListProps<Values extends FieldValues, Output, Name extends ArrayPath<Values>> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  hint: string;
  blankRow: FieldArray<Values, NoInfer<Name>>;
  maxRows: number;
  addLabel: string;
  removeLabel: (index: number) => string;
  fieldsOf: (index: number) => (TextFieldProps & { name: FieldPath<NoInfer<Values>> })[];
  /** Shown below the rows. */
  children?: ReactNode;
}

/** Rows that can be added and removed. A row's fields stand side by side where they fit. */
export function FieldList<Values extends FieldValues, Output, Name extends ArrayPath<Values>>({
  control,
  name,
  children,
  ...props
}: FieldListProps<Values, Output, Name>) {
  const styles = useStyles();
  const { fields, append, remove } = useFieldArray({ control, name });
  const error: FieldError | undefined = get(useFormState({ control }).errors, name);

  return (
    <Field label={props.label} hint={props.hint} error={(error?.root ?? error)?.message}>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <View style={styles.fields}>
            {props.fieldsOf(index).map((field, place) => (
              <FormField key={place} {...field} control={control} hideLabel style={styles.field} />
            ))}
          </View>
          <IconButton
            icon="close"
            variant="plain"
            label={props.removeLabel(index)}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </View>
      ))}
      {children}
      {fields.length < props.maxRows && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={props.addLabel}
          onPress={() => append(props.blankRow)}
        />
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ size, space, textScale }) => ({
  row: { flexDirection: 'row', gap: space.xs, marginBottom: space.xs },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, rowGap: space.xxs },
  field: { flexGrow: 1, flexBasis: 132 * textScale },
  remove: { height: size.control, marginHorizontal: -space.xs },
}));
