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
import { isAboutBalance, useFlagWords } from './use-flag-words';

function OneItem({ item }: { item: ReviewItem }) {
  const { t } = useTranslation();
  const { what, balance } = useFlagWords(item);
  return (
    <>
      <Text variant="secondary">{what}</Text>
      <Notice kind="warning" title={balance} message={balance && t('review.balanceStays')} />
    </>
  );
}

function SeveralItems({ items }: { items: ReviewItem[] }) {
  const { t } = useTranslation();
  const kinds = [...new Set(items.map(({ kind }) => kind))];
  const counts = kinds.map(
    (kind) => `${t(`review.kind.${kind}`)} (${items.filter((item) => item.kind === kind).length})`,
  );
  return (
    <>
      <Text variant="secondary">{counts.join('\n')}</Text>
      {kinds.some(isAboutBalance) && <Notice kind="warning" message={t('review.someBalancesStay')} />}
    </>
  );
}

interface CloseSheetProps {
  items: ReviewItem[];
  onSaved: () => void;
  onClose: () => void;
}

export function CloseSheet({ items, onSaved, onClose }: CloseSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const only = items.length === 1 ? items[0] : undefined;
  const form = useZodForm(closeFlagInput, { note: '' });
  const { errors, isDirty, isSubmitting } = form.formState;
  const suggestions = [t('review.suggestion.checked'), t('review.suggestion.raised')];

  const save = form.handleSubmit(async (body) => {
    try {
      const ids = items.map(({ id }) => id);
      const closed = await api(reviewEndpoints.closeSeveral, { body: { ...body, ids } });
      const count = closed.filter(({ closedBy }) => closedBy === user.id).length;
      void queryClient.invalidateQueries({ queryKey: ['flags'] });
      haptics.light();
      onSaved();
      onClose();
      if (count > 0) toast(t('review.closedToast', { count }));
      else
        toast(t('review.alreadyClosed', { name: nameOrDeleted(closed[0]?.closedByName ?? null, t) }), 'info');
    } catch (error) {
      showRefusal(form, error);
    }
  });

  return (
    <Sheet
      open
      title={only ? t(`review.kind.${only.kind}`) : t('review.items', { count: items.length })}
      dirty={isDirty}
      onClose={onClose}
      error={errors.root?.message}
      footer={
        <Button label={t('review.closeWithNote')} icon="checkmark" busy={isSubmitting} onPress={save} />
      }
    >
      {only ? <OneItem item={only} /> : <SeveralItems items={items} />}
      {items.some(({ own }) => own) && <Notice message={t('review.willBeOwn')} />}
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
