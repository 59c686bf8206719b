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
  for (const [name, message] of atFields) form.setError(name as Path<Input>, { message: String(message) });
  if (atFields.length === 0) {
    form.setError((refusal && fieldByCode[refusal.code]) ?? 'root', { message: errorText(error) });
  }
}
