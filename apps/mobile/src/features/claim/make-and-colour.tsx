import { makeCompleter } from '@keystand/shared';
import { useMemo, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/chip';
import { FormField } from '@/components/form-field';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import { type ClaimForm, firstCustomerField } from './claim-values';
import { ColourPicker } from './colour-picker';
import { useKnownCars } from './known-cars';

export function MakeAndColour({ form }: { form: ClaimForm }) {
  const { t } = useTranslation();
  const [isTyping, setTyping] = useState(false);

  function moveToCustomer() {
    const name = firstCustomerField(form);
    if (!form.getValues(name)) form.setFocus(name);
  }

  return (
    <>
      <View>
        <FormField
          control={form.control}
          name="make"
          label={t('claim.make')}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
          onChangeText={() => setTyping(true)}
        />
        {isTyping && <Completions form={form} />}
      </View>
      <Controller
        control={form.control}
        name="colour"
        render={({ field, fieldState }) => (
          <ColourPicker
            value={field.value}
            onChange={field.onChange}
            onPicked={moveToCustomer}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}

function Completions({ form }: { form: ClaimForm }) {
  const styles = useStyles();
  const cars = useKnownCars();
  // React Compiler would count the makes of thousands of cars again at each keystroke.
  const complete = useMemo(() => makeCompleter(cars.map(({ make }) => make)), [cars]);
  const makes = complete(useWatch({ control: form.control, name: 'make' }));
  if (makes.length === 0) return null;
  return (
    <View style={styles.completions}>
      {makes.map((make) => (
        <Chip key={make} label={make} onPress={() => form.setValue('make', make)} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  completions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
}));
