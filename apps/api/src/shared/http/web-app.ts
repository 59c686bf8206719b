import { resolve } from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';
import helmet from 'helmet';

/** Expo names each file in these folders after its content. */
const HASHED_FOLDERS = ['_expo', 'assets'];

// The scanner is WebAssembly, photos are blobs, and React Native for Web and printed pages style inline.
const contentPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'self'",
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    objectSrc: "'none'",
    baseUri: "'none'",
    formAction: "'none'",
    frameAncestors: "'none'",
  },
});

/** Serves the app's web build. Any address that is not a file is one of the app's pages. */
export function webApp(directory: string) {
  const files = Router().use(contentPolicy, compression());
  for (const folder of HASHED_FOLDERS) {
    files.use(
      `/${folder}`,
      express.static(resolve(directory, folder), {
        fallthrough: false,
        setHeaders: (res) => res.setHeader('Cache-Control', 'public, max-age=31536000, immutable'),
      }),
    );
  }
  files.use(express.static(directory, { index: false, redirect: false }));
  return files.get('/{*page}', (_req, res) => res.sendFile('index.html', { root: directory }));
}
