import { vehicleStates, type Bill, type Vehicle } from '@keystand/shared';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { StagePill } from '@/components/stage-pill';
import { ValueRow } from '@/components/value-row';
import { Facts } from '@/features/vehicle/facts';
import { Identity } from '@/features/vehicle/identity';
import { Marks, useMarks } from '@/features/vehicle/marks';
import { placeText } from '@/features/vehicle/place-text';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles, stageTones, useTheme } from '@/theme';

interface SummaryCardProps {
  vehicle: Vehicle;
  driver: string | undefined;
  bill: Bill;
  now: string;
}

/** Which car it is, how far along, where, with whom, and what it owes. */
export function SummaryCard({ vehicle, driver, bill, now }: SummaryCardProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();
  const reached = { backgroundColor: useTheme().tints[stageTones[vehicle.state]].solid };
  const marks = useMarks(vehicle, now);
  const stage = vehicleStates.indexOf(vehicle.state);
  return (
    <Card role="region" aria-label={t('vehicle.token', { token: vehicle.token })}>
      <Identity vehicle={vehicle}>
        <StagePill state={vehicle.state} />
      </Identity>
      <View style={styles.progress}>
        {vehicleStates.map((state, index) => (
          <View key={state} style={[styles.stage, index <= stage && reached]} />
        ))}
      </View>
      <Marks marks={marks} />
      <Facts
        facts={[
          { label: t('vehicle.place'), value: placeText(vehicle) },
          { label: t('vehicle.field.keyHook'), value: vehicle.keyHook },
          { label: t('terms.charge.owed'), value: vehicle.state !== 'handed_over' && money(bill.owedMinor) },
        ]}
      />
      {!!driver && <ValueRow label={t('vehicle.driver')} value={driver} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  progress: { flexDirection: 'row', gap: space.xxs },
  stage: { flex: 1, height: 5, borderRadius: radius.round, backgroundColor: colours.divider },
}));
