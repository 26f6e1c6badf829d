import { describe, expect, test } from 'vitest';
import { startServer } from '../testing/start-server';
import { riyadh } from '../testing/test-server';

const TASK = { title: 'Fix the gate', deadline: riyadh('2026-05-26 16:00'), priority: 'high' };
const MEETING = { title: 'Briefing', start: riyadh('2026-05-26 09:00'), end: riyadh('2026-05-26 10:00') };

async function withLine() {
  const server = await startServer();
  return { server, ...(await server.addLine()) };
}

const listed = async (user, kind) => (await user.get(`/${kind}`)).body[kind];
const pulseOf = async (user) => (await user.get('/pulse')).body;

describe('tasks', () => {
  async function withAssignedTask() {
    const world = await withLine();
    const { body: task } = await world.manager.post('/tasks', { ...TASK, assigneeId: world.worker.id });
    const step = (user, status, outcome) => user.post(`/tasks/${task.id}/status`, { status, outcome });
    return { ...world, task, step };
  }

  test('anyone makes their own; only a manager assigns, and only down their line', async () => {
    const { server, manager, supervisor, worker, stranger } = await withLine();
    const assign = (user, { id }) => user.post('/tasks', { ...TASK, assigneeId: id });
    expect((await worker.post('/tasks', TASK)).body).toMatchObject({ assigneeId: worker.id, status: 'open' });
    expect((await assign(manager, worker)).body).toMatchObject({
      assigneeName: 'Worker',
      creatorName: 'Manager',
    });
    expect((await assign(supervisor, worker)).code).toBe('forbidden');
    expect((await assign(stranger, worker)).code).toBe('forbidden');
    expect((await assign(worker, manager)).code).toBe('forbidden');
    const leaver = await server.addUser({ supervisorId: manager.id, active: false });
    expect((await assign(manager, leaver)).code).toBe('assignee_disabled');
    expect((await worker.post('/tasks', { ...TASK, title: ' ' })).body.error.field).toBe('title');
  });

  test('only its two people see a task', async () => {
    const { manager, supervisor, worker, task, step } = await withAssignedTask();
    for (const user of [manager, worker])
      expect(await listed(user, 'tasks')).toMatchObject([{ id: task.id }]);
    expect(await listed(supervisor, 'tasks')).toEqual([]);
    expect((await step(supervisor, 'done', 'Mine now')).code).toBe('not_found');
  });

  test('the assignee starts it and completes it with an outcome, and the creator hears', async () => {
    const { manager, worker, step } = await withAssignedTask();
    const { revision } = await pulseOf(manager);
    expect((await step(manager, 'in_progress')).code).toBe('forbidden');
    expect((await step(worker, 'cancelled')).code).toBe('forbidden');
    expect((await step(worker, 'in_progress')).body.status).toBe('in_progress');
    expect((await pulseOf(worker)).counts.tasks).toBe(1);
    expect((await step(worker, 'done', '  ')).body.error.field).toBe('outcome');
    await step(worker, 'done', 'New hinge');
    expect((await step(manager, 'cancelled')).code).toBe('already_finished');
    expect(await listed(manager, 'tasks')).toMatchObject([{ status: 'done', outcome: 'New hinge' }]);
    expect((await pulseOf(manager)).revision).not.toBe(revision);
    expect((await pulseOf(worker)).counts.tasks).toBe(0);
  });

  test('a finished task leaves the list after 90 days, and an open one never', async () => {
    const { server, manager, worker, step } = await withAssignedTask();
    await worker.post('/tasks', TASK);
    await step(manager, 'cancelled');
    server.travelTo('2026-08-22 08:00');
    expect(await listed(worker, 'tasks')).toHaveLength(2);
    server.travelTo('2026-08-24 08:00');
    expect(await listed(worker, 'tasks')).toMatchObject([{ status: 'open' }]);
  });
});

describe('meetings', () => {
  test('one that does not end after it starts is refused, in whatever zone it is written', async () => {
    const { worker } = await withLine();
    for (const end of [MEETING.start, '2026-05-26T10:00:00+05:00']) {
      expect((await worker.post('/meetings', { ...MEETING, end })).code).toBe('ends_before_start');
    }
    expect(await listed(worker, 'meetings')).toEqual([]);
  });

  test('the team is the line above, peers and reports', async () => {
    const { server, supervisor, worker, stranger } = await withLine();
    await server.addUser({ name: 'Peer', supervisorId: supervisor.id });
    await server.addUser({ name: 'Leaver', supervisorId: supervisor.id, active: false });
    const team = async (user) => (await user.get('/teammates')).body.people.map(({ name }) => name);
    expect(await team(worker)).toEqual(['Manager', 'Peer', 'Supervisor']);
    expect(await team(supervisor)).toEqual(['Manager', 'Peer', 'Worker']);
    expect(await team(stranger)).toEqual([]);
    expect((await worker.post('/meetings', { ...MEETING, attendeeIds: [stranger.id] })).code).toBe(
      'forbidden',
    );
  });

  test('attendees see it and its outcome, and only the organiser closes it', async () => {
    const { server, manager, supervisor, worker } = await withLine();
    const attendeeIds = [supervisor.id, supervisor.id, worker.id];
    const { body: meeting } = await worker.post('/meetings', { ...MEETING, attendeeIds });
    const step = (user, body) => user.post(`/meetings/${meeting.id}/status`, body);
    expect(meeting.attendees).toEqual([{ id: supervisor.id, name: 'Supervisor' }]);
    expect(await listed(manager, 'meetings')).toEqual([]);
    expect((await step(supervisor, { status: 'cancelled' })).code).toBe('forbidden');
    expect((await step(worker, { status: 'held' })).body.error.field).toBe('outcome');
    await step(worker, { status: 'held', outcome: 'Agreed' });
    expect(await listed(supervisor, 'meetings')).toMatchObject([{ status: 'held', outcome: 'Agreed' }]);
    server.travelTo('2026-08-24 08:00');
    expect(await listed(supervisor, 'meetings')).toEqual([]);
  });
});
