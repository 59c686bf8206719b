import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { type PhotoSize, usePhoto } from '@/lib/photos';
import { makeStyles } from '@/theme';
import { Icon } from './icon';

interface VehiclePhotoProps {
  /** One of a vehicle's `photoUrls`, sent or not, or a draft photo's id. */
  url: string | undefined;
  size?: PhotoSize;
  contentFit?: 'cover' | 'contain';
  /** Without one, the photo is decoration. */
  label?: string;
  /** Gives the frame its size. */
  style?: StyleProp<ViewStyle>;
}

export function VehiclePhoto({ url, size = 'thumb', contentFit = 'cover', label, style }: VehiclePhotoProps) {
  const { uri, missing } = usePhoto(url, size);
  const styles = useStyles();
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[styles.frame, contentFit === 'cover' && styles.well, style]}
    >
      {missing && <Icon name="car-outline" colour="muted" size={28} />}
      {!!uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  well: { borderRadius: radius.small, backgroundColor: colours.well },
}));
