import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { DriverList } from '@/features/vehicle/driver-list';
import { useAssignableDrivers } from '@/features/vehicle/use-assignable-drivers';
import { useCallName } from '@/features/vehicle/use-driver-names';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles, useTheme } from '@/theme';
import type { ClaimForm } from './claim-values';

const MOST_AT_HAND = 3;
/** The share of the window that one driver needs, margins included. */
const WIDTH_EACH = 120;

export function DriverField({ form }: { form: ClaimForm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const drivers = useAssignableDrivers();
  const callName = useCallName();
  const { textScale } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const places = Math.min(MOST_AT_HAND, Math.floor(width / (WIDTH_EACH * textScale * fontScale)) || 1);
  const [listing, setListing] = useState(false);
  const { value: chosenId, onChange } = useController({ control: form.control, name: 'driverId' }).field;
  const chosenAt = drivers.findIndex(({ id }) => id === chosenId);
  // One who was picked from the whole list takes the last place.
  const atHand = drivers.filter((_, index) => index < places - 1 || index === Math.max(places - 1, chosenAt));
  const isChosenGone = chosenId !== null && chosenAt < 0;
  const hint = drivers.length > 0 ? 'claim.driverHint' : 'claim.noDrivers';
  const closeList = () => setListing(false);

  return (
    <View style={styles.field}>
      <Text
        role={isChosenGone ? 'alert' : undefined}
        variant="caption"
        colour={isChosenGone ? 'danger' : 'muted'}
      >
        {t(isChosenGone ? 'errors.driver_unavailable' : hint)}
      </Text>
      {drivers.length > 0 && (
        <View style={styles.row}>
          <View role="radiogroup" aria-label={t('claim.driver')} style={[styles.row, styles.choices]}>
            {atHand.map(({ id, name, jobs }) => (
              <DriverChoice
                key={id}
                name={name}
                callName={callName(name)}
                jobs={t('drivers.jobs', { count: jobs })}
                selected={id === chosenId}
                onPress={() => onChange(id === chosenId ? null : id)}
              />
            ))}
          </View>
          {drivers.length > places && (
            <IconButton
              icon="people-outline"
              label={t('claim.allDrivers')}
              onPress={() => setListing(true)}
            />
          )}
        </View>
      )}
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
    </View>
  );
}

interface DriverChoiceProps {
  name: string;
  callName: string;
  jobs: string;
  selected: boolean;
  onPress: () => void;
}

function DriverChoice({ name, callName, jobs, selected, onPress }: DriverChoiceProps) {
  const styles = useStyles();
  const tone = selected ? 'accent' : undefined;
  return (
    <Touchable
      role="radio"
      aria-label={joined([name, jobs])}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.choice, selected && styles.selected]}
    >
      <Text variant="label" tone={tone} numberOfLines={1} align="center">
        {callName}
      </Text>
      <Text variant="tag" colour="muted" tone={tone} numberOfLines={1} align="center">
        {jobs}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, size, space, textScale, tints }) => ({
  field: { gap: space.xxs, marginTop: -space.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  choices: { flex: 1 },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 76 * textScale,
    minHeight: size.touch,
    justifyContent: 'center',
    padding: space.xxs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.control,
  },
  selected: {
    borderColor: colours.accent,
    boxShadow: `0 0 0 1px ${colours.accent}`,
    backgroundColor: tints.accent.background,
  },
}));
