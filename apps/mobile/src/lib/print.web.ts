import { i18n } from '@keystand/shared';
import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';

let printFrame: HTMLIFrameElement | undefined;

/** The frame stays until the next print, since some browsers return from `print()` before they read it. */
async function printInFrame(html: string, title?: string) {
  printFrame?.remove();
  const frame = (printFrame = document.createElement('iframe'));
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  if (title && frame.contentDocument) frame.contentDocument.title = title;
  frame.contentWindow?.print();
}

export const printHtml = (html: string) => printInFrame(html);

/** A browser makes PDFs in its print dialog, and names them after the page's title. */
export const shareHtmlAsPdf = (html: string, name: string) => printInFrame(html, name);

export async function shareFile(name: string, bytes: ArrayBuffer, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function shareLink(url: string): Promise<void> {
  if (!navigator.canShare?.({ url })) {
    await setStringAsync(url);
    return toast(i18n.t('common.linkCopied'));
  }
  try {
    await navigator.share({ url });
  } catch (error) {
    // Closing the share dialog is no failure.
    if ((error as Error).name !== 'AbortError') throw error;
  }
}
