import { type ReactNode, useTransition } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { hasCode, useIsOnline } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { showRefusal } from '@/lib/form';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { refreshAdmin } from '../queries';

/** Makes an editor one step of the setup wizard, which decides what follows a save. */
export interface WizardStep<Saved> {
  intro: ReactNode;
  onSaved: (saved: Saved) => void;
  /** A button that skips this step, offered while nothing is typed. */
  skip?: ReactNode;
}

interface Removal {
  label: string;
  name: string;
  consequence: string;
  run: () => Promise<unknown>;
}

interface EditorScreenProps<Input extends FieldValues, Output, Saved> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  save: (values: Output) => Promise<Saved>;
  saveLabel?: string;
  savedMessage?: string;
  fieldByCode?: Parameters<typeof showRefusal<Input>>[2];
  removal?: Removal;
  step?: WizardStep<Saved>;
  children: ReactNode;
}

/** The frame of every Admin form: saving, deleting, refusals, being offline and leaving unsaved. */
export function EditorScreen<Input extends FieldValues, Output, Saved>({
  title,
  form,
  save,
  saveLabel,
  savedMessage,
  fieldByCode,
  removal,
  step,
  children,
}: EditorScreenProps<Input, Output, Saved>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isRemoving, startRemoving] = useTransition();
  const leave = useLeaveGuard(isDirty);
  const { root: refusal, ...fieldErrors } = errors;

  function explain(error: unknown) {
    if (hasCode(error, 'not_found')) form.setError('root', { message: t('admin.partGone') });
    else showRefusal(form, error, fieldByCode);
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      const saved = await save(values);
      await refreshAdmin();
      haptics.light();
      if (step) return step.onSaved(saved);
      toast(savedMessage ?? t('common.saved'));
      leave();
    } catch (error) {
      explain(error);
    }
  });

  async function remove({ name, consequence, run }: Removal) {
    const question = { title: t('admin.deleteQuestion', { name }), message: consequence };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
    startRemoving(async () => {
      try {
        // It may have gone already: by someone else's hand, or by a try whose reply was lost.
        await run().catch((error: unknown) => hasCode(error, 'not_found') || Promise.reject(error));
        await refreshAdmin();
        toast(t('admin.deleted', { name }));
        leave();
      } catch (error) {
        explain(error);
      }
    });
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {isOnline ? (
            <Notice kind="error" message={refusal?.message as string | undefined} />
          ) : (
            <Notice kind="warning" icon="cloud-offline-outline" message={t('admin.offline')} />
          )}
          {Object.keys(fieldErrors).length > 0 && (
            <Text variant="caption" colour="danger" align="center">
              {t('admin.checkFields')}
            </Text>
          )}
          <Button
            label={saveLabel ?? t(step ? 'common.continue' : 'common.save')}
            busy={isSubmitting}
            disabled={isRemoving}
            onPress={submit}
          />
          {!isDirty && step?.skip}
        </>
      }
    >
      {step?.intro}
      {children}
      {removal && (
        <Card divided>
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={removal.label}
            disabled={isRemoving || isSubmitting}
            onPress={() => remove(removal)}
          />
        </Card>
      )}
    </Screen>
  );
}
