import type { Vehicle } from '@keystand/shared';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { TapShield } from '@/components/tap-shield';
import { useCommand } from '@/features/vehicle-steps/use-command';
import { errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { makeStyles } from '@/theme';

const goHome = () => router.dismissTo('/');

/** The ways off the receipt of a car that is not at the desk. They keep out of the footer, where the paying tap was. */
export function Exits({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { send } = useCommand((error) => toast(errorText(error), 'error'));
  return (
    <View style={styles.exits}>
      <Button variant="secondary" label={t('receipt.stillToFetch')} onPress={goHome} style={styles.exit} />
      <Button
        label={t('receipt.carIsHere')}
        onPress={async () => (await send(vehicle, { action: 'arrive' })) && goHome()}
        style={styles.exit}
      />
      <TapShield />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  exits: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  exit: { flexGrow: 1 },
}));
