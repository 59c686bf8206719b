import type { ImagePickerAsset } from 'expo-image-picker';
import type { UploadFile } from '@/lib/api';
import { keepPhoto } from '@/lib/photos';
import { EVIDENCE, type JpegLimits, SMALL_COPY } from './photo-limits';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

/** A canvas does the scaling: expo-image-manipulator does it in JavaScript here, which freezes the page. */
async function encode(uri: string, { longestSide, quality }: JpegLimits) {
  const photo = await createImageBitmap(await blobAt(uri));
  const scaled = (side: number) =>
    Math.min(side, Math.ceil((side * longestSide) / Math.max(photo.width, photo.height)));
  const canvas = new OffscreenCanvas(scaled(photo.width), scaled(photo.height));
  const drawing = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  const file = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { file, aspect: canvas.width / canvas.height };
}

export async function keepAsJpeg({ uri }: ImagePickerAsset) {
  const { file } = await encode(uri, EVIDENCE).finally(() => URL.revokeObjectURL(uri));
  const jpeg = URL.createObjectURL(file);
  return keepPhoto(jpeg).finally(() => URL.revokeObjectURL(jpeg));
}

export async function withSmallCopy<T>(uri: string, send: (file: UploadFile, aspect: number) => Promise<T>) {
  const { file, aspect } = await encode(uri, SMALL_COPY);
  return send(file, aspect);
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
