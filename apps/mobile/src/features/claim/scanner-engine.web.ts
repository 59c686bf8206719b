import { prepareZXingModule, purgeZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

let prepared: Promise<unknown> | undefined;

async function loadDecoder() {
  const wasmBinary = await (await fetch(Asset.fromModule(decoder).uri)).arrayBuffer();
  return prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
}

/** Hands expo-camera the decoder that ships with the app. Left alone, it would fetch one from a CDN. */
export const prepareScanner = () =>
  (prepared ??= loadDecoder().catch((error: unknown) => {
    prepared = undefined;
    purgeZXingModule();
    throw error;
  }));
