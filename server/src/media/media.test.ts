import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@workforce/core/dates';
import { PHOTO_LIMITS } from '@workforce/core/media';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { plainPicture, upload, uploadForm } from '../testing/photos';
import { startServer } from '../testing/start-server';
import { claimMedia } from './claim';
import { clearUnusedUploads } from './sweep';

async function start() {
  const server = await startServer();
  return { server, ...(await server.addLine()) };
}

test('a photo is stored upright, within 1600 px and without its metadata', async () => {
  const { worker } = await start();
  const sideways = plainPicture(2400, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'secret-name' } });
  const bytes = await sideways.jpeg().toBuffer();
  expect(bytes.includes('secret-name')).toBe(true);
  const { id, body } = await upload(worker, bytes);
  expect(body).toEqual({ id });

  const stored = await worker.get(`/media/${id}`);
  expect(stored.headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
  const { width, height, exif } = await sharp(stored.body).metadata();
  expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
  const inline = await worker.get(`/media/${id}/inline?size=thumbnail`);
  expect(await sharp(Buffer.from(inline.body.base64, 'base64')).metadata()).toMatchObject({ height: 400 });
});

test('a repeat has no effect, and a stored photo cannot be replaced', async () => {
  const { worker, stranger, server } = await start();
  const bytes = await plainPicture().png().toBuffer();
  const id = randomUUID();
  const both = await Promise.all([upload(worker, bytes, id), upload(worker, bytes, id)]);
  expect(both.map(({ status }) => status)).toEqual([200, 200]);
  expect((await upload(worker, null, id)).code).toBe('id_conflict');
  expect((await upload(stranger, bytes, id)).code).toBe('id_conflict');
  expect(await server.database.reader.selectFrom('media').select('id').execute()).toEqual([{ id }]);
});

test('what is not a whole image is refused', async () => {
  const { worker } = await start();
  const jpeg = await plainPicture(800, 800).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [
    'a text file named .jpg',
    '',
    svg,
    jpeg.subarray(0, 20),
    jpeg.subarray(0, jpeg.length / 2),
  ]) {
    expect((await upload(worker, bytes)).code).toBe('invalid_image');
  }
  expect((await upload(worker, jpeg, 'not-an-id')).body.error.field).toBe('id');
  expect((await worker.post('/media', {})).status).toBe(415);
});

test('too many bytes or too many pixels are refused, naming the limit', async () => {
  const { worker } = await start();
  const heavy = await upload(worker, Buffer.alloc(PHOTO_LIMITS.uploadBytes + 1));
  expect([heavy.status, heavy.body.error.message]).toEqual([413, 'An image may have at most 8 MB.']);
  const wide = await plainPicture().jpeg().toBuffer();
  const frameHeader = wide.indexOf(Buffer.from([0xff, 0xc0]));
  wide.writeUInt32BE((9000 << 16) | 9000, frameHeader + 5);
  const refused = await upload(worker, wide);
  expect([refused.status, refused.body.error.message]).toEqual([
    413,
    'An image may have at most 50 megapixels.',
  ]);
});

test('an upload cut midway stores nothing, and can be sent again', async () => {
  const { worker } = await start();
  const id = randomUUID();
  const { headers, body } = await uploadForm(id, await plainPicture(900, 900).jpeg().toBuffer());
  const cut = await worker.send('POST', '/media', { headers, body: body.subarray(0, body.length / 2) });
  expect(cut.status).toBe(400);
  expect((await worker.get(`/media/${id}`)).status).toBe(404);
  expect((await worker.send('POST', '/media', { headers, body })).status).toBe(200);
});

test('only the owner, those above them and the admin can fetch a photo', async () => {
  const { server, worker, supervisor, manager, stranger } = await start();
  const colleague = await server.addUser({ supervisorId: supervisor.id });
  const { id } = await upload(worker);
  for (const path of [`/media/${id}`, `/media/${id}/inline`]) {
    const askers = [worker, supervisor, manager, server.admin, colleague, stranger];
    const replies = await Promise.all([
      ...askers.map((asker) => asker.get(path)),
      server.request('GET', path),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 403, 403, 401]);
  }
  expect((await server.request('POST', '/media', await uploadForm(randomUUID(), 'x'))).status).toBe(401);
});

test('an upload that nothing used is cleared after 30 days', async () => {
  const { server, worker, stranger } = await start();
  const [used, unused] = [await upload(worker), await upload(worker)];
  const claim = (actor, id) => server.database.write((db) => claimMedia({ db, actor }, [id], 'form'));
  await expect(claim(stranger, unused.id)).rejects.toMatchObject({ details: { missingMedia: true } });
  await claim(worker, used.id);
  const statusesAfter = async (days) => {
    await clearUnusedUploads(server.database, server.clock() + days * DAY_MS);
    return Promise.all([used, unused].map(async ({ id }) => (await worker.get(`/media/${id}`)).status));
  };
  expect(await statusesAfter(29)).toEqual([200, 200]);
  expect(await statusesAfter(31)).toEqual([200, 404]);
});

test('an approver outside the line sees a submitted form’s photo, but never a selfie', async () => {
  const { server, worker, stranger } = await start();
  await server.configure('approval-chains', {
    kind: 'form',
    levels: [{ level: 1, approverId: stranger.id }],
  });
  const values = { scene: (await upload(worker)).id, face: (await upload(worker)).id };
  const fields = Object.keys(values).map((key) => ({
    key,
    label_en: key,
    label_ar: key,
    type: 'photo',
    required: true,
  }));
  const template = await server.configure('form-templates', { title: 'Incident', fields });
  const assigned = await server.admin.post('/admin/form-assignments', {
    templateId: template.id,
    userIds: [worker.id],
  });
  await worker.punch('in', { selfieFileId: values.face });
  const statusOf = async (id) => (await stranger.get(`/media/${id}`)).status;
  expect(await statusOf(values.scene)).toBe(403);
  await worker.post(`/forms/${assigned.body.created[0].id}/submit`, { templateVersion: 1, values });
  expect([await statusOf(values.scene), await statusOf(values.face)]).toEqual([200, 403]);
});
