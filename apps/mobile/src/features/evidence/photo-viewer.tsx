import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { VehiclePhoto } from '@/components/vehicle-photo';
import { useTranslation } from '@/lib/i18n';
import type { CaptionedPhoto } from './captions';
import { NightLayer } from './night-layer';
import { toggleZoom, Zoomable } from './zoomable';

interface PhotoViewerProps {
  photos: CaptionedPhoto[];
  /** Null while the viewer is closed. */
  index: number | null;
  onChange: (index: number | null) => void;
}

export function PhotoViewer({ photos, index, onChange }: PhotoViewerProps) {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const photo = index !== null && photos[index];
  if (!photo) return null;

  const show = (next: number | null) => {
    scale.set(1);
    onChange(next);
  };
  const turn = (step: number) => show((index + step + photos.length) % photos.length);
  const several = photos.length > 1;

  return (
    <NightLayer
      title={t('evidence.photo', { number: index + 1, count: photos.length })}
      onClose={() => show(null)}
      action={
        <IconButton
          variant="overlay"
          icon="search-outline"
          label={t('evidence.zoom')}
          onPress={() => toggleZoom(scale)}
        />
      }
      footer={
        <View style={styles.row}>
          {several && (
            <IconButton
              variant="overlay"
              icon="chevron-back"
              label={t('evidence.previous')}
              onPress={() => turn(-1)}
            />
          )}
          <View style={styles.fill}>
            <Text variant="strong" colour="onNight" align="center">
              {photo.stage}
            </Text>
            <Text variant="secondary" colour="onNight" align="center">
              {photo.byline}
            </Text>
          </View>
          {several && (
            <IconButton
              variant="overlay"
              icon="chevron-forward"
              label={t('evidence.next')}
              onPress={() => turn(1)}
            />
          )}
        </View>
      }
    >
      <Zoomable key={photo.url} scale={scale} onSwipe={turn}>
        <VehiclePhoto
          url={photo.url}
          size="full"
          contentFit="contain"
          label={photo.stage}
          style={styles.fill}
        />
      </Zoomable>
    </NightLayer>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, fill: { flex: 1 } });
