import type { PaperSize } from '@keystand/shared';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { exchangedFile } from './storage/exchanged';

const marginsOf = (points: number) => ({ top: points, right: points, bottom: points, left: points });

/** In points. iOS ignores a page's `@page` rule: without these it lays out on US Letter, to the edge. */
const layouts = {
  sheet: { margins: marginsOf(36) },
  // An 80 mm roll, of which 72 mm prints.
  slip: { width: 227, margins: marginsOf(11) },
};

/** A page takes a moment to lay out before its dialog opens, and a second tap meanwhile joins the first. */
function oneAtATime<Values extends unknown[]>(open: (...values: Values) => Promise<void>) {
  let opened: Promise<void> | undefined;
  return (...values: Values) => (opened ??= open(...values).finally(() => (opened = undefined)));
}

export const printHtml = oneAtATime(async (html: string, size: PaperSize = 'sheet') => {
  try {
    await printAsync({ html, ...layouts[size] });
  } catch (error) {
    // iOS rejects when the user closes the print dialog, which is no failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
});

/** `name` has no extension. */
export const shareHtmlAsPdf = oneAtATime(async (html: string, name: string, size: PaperSize = 'sheet') => {
  const { uri } = await printToFileAsync({ html, ...layouts[size] });
  const file = exchangedFile(`${name}.pdf`);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

export async function shareFile(name: string, bytes: ArrayBuffer, mimeType: string): Promise<void> {
  const file = exchangedFile(name);
  file.create();
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}

export async function shareLink(url: string): Promise<void> {
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
}
