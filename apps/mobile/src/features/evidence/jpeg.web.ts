import type { ImagePickerAsset } from 'expo-image-picker';
import { keepPhoto } from '@/lib/photos';
import { JPEG_QUALITY, LONGEST_SIDE } from './photo-limits';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

/** A canvas does the scaling: expo-image-manipulator does it in JavaScript here, which freezes the page. */
export async function keepAsJpeg({ uri }: ImagePickerAsset) {
  const photo = await createImageBitmap(await blobAt(uri)).finally(() => URL.revokeObjectURL(uri));
  const scaled = (side: number) =>
    Math.min(side, Math.ceil((side * LONGEST_SIDE) / Math.max(photo.width, photo.height)));
  const canvas = new OffscreenCanvas(scaled(photo.width), scaled(photo.height));
  const drawing = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  const jpeg = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
  return keepPhoto(jpeg).finally(() => URL.revokeObjectURL(jpeg));
}

export async function jpegDataUrl(uri: string) {
  const photo = await blobAt(uri);
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(photo);
  });
}
