import { closeFlagInput, nameOrDeleted, reviewEndpoints, type ReviewItem } from '@keystand/shared';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { api, queryClient } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { toast } from '@/lib/toast';
import { makeStyles } from '@/theme';
import { useFlagWords } from './use-flag-words';

export function CloseSheet({ item, onClose }: { item: ReviewItem; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const { title, what, balance } = useFlagWords(item);
  const form = useZodForm(closeFlagInput, { note: '' });
  const { errors, isDirty, isSubmitting } = form.formState;
  const suggestions = [t('review.suggestion.checked'), t('review.suggestion.raised')];

  const save = form.handleSubmit(async (body) => {
    try {
      const { closedBy, closedByName } = await api(reviewEndpoints.close, { params: { id: item.id }, body });
      void queryClient.invalidateQueries({ queryKey: ['flags'] });
      haptics.light();
      onClose();
      if (closedBy === user.id) toast(t('review.closedToast'));
      else toast(t('review.alreadyClosed', { name: nameOrDeleted(closedByName, t) }), 'info');
    } catch (error) {
      showRefusal(form, error);
    }
  });

  return (
    <Sheet
      open
      title={title}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Button label={t('review.closeWithNote')} icon="checkmark" busy={isSubmitting} onPress={save} />
      }
    >
      <Notice kind="error" message={errors.root?.message} />
      <Text variant="secondary">{what}</Text>
      <Notice kind="warning" title={balance} message={balance && t('review.balanceStays')} />
      <FormField
        multiline
        control={form.control}
        name="note"
        label={t('review.note')}
        hint={t('review.noteHint')}
      />
      <View style={styles.suggestions}>
        {suggestions.map((words) => (
          <Chip
            key={words}
            label={words}
            icon="add"
            onPress={() =>
              form.setValue('note', `${form.getValues('note')} ${words}.`.trim(), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
