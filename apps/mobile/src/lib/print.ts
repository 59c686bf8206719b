import type { PaperSize } from '@keystand/shared';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const marginsOf = (points: number) => ({ top: points, right: points, bottom: points, left: points });

/** In points. iOS ignores a page's `@page` rule: without these it lays out on US Letter, to the edge. */
const layouts = {
  sheet: { margins: marginsOf(36) },
  // An 80 mm roll, of which 72 mm prints.
  slip: { width: 227, margins: marginsOf(11) },
};

/** Names come from sites and plates, which may hold characters that a path cannot. */
function freshCacheFile(name: string) {
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  if (file.exists) file.delete();
  return file;
}

export async function printHtml(html: string, size: PaperSize = 'sheet'): Promise<void> {
  try {
    await printAsync({ html, ...layouts[size] });
  } catch (error) {
    // iOS rejects when the user closes the print dialog, which is no failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** `name` has no extension. */
export async function shareHtmlAsPdf(html: string, name: string, size: PaperSize = 'sheet'): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...layouts[size] });
  const file = freshCacheFile(`${name}.pdf`);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function shareFile(name: string, bytes: ArrayBuffer, mimeType: string): Promise<void> {
  const file = freshCacheFile(name);
  file.create();
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}

export async function shareLink(url: string): Promise<void> {
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
}
