import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../testing/start-server';
import { uploadPhotos } from '../testing/upload-photos';

const field = (key, type, rest) => ({ key, type, label_en: key, label_ar: key, required: true, ...rest });

const FIELDS = [
  field('area', 'text'),
  field('count', 'number'),
  field('due', 'date', { required: false }),
  field('state', 'select', { options: ['safe', 'unsafe'] }),
  field('exit', 'photo'),
  field('seen', 'checkbox'),
];

async function withForm() {
  const server = await startServer();
  const line = await server.addLine();
  const template = await server.configure('form-templates', {
    title: 'Safety',
    title_ar: 'السلامة',
    fields: FIELDS,
  });
  const assign = (...people) =>
    server.admin.post('/admin/form-assignments', {
      templateId: template.id,
      userIds: people.map(({ id }) => id),
    });
  const [{ id }] = (await assign(line.worker)).body.created;
  const [exit] = await uploadPhotos(server, line.worker, 1);
  const values = { area: 'Lobby', count: 0, due: '2026-06-01', state: 'safe', exit, seen: true };
  const submit = (changes, { user = line.worker, ...body } = {}) =>
    user.post(`/forms/${id}/submit`, { templateVersion: 1, values: { ...values, ...changes }, ...body });
  const edit = (changes) => server.admin.put(`/admin/form-templates/${template.id}`, changes);
  const mine = async () => (await line.worker.get('/forms')).body;
  return { server, ...line, template, id, values, assign, submit, edit, mine };
}

test('a form is submitted once, and with no chain needs no approval', async () => {
  const { server, worker, values, submit, mine } = await withForm();
  const toDo = async () => (await worker.get('/pulse')).body.counts.forms;
  expect(await toDo()).toBe(1);
  const id = randomUUID();
  expect((await submit({}, { id })).body).toEqual((await submit({}, { id })).body);
  expect((await mine()).assignments).toMatchObject([{ status: 'submitted', values, approval: null }]);
  expect((await submit({ area: 'Roof' })).code).toBe('form_submitted');
  expect(await toDo()).toBe(0);
  expect((await server.admin.get('/admin/approvals')).body.pending).toEqual([]);
});

test('each wrong answer is refused by name', async () => {
  const { submit, mine } = await withForm();
  const cases = [
    [{ area: ' ' }, 'answer_required', 'values.area'],
    [{ seen: false }, 'answer_required', 'values.seen'],
    [{ count: '3' }, 'invalid_request', 'values.count'],
    [{ due: '2026-02-30' }, 'invalid_request', 'values.due'],
    [{ state: 'fine' }, 'invalid_request', 'values.state'],
    [{ extra: 'x' }, 'invalid_request', 'values'],
  ];
  for (const [changes, code, name] of cases) {
    expect((await submit(changes)).body.error).toMatchObject({ code, field: name });
  }
  expect((await submit({ exit: randomUUID() })).code).toBe('photo_missing');
  expect((await mine()).assignments).toMatchObject([{ status: 'todo', values: {} }]);
});

test('an edit reaches forms still to do, and leaves answers beside their own questions', async () => {
  const { worker, template, values, assign, submit, edit, mine } = await withForm();
  expect((await edit({ title: 'Safety' })).body.version).toBe(1);
  await edit({ fields: [field('area', 'number')] });
  expect((await mine()).templates).toMatchObject([{ version: 2 }]);
  expect((await submit()).status).toBe(200);
  expect(await mine()).toMatchObject({
    assignments: [{ templateVersion: 1, values }],
    templates: [template],
  });

  const [{ id }] = (await assign(worker)).body.created;
  const stale = await worker.post(`/forms/${id}/submit`, { templateVersion: 1, values });
  expect(stale.body.error.field).toBe('templateVersion');
});

test('a named approver outside the line reads the answers once they are submitted, and decides', async () => {
  const { server, worker, stranger, supervisor, id, values, submit, mine } = await withForm();
  await server.configure('approval-chains', {
    kind: 'form',
    levels: [{ level: 1, approverId: stranger.id }],
  });
  const colleague = await server.addUser({ supervisorId: supervisor.id });
  expect((await stranger.get(`/forms/${id}`)).code).toBe('forbidden');
  expect((await submit({}, { user: colleague })).code).toBe('not_found');
  expect((await submit()).body.assignments).toMatchObject([{ approval: 'pending' }]);

  expect((await stranger.get(`/forms/${id}`)).body.assignments).toMatchObject([{ values }]);
  expect((await colleague.get(`/forms/${id}`)).code).toBe('forbidden');
  const [unrelated] = await uploadPhotos(server, worker, 1);
  expect((await stranger.get(`/media/${values.exit}`)).status).toBe(200);
  expect((await stranger.get(`/media/${unrelated}`)).code).toBe('forbidden');
  const [step] = (await stranger.get('/approvals')).body.pending;
  expect(step.request).toMatchObject({ title: 'Safety', title_ar: 'السلامة' });
  await stranger.post(`/approvals/${step.id}/decision`, { decision: 'approved' });
  expect((await mine()).assignments).toMatchObject([{ approval: 'approved' }]);
});

test('the admin assigns to many, lists answers, and cannot remove them', async () => {
  const { server, worker, manager, template, id, values, assign, submit } = await withForm();
  const { admin } = server;
  const { created, skipped } = (await assign(worker, manager)).body;
  expect({ created, skipped }).toMatchObject({ created: [{ userId: manager.id }], skipped: [worker.id] });
  expect((await assign({ id: randomUUID() })).body.error.field).toBe('userIds');
  await submit();

  const list = async (query = '') => (await admin.get(`/admin/form-assignments${query}`)).body;
  expect(await list(`?templateId=${template.id}&status=submitted`)).toMatchObject({
    assignments: [{ userId: worker.id, values }],
    nextOffset: null,
  });
  expect((await admin.delete(`/admin/form-assignments/${id}`)).code).toBe('form_submitted');
  expect((await admin.delete(`/admin/form-templates/${template.id}`)).code).toBe('in_use');
  await admin.delete(`/admin/form-assignments/${created[0].id}`);
  expect((await list()).assignments).toMatchObject([{ id }]);
});

test('a template that could not be filled in is refused', async () => {
  const { edit } = await withForm();
  const faulty = [
    [],
    [field('a', 'select')],
    [field('a', 'text'), field('a', 'date')],
    [field('toString', 'text')],
  ];
  for (const fields of faulty) expect((await edit({ fields })).code).toBe('invalid_request');
});
