import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { keepPhoto } from '@/lib/photos';
import { JPEG_QUALITY, LONGEST_SIDE } from './photo-limits';

function discard(uri: string) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Every photo is re-encoded, since iOS may hand back HEIC. */
export async function keepAsJpeg({ uri, width, height }: ImagePickerAsset) {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    editing.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editing.renderAsync().finally(() => editing.release());
  const jpeg = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  // Neither library clears up after itself, and a day's originals come to gigabytes.
  discard(uri);
  return keepPhoto(jpeg.uri).finally(() => discard(jpeg.uri));
}

/** The print view cannot read the app's files, so a photo travels inside the document. */
export const jpegDataUrl = async (uri: string) => `data:image/jpeg;base64,${await new File(uri).base64()}`;
