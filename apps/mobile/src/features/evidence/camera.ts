import type { PhotoStage, Vehicle } from '@keystand/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
} from 'expo-image-picker';
import { keepPhoto } from '@/lib/photos';
import { createCache } from '@/lib/storage';

/** Enough to show a scratch, at a few hundred kilobytes. */
const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.75;

export type PhotoPurpose = { draftKey: string } | { vehicle: Vehicle; stage: PhotoStage };

/** Android may kill the app while the camera is open, so what the photo is for is stored first. */
const awaited = createCache<PhotoPurpose>('awaited-photo');

/** Every photo is re-encoded, since iOS may hand back HEIC. */
async function keepAsJpeg({ uri, width, height }: ImagePickerAsset) {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    editing.resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE });
  const image = await editing.renderAsync().finally(() => editing.release());
  const jpeg = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return keepPhoto(jpeg.uri);
}

/** Opens the system camera. Resolves to undefined where the user backs out. */
export async function takePhoto(purpose: PhotoPurpose) {
  await awaited.write(purpose);
  try {
    const { assets } = await launchCameraAsync({ mediaTypes: 'images', cameraType: CameraType.back });
    return assets?.[0] && (await keepAsJpeg(assets[0]));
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
