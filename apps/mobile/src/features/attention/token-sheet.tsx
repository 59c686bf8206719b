import { token } from '@keystand/shared';
import { z } from 'zod';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { useBoard } from '@/lib/board';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { applyAgain } from '@/lib/queue';
import type { QueueEntry } from '@/lib/queue/entry';

const tokenInput = z.object({ token });

interface TokenSheetProps {
  refused: QueueEntry;
  title: string;
  onClose: () => void;
}

export function TokenSheet({ refused, title, onClose }: TokenSheetProps) {
  const { t } = useTranslation();
  const { vehicles } = useBoard();
  const form = useZodForm(tokenInput, { token: '' });
  const { errors, isDirty, isSubmitting } = form.formState;

  const save = form.handleSubmit(async (fix) => {
    const isTaken = vehicles.some(
      (other) =>
        other.siteId === refused.siteId && other.token === fix.token && other.state !== 'handed_over',
    );
    if (isTaken) return form.setError('token', { message: t('errors.token_in_use') });
    await applyAgain(refused.key, fix).then(onClose, (error) => showRefusal(form, error));
  });

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      dirty={isDirty}
      error={errors.root?.message}
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={save} />}
    >
      <FormField
        control={form.control}
        name="token"
        label={t('sync.attention.newToken')}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
