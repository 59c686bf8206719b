import { ScrollView, View } from 'react-native';
import { Button } from '@/components/button';
import { TapShield } from '@/components/tap-shield';
import { VehicleDetail, type FrameProps } from '@/features/vehicle-detail/vehicle-detail';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';

/** Vehicle detail beside the list, where the window is wide enough for both. */
export function DetailPane({ vehicleId, onClose }: { vehicleId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="region" aria-label={t('vehicle.title')} style={styles.pane}>
      <Button
        compact
        variant="quiet"
        icon="chevron-back"
        label={t('checkOut.queue.back')}
        onPress={onClose}
        style={styles.back}
      />
      <VehicleDetail key={vehicleId} id={vehicleId} Frame={PaneFrame} />
      <TapShield />
    </View>
  );
}

function PaneFrame({ footer, children }: FrameProps) {
  const styles = useStyles();
  return (
    <>
      <ScrollView contentContainerStyle={[styles.column, styles.body]}>{children}</ScrollView>
      {!!footer && (
        <View style={styles.footer}>
          <View style={styles.column}>{footer}</View>
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours, size, space }) => ({
  pane: { flex: 1 },
  back: { alignSelf: 'flex-start' },
  column: { width: '100%', maxWidth: size.wide, alignSelf: 'center', paddingHorizontal: space.md },
  body: { flexGrow: 1, gap: space.md, paddingBottom: space.sm },
  footer: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colours.divider },
}));
