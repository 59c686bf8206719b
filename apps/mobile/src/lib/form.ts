import { zodResolver } from '@hookform/resolvers/zod';
import { issueMessages } from '@keystand/shared';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, errorText } from './api';
import { useTranslation } from './i18n';

/** A form checked by the schema that the server uses, with its messages in the user's language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: issueMessages(t) }),
    defaultValues,
  });
}

/**
 * Shows why a save failed: at the fields that the server named, or else in `formState.errors.root`.
 * The first such field takes the focus, which brings it into view.
 * `fieldByCode` places refusals that concern one field, as in `{ email_in_use: 'email' }`.
 */
export function showRefusal<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, 'getValues' | 'setError'>,
  error: unknown,
  fieldByCode: Partial<Record<ApiError['code'], Path<Input>>> = {},
) {
  const refusal = error instanceof ApiError ? error : undefined;
  const atFields = Object.entries((refusal?.code === 'invalid' && refusal.errors) || {}).filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  );
  for (const [index, [name, message]] of atFields.entries())
    form.setError(name as Path<Input>, { message: String(message) }, { shouldFocus: index === 0 });
  if (atFields.length === 0) {
    const field = refusal && fieldByCode[refusal.code];
    form.setError(field ?? 'root', { message: errorText(error) }, { shouldFocus: !!field });
  }
}
