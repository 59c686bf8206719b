import { View } from 'react-native';
import { VehiclePhoto } from '@/components/vehicle-photo';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import type { PhotoReading } from './use-plate-reading';

const MAX_WIDTH = 112;
const MAX_HEIGHT = 44;

/** The part of the phone's own photo in which the plate was read. */
export function PlateCrop({ reading: { box, photoId, aspect } }: { reading: PhotoReading }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!box) return null;
  const width = Math.min(MAX_WIDTH / box.width, (MAX_HEIGHT / box.height) * aspect);
  const height = width / aspect;
  return (
    <View
      accessible
      role="img"
      aria-label={t('claim.reading.crop')}
      style={[styles.frame, { width: width * box.width, height: height * box.height }]}
    >
      <VehiclePhoto
        url={photoId}
        size="full"
        style={[styles.photo, { width, height, left: -width * box.left, top: -height * box.top }]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { overflow: 'hidden', borderRadius: space.xxs },
  photo: { position: 'absolute' },
}));
