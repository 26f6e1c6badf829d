import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

let drawn = 0;

/** A sharp pipeline for a plain picture, in a colour that no earlier one had. */
export function plainPicture(width = 48, height = 64) {
  const serial = ++drawn;
  const background = { r: (serial % 16) * 16, g: (Math.floor(serial / 16) % 16) * 16, b: 90 };
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function uploadForm(id, bytes) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  const encoded = new Response(form);
  const headers = { 'content-type': encoded.headers.get('content-type') };
  return { headers, body: Buffer.from(await encoded.arrayBuffer()) };
}

/** Uploads as a test server's user. Resolves to the reply, with the photo's `id`. */
export async function upload(user, bytes, id = randomUUID()) {
  const form = await uploadForm(id, bytes ?? (await plainPicture().jpeg().toBuffer()));
  return { id, ...(await user.send('POST', '/media', form)) };
}
