import sharp from 'sharp';
import { drawPortrait } from '../../server/src/selfies/portrait';
import { SAMPLE_EMPLOYEE } from '../../server/src/selfies/sitters';

/** A drawn face as a phone's sensor would save it: large, on its side, with the turn and a name in its EXIF. */
export function cameraFile(pose = 2, longEdge = 2000) {
  return sharp(Buffer.from(drawPortrait(SAMPLE_EMPLOYEE, pose)))
    .rotate(-90)
    .resize(longEdge, longEdge * 0.75)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'camera-owner' } })
    .jpeg()
    .toBuffer();
}

/** Does what opens the camera, which is a file chooser in the browser, and answers with the file. */
export async function shootWith(page, open, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await chooser.setFiles({
    name: 'shot.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await cameraFile()),
  });
  return chooser;
}
