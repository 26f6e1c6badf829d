import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { plainPicture, upload } from '../testing/photos';
import { startServer } from '../testing/start-server';
import { FAR_AWAY, riyadh } from '../testing/test-server';

async function start(selfieRequired = true) {
  const server = await startServer({ settings: { selfieRequired } });
  const line = await server.addLine();
  const addProject = async (name) =>
    (await server.configure('projects', { name, siteIds: [server.site.id] })).id;
  const pending = async () => (await line.supervisor.get('/selfies/pending')).body.selfies;
  return { server, ...line, pending, projects: [await addProject('A'), await addProject('B')] };
}

const clockIn = async (user, body, bytes) =>
  user.punch('in', { selfieFileId: (await upload(user, bytes)).id, ...body });

test('a clock-in needs the person’s own selfie, and a clock-out none', async () => {
  const { worker, stranger } = await start();
  expect((await worker.punch('in')).code).toBe('selfie_required');
  const borrowed = await worker.punch('in', { selfieFileId: (await upload(stranger)).id });
  expect(borrowed.body.error).toEqual({ code: 'selfie_required', message: expect.any(String) });

  const punch = { id: randomUUID(), selfieFileId: randomUUID() };
  expect((await worker.punch('in', punch)).body.error).toMatchObject({
    code: 'selfie_required',
    missingMedia: true,
  });
  await upload(worker, null, punch.selfieFileId);
  expect((await worker.punch('in', punch)).body).toMatchObject({ ...punch, flags: [] });
  // A repeat after a lost reply is not a second use of the selfie.
  expect((await worker.punch('in', punch)).body.flags).toEqual([]);
  expect((await worker.punch('out', { at: riyadh('2026-05-25 08:01') })).body.flags).toEqual([]);
});

test('the same file, the same bytes, or the same picture with other metadata is flagged', async () => {
  const { server, worker, stranger } = await start();
  const bytes = await plainPicture().jpeg().toBuffer();
  const comment = Buffer.from([0xff, 0xfe, 0, 4, 65, 66]);
  const commented = Buffer.concat([bytes.subarray(0, 2), comment, bytes.subarray(2)]);
  const first = (await clockIn(worker, {}, bytes)).body;
  expect(first.flags).toEqual([]);
  const tries = [
    () => worker.punch('in', { selfieFileId: first.selfieFileId }),
    () => clockIn(worker, {}, bytes),
    () => clockIn(worker, {}, commented),
    () => clockIn(stranger, {}, bytes),
  ];
  for (const [index, again] of tries.entries()) {
    server.travelTo(`2026-05-${26 + index} 08:00`);
    expect((await again()).body.flags).toEqual(['selfie_reused']);
  }
});

test('a refused punch does not use up its selfie', async () => {
  const { server, worker } = await start();
  await server.admin.put('/admin/org', { geofenceEnforced: true });
  const selfieFileId = (await upload(worker)).id;
  expect((await worker.punch('in', { selfieFileId, ...FAR_AWAY })).code).toBe('outside_site');
  expect((await worker.punch('in', { selfieFileId })).body.flags).toEqual([]);
});

test('turning selfies on flags a queued week and rejects none of it', async () => {
  const { server, worker, pending } = await start(false);
  const lastServerTime = server.instant();
  server.travelTo('2026-05-26 12:00');
  await server.admin.put('/admin/org', { selfieRequired: true });
  server.travelTo('2026-05-29 08:00');
  for (const day of [26, 27, 28]) {
    const { body } = await worker.punch('in', { at: riyadh(`2026-05-${day} 08:00`), lastServerTime });
    expect(body.flags).toEqual(['selfie_missing']);
  }
  expect((await worker.punch('in', { lastServerTime })).code).toBe('selfie_required');
  expect((await pending()).map(({ fileId }) => fileId)).toEqual([null, null, null]);
});

test('a switch needs no selfie, but starting a stay on a project does', async () => {
  const { server, worker, projects, pending } = await start();
  expect((await worker.punch('in', { projectId: projects[0] })).code).toBe('selfie_required');
  await clockIn(worker, { projectId: projects[0] });
  server.travelTo('2026-05-25 11:00');
  expect((await worker.punch('in', { projectId: projects[1] })).body.flags).toEqual([]);
  expect(await pending()).toHaveLength(1);

  server.travelTo('2026-05-26 11:00');
  const delayed = { at: riyadh('2026-05-26 09:00') };
  expect((await worker.punch('in', delayed)).code).toBe('selfie_required');
  expect((await worker.punch('in', { ...delayed, projectId: projects[0] })).body.flags).toEqual([
    'selfie_missing',
  ]);
});

test('a late clock-out that turns a switch into a new stay flags it', async () => {
  const { server, worker, projects, pending } = await start();
  await clockIn(worker);
  server.travelTo('2026-05-25 14:00');
  const { id } = (await worker.punch('in', { projectId: projects[0] })).body;
  for (const time of ['12:00', '12:05']) await worker.punch('out', { at: riyadh(`2026-05-25 ${time}`) });
  expect(await pending()).toMatchObject([{ punchId: id, flags: ['selfie_missing'] }, { flags: [] }]);
});
