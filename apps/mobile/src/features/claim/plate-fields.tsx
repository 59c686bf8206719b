import { carsMatching, isSamePlate, type KnownCar, NO_PLATE, plateToFill } from '@keystand/shared';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import { makeStyles, useWidth } from '@/theme';
import { bringCar, takeCarBack } from './bring-car';
import { type ClaimForm, firstCustomerField } from './claim-values';
import { KnownCarList } from './known-car-list';
import { useKnownCars } from './known-cars';
import { ReadingRow } from './reading-row';
import { usePlateReading } from './use-plate-reading';

interface PlateFieldsProps {
  form: ClaimForm;
  /** The supervisor has gone on to the fields that a known car would change, so such a car is only offered. */
  hasGoneOn: boolean;
  /** Stands before the plate, in its row. */
  children: ReactNode;
}

/** The plate, and the three ways to it: from the photo, from a known car, or typed whole. */
export function PlateFields({ form, hasGoneOn, children }: PlateFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { narrow } = useWidth();
  const { customerTypes } = useStand().service;
  const cars = useKnownCars();
  const [plate, photos, brought] = useWatch({ control: form.control, name: ['plate', 'photos', 'brought'] });
  const [source, setSource] = useState<{ plate: string; by: 'typing' | 'photo' }>();
  const [isFocused, setFocused] = useState(false);
  const cameBy = source?.plate === plate ? source.by : undefined;
  const isUpToPhoto = !plate || cameBy === 'photo';

  const { reading, isReading } = usePlateReading(photos, isUpToPhoto, (answer) => {
    // An employee's last car is on offer above a blank plate, and must not go from under a finger.
    const employee = form.getValues('knownEmployee');
    if (isFocused || (!plate && cars.some(({ employeeId }) => employeeId === employee?.id))) return;
    const found = plateToFill(cars, answer);
    const car = found && !('seenAt' in found && hasGoneOn) ? found : { plate: '' };
    bringCar(form, car, customerTypes);
    setSource({ plate: car.plate, by: 'photo' });
  });

  function pick(car: KnownCar | { plate: string }) {
    bringCar(form, car, customerTypes);
    setSource(undefined);
    Keyboard.dismiss();
  }

  function onTyped(typed: string) {
    setSource({ plate: typed, by: 'typing' });
    if (!isSamePlate(typed, brought?.plate ?? '')) takeCarBack(form, customerTypes);
  }

  return (
    <>
      <View style={styles.row}>
        {children}
        <FormField
          display={!narrow}
          control={form.control}
          name="plate"
          label={t('claim.plate')}
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onChangeText={onTyped}
          onSubmitEditing={() => form.setFocus(firstCustomerField(form))}
          trailing={
            !plate && (
              <Button
                compact
                variant="quiet"
                label={t('claim.noPlate')}
                onPress={() => pick({ plate: NO_PLATE })}
                style={styles.noPlate}
              />
            )
          }
          style={[styles.plate, narrow && styles.narrowPlate]}
        />
      </View>
      {(isUpToPhoto || reading || brought) && (
        <ReadingRow form={form} reading={reading} isReading={isReading} onPick={pick} />
      )}
      <KnownCarList
        label={t('claim.seenBefore')}
        icon="time-outline"
        cars={cameBy === 'typing' ? carsMatching(cars, plate) : []}
        onPick={pick}
      />
    </>
  );
}

const useStyles = makeStyles(({ space, textScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  plate: { flexGrow: 3, flexBasis: 220 * textScale },
  narrowPlate: { flexBasis: 180 * textScale },
  noPlate: { paddingHorizontal: space.xs },
}));
