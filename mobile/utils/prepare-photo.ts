import { PHOTO_LIMITS } from '@workforce/core/media';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { discardFile } from '@/device/camera';
import type { Shot } from '@/device/camera-types';
import { newId } from '@/device/ids';
import type { Photo } from '@/offline/photos';

const TARGETS = {
  selfie: { edgePx: 960, bytes: 150_000 },
  scene: { edgePx: PHOTO_LIMITS.longEdgePx, bytes: 600_000 },
};

export type PhotoKind = keyof typeof TARGETS;

/** Tried in turn until the file is small enough. The last is kept whatever its size. */
const QUALITIES = [0.75, 0.55, 0.35];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** A file left behind is cleared by the system in time, and must not cost the photo. */
const discard = (uri: string): Promise<void> => discardFile(uri).catch(() => undefined);

async function shrink(
  source: string | ImageRef,
  { width, height }: Omit<Shot, 'uri'>,
  edgePx: number,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (Math.max(width, height) > edgePx)
      context.resize(width > height ? { width: edgePx } : { height: edgePx });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encode(image: ImageRef, maxBytes: number): Promise<string> {
  let jpeg = '';
  for (const compress of QUALITIES) {
    const { uri, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    await discard(uri);
    if (!base64) throw new Error('The photo could not be encoded');
    jpeg = base64;
    if (jpeg.length * BYTES_PER_BASE64_CHARACTER <= maxBytes) break;
  }
  return jpeg;
}

/** Redraws a shot as a small, upright JPEG with none of its metadata, and removes the camera's file. */
export async function preparePhoto(shot: Shot, kind: PhotoKind): Promise<Photo> {
  const { edgePx, bytes } = TARGETS[kind];
  let image: ImageRef | undefined;
  try {
    image = await shrink(shot.uri, shot, edgePx);
    // A camera may report no size, or the size before the picture was turned upright.
    if (Math.max(image.width, image.height) > edgePx) {
      const tooLarge = image;
      image = await shrink(tooLarge, tooLarge, edgePx);
      tooLarge.release();
    }
    return { id: newId(), base64: await encode(image, bytes) };
  } finally {
    image?.release();
    await discard(shot.uri);
  }
}
