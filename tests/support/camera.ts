import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { test as base } from './browser';

const SIDE = 480;

/** Browser tests whose Chromium has a camera. */
export const test = base.extend({
  feed: [
    async ({ browserName: _browserName }, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'keystand-camera-'));
      await use(join(folder, 'feed.y4m'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ launchOptions, feed }, use) =>
      use({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${feed}`,
        ],
      }),
    { scope: 'worker' },
  ],
  /** Puts a real QR code in front of the browser's camera, as one frame of video. */
  holdUp: ({ feed }, use) =>
    use(async (payload) => {
      const code = sharp(await QRCode.toBuffer(payload, { margin: 20 }));
      const brightness = await code.resize(SIDE, SIDE).extractChannel(0).raw().toBuffer();
      const header = `YUV4MPEG2 W${SIDE} H${SIDE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
      await writeFile(feed, [header, brightness, Buffer.alloc((SIDE * SIDE) / 2, 128)]);
    }),
});
