import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { makeStyles, type Tone, useTheme } from '@/theme';

export const TILE_HEIGHT = 76;

interface CaptureTileProps {
  icon: IconName;
  label: string;
  tone: Tone;
  busy?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

/** A large target that opens the camera. */
export function CaptureTile({ icon, label, tone, busy, disabled, onPress }: CaptureTileProps) {
  const styles = useStyles();
  const tint = useTheme().tints[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tint.background, borderColor: tint.border }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={tint.text} />
      ) : (
        <Icon name={icon} tone={tone} size={26} />
      )}
      <Text variant="label" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, space, textScale }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 88 * textScale,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.xxs,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
}));
