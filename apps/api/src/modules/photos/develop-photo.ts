import { availableParallelism } from 'node:os';
import { Refusal } from '@keystand/shared';
import sharp from 'sharp';
import { turns } from '../../shared/http/turns';

/** A baseline JPEG is shrunk as it is read. Cameras sold as 64 MP have a little more. */
const baselineJpegs = { maxPixels: 65_000_000, inTurn: turns(2) };
/** Any other picture is read at full size, and most are held whole. */
const otherPictures = { maxPixels: 13_000_000, inTurn: turns(1) };
/** Rows are held some hundreds at a time. */
const MAX_SIDE = 20_000;
const FULL_SIDE = 2048;
const THUMB_SIDE = 320;

// Uploads are untrusted and seen once: decode only the formats that cameras make, and cache nothing.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

// Half of the cores stay free for requests, and two of Node's four worker threads for compressed replies and files.
sharp.concurrency(1);
const decodingTurn = turns(availableParallelism() < 4 ? 1 : 2);

/** Sorts a picture, or refuses it, by its header alone. */
export async function checkPhoto(upload: Buffer) {
  const { format, isProgressive, width, height } = await sharp(upload, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(refuse);
  const kind = format === 'jpeg' && !isProgressive ? baselineJpegs : otherPictures;
  const { maxPixels } = kind;
  if (width * height > maxPixels || Math.max(width, height) > MAX_SIDE) {
    throw new Refusal('too_large', { width, height, maxPixels, maxSide: MAX_SIDE });
  }
  return kind;
}

function refuse(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal('not_an_image');
}

const upright = (picture: Buffer, side: number) =>
  sharp(picture, { autoOrient: true, failOn: 'error' }).resize(side, side, {
    fit: 'inside',
    withoutEnlargement: true,
  });

async function reencode(upload: Buffer) {
  const full = await upright(upload, FULL_SIDE).jpeg({ quality: 82 }).toBuffer();
  const thumb = await upright(full, THUMB_SIDE).jpeg({ quality: 72 }).toBuffer();
  return { full, thumb };
}

/** Decodes an upload and writes it afresh: upright, bounded in size and with no metadata, beside a thumbnail. */
export async function developPhoto(upload: Buffer) {
  const { inTurn } = await checkPhoto(upload);
  return inTurn(() => decodingTurn(() => reencode(upload))).catch(refuse);
}

/** Decodes an upload that has been checked: upright, bounded in size, as red, green and blue bytes. */
export async function pixelsOf(upload: Buffer) {
  const raw = upright(upload, FULL_SIDE).removeAlpha().toColourspace('srgb').raw();
  const { data, info } = await raw.toBuffer({ resolveWithObject: true }).catch(refuse);
  return { width: info.width, height: info.height, pixels: data };
}
