import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { StagePill } from '@/components/stage-pill';
import { Text } from '@/components/text';
import { placeText } from '@/features/vehicle/place-text';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles } from '@/theme';
import type { useSheetCommand } from './use-sheet-command';

interface CommandSheetProps extends Pick<
  ComponentProps<typeof Sheet>,
  'title' | 'footer' | 'dirty' | 'children'
> {
  command: ReturnType<typeof useSheetCommand>;
}

/** A sheet that names its vehicle, and says when someone else changed it or the save failed. */
export function CommandSheet({ command: { vehicle, onClose, updated, error }, ...sheet }: CommandSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const header = (
    <View style={styles.header}>
      <View style={styles.vehicle}>
        <Text variant="label" colour="muted" style={styles.name}>
          {joined([t('vehicle.token', { token: vehicle.token }), vehicle.plate, placeText(vehicle)])}
        </Text>
        <StagePill state={vehicle.state} />
      </View>
      <Notice kind="warning" message={updated ? t('errors.stale_version') : null} />
      <Notice kind="error" message={error} />
    </View>
  );
  return <Sheet open shielded onClose={onClose} header={header} {...sheet} />;
}

const useStyles = makeStyles(({ space }) => ({
  header: { gap: space.xs },
  vehicle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
}));
