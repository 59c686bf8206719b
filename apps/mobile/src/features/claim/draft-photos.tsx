import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { VehiclePhoto } from '@/components/vehicle-photo';
import { PhotoViewer } from '@/features/evidence/photo-viewer';
import { useTranslation } from '@/lib/i18n';
import { dropPhoto, type LocalPhoto } from '@/lib/photos';
import { makeStyles } from '@/theme';
import { TILE_HEIGHT } from './capture-tile';

interface DraftPhotosProps {
  photos: LocalPhoto[];
  onChange: (photos: LocalPhoto[]) => void;
}

export function DraftPhotos({ photos, onChange }: DraftPhotosProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewed, setViewed] = useState<number | null>(null);
  if (photos.length === 0) return null;

  function remove(id: string) {
    onChange(photos.filter((photo) => photo.id !== id));
    return dropPhoto(id);
  }

  return (
    <>
      {photos.map(({ id }, index) => (
        <View key={id} style={styles.cell}>
          <Touchable
            aria-label={t('evidence.photo', { number: index + 1, count: photos.length })}
            onPress={() => setViewed(index)}
          >
            <VehiclePhoto url={id} style={styles.photo} />
          </Touchable>
          <IconButton
            variant="overlay"
            icon="close"
            label={t('evidence.removePhoto', { number: index + 1 })}
            onPress={() => remove(id)}
            style={styles.remove}
          />
        </View>
      ))}
      <PhotoViewer photos={photos.map(({ id }) => ({ url: id }))} index={viewed} onChange={setViewed} />
    </>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  cell: { flexGrow: 1, flexBasis: '30%' },
  photo: { height: TILE_HEIGHT, borderRadius: radius.control },
  remove: { position: 'absolute', top: 0, right: 0 },
}));
