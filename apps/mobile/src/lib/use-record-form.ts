import { type Creation, type Edit, isSameValue } from '@keystand/shared';
import { useEffect, useRef } from 'react';
import { type DefaultValues, type FieldValues, type Path, useFormState } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, hasCode, isUnreachable, newId } from './api';
import { confirm } from './confirm';
import { useZodForm } from './form';
import { useTranslation } from './i18n';

interface RecordForm<Input, Output, Saved> {
  schema: z.ZodType<Output, Input>;
  /** The latest that the phone knows, with the form's names for its fields. Left out for a new one. */
  record: Saved | undefined;
  valuesOf: (record?: Saved) => NoInfer<Input>;
  create?: (body: Creation<Output>) => Promise<Saved>;
  update: (body: Edit<Partial<Output>>, record: Saved) => Promise<Saved>;
  /** The words for a value that is picked, not typed. */
  labels?: { [Name in keyof Input]?: (value: NoInfer<Input>[Name]) => string | undefined };
}

const pick = (fields: FieldValues, names: string[]) =>
  Object.fromEntries(names.map((name) => [name, fields[name] ?? null]));

const differing = (a: FieldValues, b: FieldValues) =>
  Object.keys(a).filter((name) => !isSameValue(a[name], b[name]));

/**
 * A form for a record that others may be changing too. Untouched fields follow the record. `save` sends only what the
 * user changed, marks the fields that clash, and makes one record however often a new one is saved.
 */
export function useRecordForm<
  Input extends FieldValues,
  Output extends FieldValues,
  Saved extends FieldValues,
>({ schema, record, valuesOf, create, update, labels }: RecordForm<Input, Output, Saved>) {
  const { t } = useTranslation();
  const form = useZodForm(schema, valuesOf(record) as DefaultValues<Input>);
  const { isSubmitting } = useFormState({ control: form.control });
  /** Each field as it stood when the user began to change it. */
  const seen = useRef(record);
  /** Changes that were sent with no answer, and so may or may not have been saved. */
  const unanswered = useRef<FieldValues>({});
  /** The refusal that the user is looking at, where someone else changed the same fields. */
  const clash = useRef<ApiError>(undefined);
  const creation = useRef<{ requestId: string; sent: Output[] }>(undefined);

  useEffect(() => {
    if (!record || !seen.current || isSubmitting) return;
    const [before, latest] = [valuesOf(seen.current), valuesOf(record)];
    const touched = differing(form.getValues(), before);
    const followed = differing(latest, before).filter((name) => !touched.includes(name));
    seen.current = { ...record, ...pick(seen.current, touched) };
    if (followed.length === 0) return;
    form.reset(valuesOf(seen.current), { keepValues: true, keepErrors: true, keepIsSubmitted: true });
    for (const name of followed) form.setValue(name as Path<Input>, latest[name], { shouldDirty: true });
  });

  const change = (from: Saved, output: Output, names: string[]) =>
    update({ ...(pick(output, names) as Partial<Output>), was: pick(from, names) }, from);

  /** The user has now been shown the other value, so saving again offers to replace it. */
  function showClashes(from: Saved, error: ApiError) {
    const { errors = {} } = error;
    clash.current = error;
    const theirs = Object.entries(errors).map(([name, json]) => [name, JSON.parse(String(json))]);
    seen.current = { ...from, ...Object.fromEntries(theirs) };
    const values = valuesOf(seen.current);
    for (const name of Object.keys(errors)) {
      const value: unknown = labels?.[name] ? labels[name](values[name]) : values[name];
      const message =
        value && typeof value === 'string' ? t('admin.changedTo', { value }) : t('admin.changed');
      form.setError(name as Path<Input>, { message });
    }
  }

  /** Asks first, since the second tap of a double tap saves again too. */
  async function confirmReplacing(names: string[]) {
    const shown = clash.current;
    const question = { title: t('admin.replaceQuestion'), confirmLabel: t('admin.replace'), danger: true };
    if (shown && names.some((name) => shown.errors?.[name]) && !(await confirm(question))) throw shown;
    clash.current = undefined;
  }

  async function saveChanges(known: Saved, output: Output) {
    const takenBack = Object.keys(unanswered.current).filter((name) =>
      isSameValue(output[name], known[name]),
    );
    const from = { ...known, ...pick(unanswered.current, takenBack) };
    const touched = differing(form.getValues(), valuesOf(from));
    const names = differing(output, from).filter((name) => touched.includes(name) || !(name in from));
    try {
      await confirmReplacing(names);
      return await change(from, output, names);
    } catch (error) {
      if (isUnreachable(error))
        unanswered.current = {
          ...unanswered.current,
          ...pick(
            output,
            names.filter((name) => !takenBack.includes(name)),
          ),
        };
      if (error instanceof ApiError && error.code === 'edit_clash') showClashes(from, error);
      throw error;
    }
  }

  async function save(output: Output) {
    if (seen.current) return saveChanges(seen.current, output);
    if (!create) throw new Error('This form has no record, and no way to make one');

    const { requestId, sent } = creation.current ?? { requestId: newId(), sent: [] };
    creation.current = { requestId, sent: [...sent, output] };
    const made = await create({ ...output, requestId }).catch((error: unknown) => {
      // What an earlier try made has been deleted, so the next starts afresh.
      if (hasCode(error, 'not_found')) creation.current = undefined;
      throw error;
    });
    // A try whose reply was lost may have made it, from what the form held then.
    const edited = sent.flatMap((earlier) => differing(output, earlier));
    const unsaved = differing(output, made).filter((name) => edited.includes(name));
    return unsaved.length > 0 ? change(made, output, unsaved) : made;
  }

  return { form, save };
}
