import type { VehicleState } from '@keystand/shared';
import { View } from 'react-native';
import { StagePill } from '@/components/stage-pill';
import { Text } from '@/components/text';
import { VehiclePhoto } from '@/components/vehicle-photo';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';

interface CarHeadingProps {
  token: string;
  plate: string;
  photoUrl: string | undefined;
  state: VehicleState | undefined;
}

export function CarHeading({ token, plate, photoUrl, state }: CarHeadingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <VehiclePhoto url={photoUrl} style={styles.photo} />
      <View style={styles.names}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('sync.attention.token', { token })}
        </Text>
        <View style={styles.wrap}>
          <Text variant="secondary" colour="muted">
            {plate}
          </Text>
          {state && <StagePill state={state} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  photo: { width: 64, height: 64 },
  names: { flex: 1, gap: space.xxs },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
}));
