import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { UploadFile } from '@/lib/api';
import { keepPhoto } from '@/lib/photos';
import { EVIDENCE, type JpegLimits, SMALL_COPY } from './photo-limits';

function discard(uri: string) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function encode({ uri, width, height }: ImagePickerAsset, { longestSide, quality }: JpegLimits) {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide) {
    editing.resize(width > height ? { width: longestSide } : { height: longestSide });
  }
  const image = await editing.renderAsync().finally(() => editing.release());
  return image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => image.release());
}

/** Every photo is re-encoded, since iOS may hand back HEIC. */
export async function keepAsJpeg(asset: ImagePickerAsset) {
  const jpeg = await encode(asset, EVIDENCE);
  // Neither library clears up after itself, and a day's originals come to gigabytes.
  discard(asset.uri);
  return keepPhoto(jpeg.uri).finally(() => discard(jpeg.uri));
}

/** Lends a small copy of a photo, and its width over its height. */
export async function withSmallCopy<T>(uri: string, send: (file: UploadFile, aspect: number) => Promise<T>) {
  const opening = ImageManipulator.manipulate(uri);
  const image = await opening.renderAsync().finally(() => opening.release());
  const { width, height } = image;
  image.release();
  const copy = await encode({ uri, width, height }, SMALL_COPY);
  const file = { uri: copy.uri, name: 'photo.jpg', type: 'image/jpeg' };
  return send(file, width / height).finally(() => discard(copy.uri));
}

/** The print view cannot read the app's files, so a photo travels inside the document. */
export const jpegDataUrl = async (uri: string) => `data:image/jpeg;base64,${await new File(uri).base64()}`;
