import { Html, html } from '@keystand/shared';
import { LRUCache } from 'lru-cache';
import { toString as drawQrCode } from 'qrcode';

// Drawing a code costs more than all the rest of a page, which asks for it every few seconds.
const drawn = new LRUCache<string, string>({
  max: 2000,
  fetchMethod: (text) => drawQrCode(text, { type: 'svg', margin: 3 }),
});

export const qrCode = async (text: string, label: string) =>
  html`<div class="code" role="img" aria-label="${label}">${new Html(await drawn.forceFetch(text))}</div>`;
