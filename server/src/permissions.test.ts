import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { upload } from './testing/photos';
import { startServer } from './testing/start-server';
import { GATE, riyadh } from './testing/test-server';

/** Everyone is named by how they stand to one worker. The overseer is a supervisor two steps up. */
const CALLERS = ['worker', 'colleague', 'supervisor', 'overseer', 'manager', 'stranger', 'admin'];
const SELF = ['worker'];
const LEADS = ['supervisor', 'manager'];
const LEADS_AND_ADMIN = [...LEADS, 'admin'];
const SIGHT = [...SELF, ...LEADS_AND_ADMIN];
const ROSTERERS = ['manager', 'admin'];

const DAY = '2026-05-25';
const RANGE = `from=${DAY}&to=${DAY}`;
const TOMORROW = { from: '2026-05-26', to: '2026-05-26' };

/** The worker with one record of every kind. */
async function makeWorld() {
  const server = await startServer({ now: `${DAY} 12:00` });
  const { addUser, admin, configure } = server;
  const manager = await addUser({ role: 'manager' });
  const overseer = await addUser({ role: 'supervisor', supervisorId: manager.id });
  const supervisor = await addUser({ role: 'supervisor', supervisorId: overseer.id });
  const worker = await addUser({ supervisorId: supervisor.id, isFieldEngineer: true });
  const colleague = await addUser({ supervisorId: supervisor.id, isFieldEngineer: true });
  const stranger = await addUser({ role: 'manager' });
  const made = async (reply) => {
    const { status, body } = await reply;
    expect(status, JSON.stringify(body)).toBe(200);
    return body;
  };
  const userId = worker.id;
  const sent = { at: server.instant(), sentAt: server.instant() };
  const here = { ...sent, ...GATE, accuracyM: 5 };
  const photoIds = async () => [(await upload(worker)).id];
  const [selfieFileId] = await photoIds();
  const manualPunch = { source: 'manual', userId, kind: 'in', reason: 'Flat battery' };

  await configure('approval-chains', { kind: 'other', levels: [{ level: 1, approverRole: 'supervisor' }] });
  const leaveType = await configure('leave-types', { name_en: 'Annual', name_ar: 'سنوية', yearlyDays: 20 });
  const template = await configure('form-templates', {
    title: 'Check',
    fields: [{ key: 'area', type: 'text', label_en: 'Area', label_ar: 'المكان', required: false }],
  });
  const visitPlan = { engineerId: userId, date: DAY, customer: 'Clinic', ...GATE };
  const begunVisit = await configure('visits', { ...visitPlan, order: 1 });
  await made(worker.post(`/visits/${begunVisit.id}/check-in`, { ...here, photoIds: await photoIds() }));
  const later = { start: riyadh(`${DAY} 15:00`), end: riyadh(`${DAY} 16:00`) };

  const ids = {
    shift: await configure('shifts', { name: 'Morning', start: '08:00', end: '17:00' }),
    punch: await made(worker.punch('in', { selfieFileId })),
    manual: await made(supervisor.post('/punches', { ...manualPunch, at: riyadh('2026-05-20 08:00') })),
    request: await made(worker.post('/requests', { title: 'Boots' })),
    step: (await supervisor.get('/approvals')).body.pending[0],
    leave: await made(
      worker.post('/leave', { leaveTypeId: leaveType.id, start: '2026-06-01', end: '2026-06-01' }),
    ),
    task: await made(worker.post('/tasks', { title: 'Sweep', deadline: later.end })),
    meeting: await made(worker.post('/meetings', { title: 'Briefing', ...later })),
    form: (await made(admin.post('/admin/form-assignments', { templateId: template.id, userIds: [userId] })))
      .created[0],
    visit: await configure('visits', { ...visitPlan, order: 2 }),
    begunVisit,
  };
  return {
    server,
    people: { worker, colleague, supervisor, overseer, manager, stranger, admin },
    ...Object.fromEntries(Object.entries(ids).map(([name, { id }]) => [name, id])),
    ...{ userId, selfieFileId, sent, here, manualPunch, later, photoIds: await photoIds() },
  };
}

/** Calls aimed at the worker or a record of theirs: who may make each, and how it is made. */
const AIMED = {
  'GET /attendance': [SIGHT, (w) => [`/attendance?${RANGE}&userId=${w.userId}`]],
  'GET /schedule': [SIGHT, (w) => [`/schedule?${RANGE}&userId=${w.userId}`]],
  'GET /schedule/history': [SIGHT, (w) => [`/schedule/history?date=${DAY}&userId=${w.userId}`]],
  'GET /audit': [SIGHT, (w) => [`/audit?userId=${w.userId}`]],
  'GET /crew/skipped': [SIGHT, (w) => [`/crew/skipped?${RANGE}&userId=${w.userId}`]],
  'GET /selfies': [SIGHT, (w) => [`/selfies?${RANGE}&userId=${w.userId}`]],
  'GET /media/{id}': [SIGHT, (w) => [`/media/${w.selfieFileId}`]],
  'GET /media/{id}/inline': [SIGHT, (w) => [`/media/${w.selfieFileId}/inline`]],
  'GET /forms/{id}': [SIGHT, (w) => [`/forms/${w.form}`]],
  'POST /punches': [
    LEADS_AND_ADMIN,
    (w) => ['/punches', { ...w.manualPunch, at: riyadh('2026-05-21 08:00') }],
  ],
  'POST /punches/{id}/edit': [
    LEADS_AND_ADMIN,
    (w) => [`/punches/${w.manual}/edit`, { version: 1, reason: 'Typo', kind: 'out' }],
  ],
  'POST /punches/{id}/void': [
    LEADS_AND_ADMIN,
    (w) => [`/punches/${w.manual}/void`, { version: 1, reason: 'Typo' }],
  ],
  'POST /crew/punches': [LEADS, (w) => ['/crew/punches', { ...w.here, kind: 'out', userIds: [w.userId] }]],
  'POST /selfies/verdicts': [
    LEADS_AND_ADMIN,
    (w) => ['/selfies/verdicts', { punchIds: [w.punch], verdict: 'accepted' }],
  ],
  'POST /schedule': [
    ROSTERERS,
    (w) => ['/schedule', { ...TOMORROW, userIds: [w.userId], shiftId: w.shift, offWeekdays: [] }],
  ],
  'POST /schedule/clear': [ROSTERERS, (w) => ['/schedule/clear', { ...TOMORROW, userIds: [w.userId] }]],
  'POST /schedule/repeat': [
    ROSTERERS,
    (w) => [
      '/schedule/repeat',
      { ...TOMORROW, shiftIds: [w.shift], people: [{ userId: w.userId, week: Array(7).fill(0) }] },
    ],
  ],
  'POST /approvals/{stepId}/decision': [
    ['supervisor'],
    (w) => [`/approvals/${w.step}/decision`, { decision: 'approved' }],
  ],
  'POST /requests/{id}/cancel': [SELF, (w) => [`/requests/${w.request}/cancel`, {}]],
  'POST /leave/{id}/cancel': [SELF, (w) => [`/leave/${w.leave}/cancel`, {}]],
  'POST /tasks': [
    ['worker', 'manager'],
    (w) => ['/tasks', { title: 'Mop', deadline: w.later.end, assigneeId: w.userId }],
  ],
  'POST /tasks/{id}/status': [SELF, (w) => [`/tasks/${w.task}/status`, { status: 'cancelled' }]],
  'POST /meetings/{id}/status': [SELF, (w) => [`/meetings/${w.meeting}/status`, { status: 'cancelled' }]],
  'POST /forms/{id}/submit': [SELF, (w) => [`/forms/${w.form}/submit`, { templateVersion: 1, values: {} }]],
  'POST /visits/{id}/check-in': [
    SELF,
    (w) => [`/visits/${w.visit}/check-in`, { ...w.here, photoIds: w.photoIds }],
  ],
  'POST /visits/{id}/skip': [SELF, (w) => [`/visits/${w.visit}/skip`, { reason: 'Closed' }]],
  'POST /visits/{id}/notes': [SELF, (w) => [`/visits/${w.begunVisit}/notes`, { notes: 'Leak' }]],
  'POST /visits/{id}/check-out': [
    SELF,
    (w) => [`/visits/${w.begunVisit}/check-out`, { ...w.sent, photoIds: w.photoIds, outcome: 'Fixed' }],
  ],
};

/** Reads that name nobody, and whose reply may mention the worker. */
const LISTS = {
  'GET /pulse': [],
  'GET /config': SELF,
  'GET /reports': LEADS,
  'GET /crew': LEADS,
  'GET /schedule/team': LEADS,
  'GET /selfies/pending': LEADS,
  'GET /audit': SIGHT,
  'GET /audit/people': SIGHT,
  'GET /audit/unseen': SELF,
  // The worker's leave has no chain, so it falls to the admin.
  'GET /approvals': ['supervisor', 'admin'],
  'GET /requests': SELF,
  'GET /leave': SELF,
  'GET /projects': [],
  'GET /tasks': SELF,
  'GET /meetings': SELF,
  'GET /teammates': ['colleague', ...LEADS],
  'GET /forms': SELF,
  'GET /visits': SELF,
};

/** Writes that take their owner from the token, and can name no other. */
const OWN = [
  '/auth/password',
  '/media',
  '/audit/seen',
  '/requests',
  '/leave',
  '/corrections',
  '/meetings',
  '/pings',
].map((path) => `POST ${path}`);

const PUBLIC = ['GET /health', 'POST /auth/login', 'POST /auth/refresh', 'POST /auth/logout'];

const isForAdmins = (route) => route.includes(' /admin/');

async function allRoutes({ request }) {
  const { paths } = (await request('GET', '/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
}

const methodAndUrl = (route) => route.replace(/\{\w+\}/g, () => randomUUID()).split(' ');

test('every route has a row in these tables', async () => {
  const listed = new Set([...Object.keys(AIMED), ...Object.keys(LISTS), ...OWN, ...PUBLIC]);
  const routes = (await allRoutes(await startServer())).filter((route) => !isForAdmins(route));
  expect(routes.sort()).toEqual([...listed].sort());
});

test('every route but the public ones needs a sign-in, and every admin route an admin', async () => {
  const server = await startServer();
  const others = await Promise.all(
    ['employee', 'supervisor', 'manager'].map((role) => server.addUser({ role })),
  );
  for (const route of (await allRoutes(server)).filter((each) => !PUBLIC.includes(each))) {
    expect((await server.request(...methodAndUrl(route))).status, route).toBe(401);
    for (const user of isForAdmins(route) ? others : [])
      expect((await user.send(...methodAndUrl(route))).status, route).toBe(403);
  }
});

test.each(CALLERS)('what the %s may do to the worker', async (caller) => {
  let world = await makeWorld();
  const [outcomes, expected] = [{}, {}];
  for (const [route, [allowed, aim]] of Object.entries(AIMED)) {
    const [url, body] = aim(world);
    const reply = await (body ? world.people[caller].post(url, body) : world.people[caller].get(url));
    // A crew punch answers for each person apart.
    const status = reply.body.skipped?.[0]?.code === 'forbidden' ? 403 : reply.status;
    outcomes[route] = { 200: 'allowed', 403: 'refused', 404: 'refused' }[status] ?? status;
    expected[route] = allowed.includes(caller) ? 'allowed' : 'refused';
    if (body && status === 200) world = await makeWorld();
  }
  expect(outcomes).toEqual(expected);
});

test('whose lists mention the worker', async () => {
  const { people, userId } = await makeWorld();
  const mentions = {};
  for (const route of Object.keys(LISTS)) {
    mentions[route] = [];
    for (const caller of CALLERS) {
      const { body } = await people[caller].get(
        `${route.slice(4)}${route.endsWith('/team') ? `?${RANGE}` : ''}`,
      );
      if (JSON.stringify(body).includes(userId)) mentions[route].push(caller);
    }
  }
  expect(mentions).toEqual(LISTS);
});
