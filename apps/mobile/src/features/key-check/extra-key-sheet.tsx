import { extraKeyInput, keyFits, type KeyLabel, type Vehicle } from '@keystand/shared';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { keyText } from './key-text';

interface ExtraKeySheetProps {
  vehicles: Vehicle[];
  onAdd: (key: KeyLabel) => unknown;
  onClose: () => void;
}

export function ExtraKeySheet({ vehicles, onAdd, onClose }: ExtraKeySheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(extraKeyInput, { token: '', keyHook: '' });
  const typed = extraKeyInput.safeParse(useWatch({ control })).data;
  const listed = typed && vehicles.find((vehicle) => keyFits(typed, vehicle));
  const add = handleSubmit((key) => {
    onAdd(key);
    onClose();
  });

  return (
    <Sheet
      open
      dirty={!!typed}
      title={t('keys.add.title')}
      onClose={onClose}
      footer={<Button icon="add" label={t('keys.add.save')} onPress={add} />}
    >
      <Text variant="secondary" colour="muted">
        {t('keys.add.about')}
      </Text>
      {(['token', 'keyHook'] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`vehicle.field.${name}`)}
          autoCapitalize="characters"
          autoComplete="off"
          onSubmitEditing={() => void add()}
        />
      ))}
      <Notice
        kind="warning"
        message={listed && t('keys.add.listed', { car: joined([keyText(listed, t), listed.plate]) })}
      />
    </Sheet>
  );
}
