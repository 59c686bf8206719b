import { Refusal } from '@keystand/shared';
import sharp from 'sharp';

const MAX_PIXELS = 64_000_000;
const FULL_SIDE = 2048;
const THUMB_SIDE = 320;

// Uploads are untrusted and seen once: decode only the formats that cameras make, and cache nothing.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

/** Decodes an upload and writes it afresh: upright, bounded in size and with no metadata, beside a thumbnail. */
export async function developPhoto(upload: Buffer) {
  try {
    const full = await sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' })
      .resize(FULL_SIDE, FULL_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 82 })
      .toBuffer();
    const thumb = await sharp(full)
      .resize(THUMB_SIDE, THUMB_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 72 })
      .toBuffer();
    return { full, thumb };
  } catch (error) {
    throw new Refusal(/pixel limit/.test(String(error)) ? 'too_large' : 'not_an_image');
  }
}
