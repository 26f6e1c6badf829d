import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MANAGER, startWithLine, SUPERVISOR } from '../testing/approvals';

const ask = async (person) => (await person.post('/requests', { title: 'Boots', note: 'Size 42' })).body;
const latest = async (person) => (await person.get('/requests')).body.requests[0];
const holders = ({ steps }) =>
  steps.map((step) => [step.toAdmin ? 'admin' : step.approverName, step.decision]);
const send = (person, step, decision = 'approved', comment = undefined) =>
  person.post(`/approvals/${step.id}/decision`, { decision, comment });

async function twoLevels() {
  const line = await startWithLine();
  await line.setChain('other', SUPERVISOR, MANAGER);
  const request = await ask(line.worker);
  const edit = (person, fields) => line.admin.put(`/admin/users/${person.id}`, fields);
  return { ...line, request, edit };
}

describe('deciding', () => {
  test('levels run in order, and the counts and the requester’s pulse follow', async () => {
    const { worker, supervisor, manager, request, decide, countOf } = await twoLevels();
    const counts = async () => [await countOf(supervisor), await countOf(manager)];
    const revision = async () => (await worker.get('/pulse')).body.revision;
    expect(await counts()).toEqual([1, 0]);
    expect((await send(manager, request.steps[1])).code).toBe('not_your_turn');

    const before = await revision();
    expect((await decide(supervisor)).body.status).toBe('pending');
    expect(await counts()).toEqual([0, 1]);
    expect(await revision()).not.toBe(before);
    expect((await send(supervisor, request.steps[0], 'rejected', 'No')).code).toBe('already_decided');

    expect((await decide(manager)).body.status).toBe('approved');
    expect(await counts()).toEqual([0, 0]);
  });

  test('a rejection needs a comment, and ends the chain', async () => {
    const { supervisor, manager, request, decide, countOf } = await twoLevels();
    expect((await decide(supervisor, 'rejected', '  ')).code).toBe('comment_required');
    expect((await decide(supervisor, 'rejected', 'Not now')).body).toMatchObject({
      status: 'rejected',
      steps: [{ decision: 'rejected', comment: 'Not now' }, { decision: 'skipped' }],
    });
    expect(await countOf(manager)).toBe(0);
    expect((await send(manager, request.steps[1])).code).toBe('already_decided');
  });

  test('a decision after a cancellation is refused', async () => {
    const { worker, supervisor, request, countOf } = await twoLevels();
    await worker.post(`/requests/${request.id}/cancel`);
    expect(await countOf(supervisor)).toBe(0);
    expect((await send(supervisor, request.steps[0])).code).toBe('already_cancelled');
  });

  test('only a step’s holder decides it, and only the requester cancels', async () => {
    const { worker, manager, stranger, admin, request } = await twoLevels();
    for (const person of [worker, manager, stranger, admin]) {
      expect((await send(person, request.steps[0])).code).toBe('forbidden');
    }
    expect((await manager.post(`/requests/${request.id}/cancel`)).status).toBe(404);
    expect((await stranger.get('/requests')).body.requests).toEqual([]);
  });
});

describe('routing', () => {
  test('a level that yields nobody, the requester or an earlier holder is skipped', async () => {
    const { supervisor, manager, setChain, decide, countOf } = await startWithLine();
    await setChain('other', SUPERVISOR, { approverId: supervisor.id }, MANAGER, { approverId: manager.id });
    const { steps } = await ask(supervisor);
    expect(steps.map(({ decision }) => decision)).toEqual(['skipped', 'skipped', 'waiting', 'skipped']);
    expect(await countOf(manager)).toBe(1);
    expect((await decide(manager)).body.status).toBe('approved');
  });

  test('with no chain, or no level left, the admin decides', async () => {
    const { worker, manager, admin, setChain } = await startWithLine();
    expect(holders(await ask(worker))).toEqual([['admin', 'waiting']]);
    await setChain('other', MANAGER);
    const { steps, status } = await ask(manager);
    expect(status).toBe('pending');
    expect((await admin.get('/admin/approvals')).body.pending).toHaveLength(2);
    expect((await send(manager, steps[1])).code).toBe('forbidden');
    const reply = await admin.post(`/admin/approvals/${steps[1].id}/decision`, { decision: 'approved' });
    expect(reply.body).toMatchObject({ status: 'approved', steps: [{}, { approverId: admin.id }] });
  });

  test('an admin’s own request waits for another admin', async () => {
    const { admin, addUser, countOf, decide } = await startWithLine();
    const { steps } = await ask(admin);
    expect((await send(admin, steps[0])).code).toBe('forbidden');
    const other = await addUser({ isAdmin: true });
    expect([await countOf(admin), await countOf(other)]).toEqual([0, 1]);
    expect((await decide(other)).body.status).toBe('approved');
  });

  test('a new supervisor takes over the waiting step', async () => {
    const { worker, supervisor, manager, addUser, request, edit, countOf } = await twoLevels();
    const next = await addUser({ role: 'supervisor', supervisorId: manager.id });
    await edit(worker, { supervisorId: next.id });
    expect([await countOf(supervisor), await countOf(next)]).toEqual([0, 1]);
    expect((await send(supervisor, request.steps[0])).code).toBe('forbidden');
  });

  test('a change higher up the line moves later levels and keeps those decided', async () => {
    const { worker, supervisor, stranger, decide, edit } = await twoLevels();
    await decide(supervisor);
    await edit(supervisor, { supervisorId: stranger.id });
    expect(holders(await latest(worker))).toEqual([
      ['Supervisor', 'approved'],
      ['Stranger', 'waiting'],
    ]);
  });

  test('disabling the last approver approves nothing, and enabling them returns the step', async () => {
    const { worker, supervisor, manager, admin, decide, edit, countOf } = await twoLevels();
    await decide(supervisor);
    await edit(manager, { active: false });
    expect(await latest(worker)).toMatchObject({ status: 'pending', steps: [{}, {}, { toAdmin: true }] });
    await edit(manager, { active: true });
    expect([await countOf(admin), await countOf(manager)]).toEqual([0, 1]);
  });

  test('disabling a named approver outside the line passes the request on', async () => {
    const { worker, stranger, manager, admin, setChain, countOf } = await startWithLine();
    await setChain('other', { approverId: stranger.id }, MANAGER);
    await ask(worker);
    await admin.put(`/admin/users/${stranger.id}`, { active: false });
    expect(await countOf(manager)).toBe(1);
  });
});

describe('chains', () => {
  test('a new chain replaces its kind’s, and leaves requests under way alone', async () => {
    const { worker, admin, setChain } = await twoLevels();
    await setChain('other', MANAGER);
    expect((await admin.get('/admin/approval-chains')).body.items).toHaveLength(1);
    expect((await latest(worker)).steps).toHaveLength(2);
  });

  test('a faulty level is refused', async () => {
    const { admin } = await startWithLine();
    const first = { level: 1, ...MANAGER };
    for (const levels of [
      [],
      [{ level: 1 }],
      [{ ...first, approverId: admin.id }],
      [{ level: 1, approverId: randomUUID() }],
      [first, first],
    ]) {
      const reply = await admin.put(`/admin/approval-chains/${randomUUID()}`, { kind: 'leave', levels });
      expect(reply.body.error.field).toMatch(/^levels/);
    }
  });
});
