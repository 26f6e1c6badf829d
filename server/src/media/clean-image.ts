import { PHOTO_LIMITS, type PhotoSize } from '@workforce/core/media';
import type Sharp from 'sharp';
import { Refused } from '../http/refusal';

export type Pictures = Record<PhotoSize, Buffer>;

const THUMBNAIL_EDGE_PX = 400;
const JPEG_QUALITY = 80;

/** JPEG, PNG and WebP. Checked first, so that no upload reaches the SVG or TIFF decoder. */
const SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const invalidImage = (): Refused =>
  new Refused(400, 'invalid_image', 'The file is not a whole JPEG, PNG or WebP image.');

/** Loaded at the first photo, since its codecs take memory that many organisations never need. */
const loadSharp = async (): Promise<typeof Sharp> => (await import('sharp')).default;

async function redraw(image: Buffer, edgePx: number): Promise<Buffer> {
  const sharp = await loadSharp();
  // Some cameras write harmless oddities that count as warnings. A cut file still fails.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Decodes the upload and encodes it anew: upright, within the size limit, and with nothing but its pixels. */
export async function cleanImage(upload: Buffer): Promise<Pictures> {
  if (!SIGNATURE.test(upload.toString('hex', 0, 12))) throw invalidImage();
  const sharp = await loadSharp();
  const refuse = (): Promise<never> => Promise.reject(invalidImage());
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuse);
  if (width * height > PHOTO_LIMITS.uploadPixels) {
    const megapixels = PHOTO_LIMITS.uploadPixels / 1e6;
    throw new Refused(413, 'too_large', `An image may have at most ${megapixels} megapixels.`);
  }
  const full = await redraw(upload, PHOTO_LIMITS.longEdgePx).catch(refuse);
  return { full, thumbnail: await redraw(full, THUMBNAIL_EDGE_PX) };
}
