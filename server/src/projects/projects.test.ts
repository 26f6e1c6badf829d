import { randomUUID } from 'node:crypto';
import { projectTimes } from '@workforce/core/projects';
import { describe, expect, test } from 'vitest';
import { startServer } from '../testing/start-server';
import { GATE, riyadh } from '../testing/test-server';

async function withProject() {
  const server = await startServer();
  const line = await server.addLine();
  const fields = { name: 'Refit', siteIds: [server.site.id], userIds: [line.worker.id] };
  const project = await server.configure('projects', fields);
  const change = (body) => server.admin.put(`/admin/projects/${project.id}`, body);
  return { server, project, change, ...line };
}

test('people see the projects that name them or nobody, and leaders the names of the rest', async () => {
  const { server, project, worker, supervisor } = await withProject();
  await server.configure('projects', { name: 'Upkeep' });
  await server.configure('projects', { name: 'Closed', active: false });
  const seenBy = async (user) => {
    const { projects, others } = (await user.get('/projects')).body;
    return [projects, others].map((list) => list.map(({ name }) => name));
  };
  expect(await seenBy(worker)).toEqual([['Refit', 'Upkeep'], []]);
  expect(await seenBy(await server.addUser())).toEqual([['Upkeep'], []]);
  expect(await seenBy(supervisor)).toEqual([['Upkeep'], ['Closed', 'Refit']]);
  expect(project).toMatchObject({ siteIds: [server.site.id], userIds: [worker.id], active: true });
});

test('A 08:00, B 11:00, out 16:00 gives A 180 and B 300, each at its site', async () => {
  const { server, project, worker } = await withProject();
  const depot = { lat: GATE.lat + 1, lng: GATE.lng };
  const site = await server.configure('sites', { name: 'Depot', ...depot, radiusM: 100 });
  const other = await server.configure('projects', { name: 'Roof' });
  await worker.punch('in', { projectId: project.id });
  server.travelTo('2026-05-25 11:00');
  await worker.punch('in', { projectId: other.id, ...depot });
  expect((await worker.punch('in', { projectId: other.id })).code).toBe('already_in');
  const timesNow = async () => projectTimes((await worker.days('2026-05-25'))[0].spans, server.clock());
  server.travelTo('2026-05-25 12:30');
  expect((await timesNow()).get(other.id).minutes).toBe(90);
  server.travelTo('2026-05-25 16:00');
  await worker.punch('out');
  server.travelTo('2026-05-25 20:00');
  expect([...(await timesNow())]).toEqual([
    [project.id, { minutes: 180, bySite: [{ siteId: server.site.id, minutes: 180 }] }],
    [other.id, { minutes: 300, bySite: [{ siteId: site.id, minutes: 300 }] }],
  ]);
});

describe.each([
  ['closed', () => ({ active: false })],
  ['given to someone else', ({ stranger }) => ({ userIds: [stranger.id] })],
])('a project that was %s at 09:00', (_, changeOf) => {
  async function changedAtNine() {
    const world = await withProject();
    world.server.travelTo('2026-05-25 09:00');
    await world.change(changeOf(world));
    world.server.travelTo('2026-05-25 09:01');
    return world;
  }

  test('refuses a live in', async () => {
    const { worker, project } = await changedAtNine();
    expect((await worker.punch('in', { projectId: project.id })).code).toBe('project_unavailable');
  });

  test.each([
    ['taken just before', { at: riyadh('2026-05-25 08:59') }],
    ['from a phone that had not heard', { lastServerTime: riyadh('2026-05-25 08:30') }],
    ['that waited in the queue', { at: riyadh('2026-05-25 09:01'), sentAt: riyadh('2026-05-25 09:05') }],
  ])('keeps an in %s, its out and its name', async (_name, timing) => {
    const { server, worker, project } = await changedAtNine();
    expect((await worker.punch('in', { projectId: project.id, ...timing })).body.projectId).toBe(project.id);
    server.travelTo('2026-05-25 12:00');
    expect((await worker.punch('out', { projectId: project.id })).status).toBe(200);
    expect((await worker.get('/projects')).body).toEqual({
      projects: [],
      others: [{ id: project.id, name: 'Refit' }],
    });
  });
});

test('an unknown project refuses only a live in', async () => {
  const { worker } = await withProject();
  const projectId = randomUUID();
  expect((await worker.punch('in', { projectId })).code).toBe('project_unavailable');
  expect((await worker.punch('in', { projectId, at: riyadh('2026-05-25 07:00') })).status).toBe(200);
  expect((await worker.punch('out', { projectId })).status).toBe(200);
});

test('only an admin configures projects, with known sites and people', async () => {
  const { server, project, change, manager, worker } = await withProject();
  expect((await manager.put(`/admin/projects/${project.id}`, { name: 'Mine' })).status).toBe(403);
  for (const field of ['siteIds', 'userIds']) {
    expect((await change({ [field]: [randomUUID()] })).body.error).toMatchObject({ field });
  }
  expect((await change({ userIds: [worker.id, worker.id] })).body).toEqual(project);
  await worker.punch('in', { projectId: project.id });
  expect((await server.admin.delete(`/admin/projects/${project.id}`)).code).toBe('in_use');
  const unused = await server.configure('projects', { name: 'Unused', userIds: [worker.id] });
  expect((await server.admin.delete(`/admin/projects/${unused.id}`)).status).toBe(200);
});
