import type { PhotoStage, Vehicle } from '@keystand/shared';
import { CameraType, getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { createCache } from '@/lib/storage';
import { keepAsJpeg } from './jpeg';

export type PhotoPurpose = { draftKey: string } | { vehicle: Vehicle; stage: PhotoStage };

/** Android may kill the app while the camera is open, so what the photo is for is stored first. */
const awaited = createCache<PhotoPurpose>('awaited-photo');

/** Opens the system camera. Resolves to undefined where the user backs out. */
export async function takePhoto(purpose: PhotoPurpose, onShot: () => void) {
  await awaited.write(purpose);
  try {
    const { assets } = await launchCameraAsync({ mediaTypes: 'images', cameraType: CameraType.back });
    if (!assets?.[0]) return undefined;
    onShot();
    return await keepAsJpeg(assets[0]);
  } finally {
    await awaited.remove();
  }
}

/** The photo that was being taken when Android killed the app, if any. */
export async function recoverPhoto() {
  const [result, purpose] = await Promise.all([getPendingResultAsync(), awaited.read()]);
  const asset = result && 'assets' in result && result.assets?.[0];
  if (!asset || !purpose) return undefined;
  await awaited.remove();
  return { purpose, photo: await keepAsJpeg(asset) };
}
