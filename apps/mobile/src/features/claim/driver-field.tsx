import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/chip';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { DriverList } from '@/features/vehicle/driver-list';
import { useAssignableDrivers } from '@/features/vehicle/use-assignable-drivers';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import type { ClaimForm } from './claim-values';

const AT_HAND = 3;

export function DriverField({ form }: { form: ClaimForm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const drivers = useAssignableDrivers();
  const [listing, setListing] = useState(false);
  const { value: chosenId, onChange } = useController({ control: form.control, name: 'driverId' }).field;
  const atHand = drivers.filter(({ id }, index) => index < AT_HAND || id === chosenId);
  const isChosenGone = chosenId !== null && !atHand.some(({ id }) => id === chosenId);
  const closeList = () => setListing(false);

  return (
    <Field
      label={t('claim.driver')}
      error={isChosenGone ? t('errors.driver_unavailable') : undefined}
      hint={t(drivers.length > 0 ? 'claim.driverHint' : 'claim.noDrivers')}
    >
      <View style={styles.chips}>
        {atHand.map(({ id, name, jobs }) => (
          <Chip
            key={id}
            role="radio"
            label={`${name} · ${t('drivers.jobs', { count: jobs })}`}
            selected={id === chosenId}
            onPress={() => onChange(id === chosenId ? null : id)}
          />
        ))}
        {drivers.length > AT_HAND && (
          <Chip icon="people-outline" label={t('claim.allDrivers')} onPress={() => setListing(true)} />
        )}
      </View>
      <Sheet open={listing} title={t('claim.allDrivers')} onClose={closeList}>
        <DriverList
          selectedId={chosenId}
          onLeave={closeList}
          onPick={({ id }) => {
            onChange(id);
            closeList();
          }}
        />
      </Sheet>
    </Field>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
