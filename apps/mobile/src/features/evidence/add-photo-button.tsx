import { MAX_PHOTOS_PER_STAGE, type PhotoStage, type Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useVehicleDetail } from '@/lib/board';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { submitPhotos } from '@/lib/queue';
import { toast } from '@/lib/toast';
import { useCameraAccess } from './camera-access';
import { CameraDenied } from './camera-denied';
import { useTakePhoto } from './use-take-photo';

export function AddPhotoButton({ vehicle, stage }: { vehicle: Vehicle; stage: PhotoStage }) {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const [asked, setAsked] = useState(false);
  const photos = useVehicleDetail(vehicle.id).vehicle?.photos ?? [];
  const isFull = photos.filter((photo) => photo.stage === stage).length >= MAX_PHOTOS_PER_STAGE;
  const camera = useTakePhoto(access, { vehicle, stage }, async (photo) => {
    await submitPhotos(vehicle, stage, [photo]);
    haptics.light();
    toast(t('evidence.added'));
  });

  if (isFull) return <Notice message={t('errors.too_many_photos')} />;
  return (
    <>
      {asked && <CameraDenied access={access} />}
      <Notice kind="error" message={camera.failure} />
      <Button
        compact
        variant="secondary"
        icon="camera-outline"
        label={t('evidence.addPhoto')}
        busy={camera.busy}
        onPress={() => {
          setAsked(true);
          return camera.take();
        }}
      />
    </>
  );
}
