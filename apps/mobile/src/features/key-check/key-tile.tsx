import type { Catalogue, Vehicle } from '@keystand/shared';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles } from '@/theme';
import { keyText } from './key-text';

export type KeyMark = keyof Catalogue['keys']['mark'];

interface KeyTileProps {
  vehicle: Vehicle;
  mark: KeyMark | undefined;
  /** It is missing unless it is ticked. */
  due: boolean;
  ticked: boolean;
  onToggle: (id: string) => unknown;
}

export function KeyTile({ vehicle, mark, due, ticked, onToggle }: KeyTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, keyHook, token, plate } = vehicle;
  const remark = mark && t(`keys.mark.${mark}`);
  const tone = ticked ? 'success' : undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      aria-label={joined([keyText(vehicle, t), plate, remark], ', ')}
      onPress={() => onToggle(id)}
      style={[styles.tile, ticked ? styles.ticked : !due && styles.excused]}
    >
      <View style={styles.top}>
        <Text variant="heading" tone={tone} style={styles.place}>
          {keyHook ?? token}
        </Text>
        <Icon name={ticked ? 'checkmark-circle' : 'ellipse-outline'} colour="control" tone={tone} />
      </View>
      <Text variant="tag" tone={tone}>
        {keyHook ? t('vehicle.token', { token }) : t('keys.noHook')}
      </Text>
      <Text variant="caption" colour={remark && due ? 'warning' : 'muted'} tone={tone}>
        {remark ?? plate}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, space, tints }) => ({
  tile: {
    flex: 1,
    margin: space.xxs,
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  ticked: { borderColor: tints.success.solid, backgroundColor: tints.success.background },
  excused: { borderStyle: 'dashed', borderColor: colours.control, backgroundColor: colours.page },
  top: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
}));
