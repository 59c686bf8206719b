import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/theme';
import { Button } from './button';
import type { DateFieldProps } from './date-field.types';
import { Field, useFieldStyles } from './field';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps) {
  const { t, locale } = useTranslation();
  const { colours, dark } = useTheme();
  const styles = useFieldStyles();
  const [draft, setDraft] = useState<Date>();

  const limits = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
  };
  const shown = value
    ? parseISO(value).toLocaleDateString(locale, { day: 'numeric', month: 'short', year: 'numeric' })
    : t('common.choose');

  function pick(date: Date) {
    setDraft(undefined);
    onChange(lightFormat(date, 'yyyy-MM-dd'));
  }

  function open() {
    const date = value ? parseISO(value) : (limits.maximumDate ?? new Date());
    if (Platform.OS === 'ios') setDraft(date);
    else
      DateTimePickerAndroid.open({ ...limits, value: date, onValueChange: (_event, picked) => pick(picked) });
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={open}
        style={[styles.box, !!field.error && styles.invalid]}
      >
        <Text colour={value ? 'text' : 'placeholder'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="calendar-outline" colour="muted" />
      </Touchable>
      {draft && (
        <Sheet
          open
          title={field.label}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('common.done')} onPress={() => pick(draft)} />}
        >
          <DateTimePicker
            {...limits}
            value={draft}
            display="inline"
            locale={locale}
            accentColor={colours.accent}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, picked) => setDraft(picked)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </Field>
  );
}
