import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** The text of the QR code in a screenshot of a page or of one element. */
export async function readQr(shown) {
  const [code] = await readBarcodes(await shown.screenshot(), { formats: ['QRCode'] });
  return code?.text;
}
