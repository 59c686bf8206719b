import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// tsx, which loads this for the native presets, adds a query to the paths that it resolves.
const [decoder] = require.resolve('zxing-wasm/reader/zxing_reader.wasm').split('?');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(decoder) } });

const readQrIn = async (picture) => (await readBarcodes(picture, { formats: ['QRCode'] }))[0]?.text;

/** The text of the QR code in a screenshot of a page or of one element. */
export const readQr = async (shown) => readQrIn(await shown.screenshot());

const svgToPng = `process.stdin.pipe(require('sharp')().resize(600).flatten({ background: 'white' }).png()).pipe(process.stdout)`;

/**
 * It is drawn in a process of its own, since the API switches off sharp's SVG reader in this one.
 * @public The native presets' environment loads it by name.
 */
export const readQrInSvg = (svg) =>
  readQrIn(execFileSync(process.execPath, ['-e', svgToPng], { input: svg }));
