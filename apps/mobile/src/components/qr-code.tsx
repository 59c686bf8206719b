import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '@/theme';

interface QrCodeProps {
  value: string;
  label: string;
  /** The side of the white square, quiet zone included. */
  size?: number;
}

export function QrCode({ value, label, size = 264 }: QrCodeProps) {
  const { colours, radius } = useTheme();
  const quietZone = Math.round(size / 11);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        alignSelf: 'center',
        width: size,
        height: size,
        padding: quietZone,
        borderRadius: radius.card,
        backgroundColor: colours.paper,
      }}
    >
      <QRCode
        value={value}
        size={size - 2 * quietZone}
        ecl="M"
        color={colours.ink}
        backgroundColor={colours.paper}
      />
    </View>
  );
}
