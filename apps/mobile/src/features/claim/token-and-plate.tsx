import { carsMatching, type KnownCar, nextFreeToken, searchKey, token, type Vehicle } from '@keystand/shared';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { useBoard } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import { makeStyles } from '@/theme';
import { type ClaimForm, fillCar, fillCustomer, isBegun } from './claim-values';
import { KnownCarList } from './known-car-list';
import { useKnownCars } from './known-cars';

interface Props {
  form: ClaimForm;
  board: Vehicle[];
}

export const isTokenInUse = (board: Vehicle[], tidyToken: string | undefined) =>
  board.some((vehicle) => vehicle.token === tidyToken && vehicle.state !== 'handed_over');

interface TokenAndPlateProps {
  form: ClaimForm;
  queuedId: string | undefined;
  autoFocus: boolean;
}

export function TokenAndPlate({ form, queuedId, autoFocus }: TokenAndPlateProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const { vehicles } = useBoard();
  // The board shows a claim as soon as it is queued, and the form must not find its own token taken.
  const board = vehicles.filter(({ id }) => id !== queuedId);
  return (
    <>
      <View style={styles.row}>
        <TokenField form={form} board={board} />
        <FormField
          display
          control={form.control}
          name="plate"
          label={t('claim.plate')}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={setTyped}
          onSubmitEditing={() => form.setFocus('make')}
          style={styles.plate}
        />
      </View>
      <PlateWarning form={form} board={board} />
      <PlateSuggestions form={form} typed={typed} onPicked={() => setTyped('')} />
    </>
  );
}

function TokenField({ form, board }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const typed = useWatch({ control: form.control, name: 'token' });
  const suggested = nextFreeToken(board);
  const isOvertyped = useRef(false);

  // Once a claim is begun its tag may be in the guest's hand, so the token no longer changes by itself.
  useEffect(() => {
    const values = form.getValues();
    if (values.token !== suggested && !isOvertyped.current && !isBegun(values))
      form.setValue('token', suggested);
  }, [form, suggested]);

  return (
    <FormField
      display
      selectTextOnFocus
      control={form.control}
      name="token"
      label={t('claim.token')}
      error={isTokenInUse(board, token.safeParse(typed).data) ? t('errors.token_in_use') : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={() => (isOvertyped.current = true)}
      onSubmitEditing={() => form.setFocus('plate')}
      style={[styles.token, typed.length > 4 && styles.longToken]}
    />
  );
}

function PlateWarning({ form, board }: Props) {
  const { t } = useTranslation();
  const plate = useWatch({ control: form.control, name: 'plate' });
  const key = searchKey(plate);
  const held =
    key && board.findLast((car) => car.state !== 'handed_over' && searchKey(car.plate) === key)?.token;
  return <Notice kind="warning" message={held && t('claim.plateOnSite', { token: held })} />;
}

/** Only a plate that is being typed gets suggestions; one that was filled in does not. */
function PlateSuggestions({
  form,
  typed,
  onPicked,
}: {
  form: ClaimForm;
  typed: string;
  onPicked: () => void;
}) {
  const { t } = useTranslation();
  const { customerTypes } = useStand().service;
  const plate = useWatch({ control: form.control, name: 'plate' });
  const cars = carsMatching(useKnownCars(), plate === typed ? plate : '');

  function pick(car: KnownCar) {
    fillCar(form, car);
    if (customerTypes.includes(car.customerType)) fillCustomer(form, car);
    Keyboard.dismiss();
    onPicked();
  }

  return <KnownCarList label={t('claim.seenBefore')} icon="time-outline" cars={cars} onPick={pick} />;
}

const useStyles = makeStyles(({ space, textScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  token: { flexGrow: 1, flexBasis: 96 * textScale },
  longToken: { flexBasis: 170 * textScale },
  plate: { flexGrow: 3, flexBasis: 220 * textScale },
}));
