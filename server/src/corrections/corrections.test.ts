import { expect, test } from 'vitest';
import { startWithLine, SUPERVISOR } from '../testing/approvals';
import { riyadh } from '../testing/test-server';

const DATE = '2026-05-20';

/** `08:00` is on the day itself, and `+08:00` on the next. */
const at = (time) => time && riyadh(time[0] === '+' ? `2026-05-21 ${time.slice(1)}` : `${DATE} ${time}`);

async function withPunches(punches) {
  const line = await startWithLine();
  await line.setChain('correction', SUPERVISOR);
  const { worker } = line;
  for (const [kind, time] of punches.split(', ').map((punch) => punch.split(' '))) {
    if (kind) await worker.punch(kind, { at: at(time) });
  }
  return {
    ...line,
    propose: (proposedIn, proposedOut, rest = {}) =>
      worker.post('/corrections', {
        date: DATE,
        proposedIn: at(proposedIn),
        proposedOut: at(proposedOut),
        reason: 'Phone was flat',
        ...rest,
      }),
    day: async () => (await worker.days(DATE))[0],
  };
}

test.each([
  ['a forgotten out is added', 'in 08:00', null, '17:00', 540, 0],
  ['an empty day gets both', '', '08:00', '16:00', 480, 0],
  ['only the first in is replaced', 'in 09:00, out 12:00, in 13:00, out 17:00', '08:00', null, 480, 1],
  ['only the last out is replaced', 'in 08:00, out 12:00, in 13:00, out 17:00', null, '16:00', 420, 1],
  ['a missing first in is added', 'out 12:00, in 13:00, out 17:00', '08:00', null, 480, 0],
  ['a missing last out is added', 'in 08:00, out 12:00, in 13:00', null, '17:00', 480, 0],
  ['a repeated out cannot take over', 'in 08:00, out 17:00, out 17:05', null, '18:00', 600, 2],
  ['a repeated in cannot take over', 'in 08:00, in 08:05, out 17:00', '09:00', null, 480, 2],
  ['the out may fall on the next date', 'in 20:00', null, '+02:00', 360, 0],
  ['a stay that really took 18 hours counts', 'in 08:00, out +02:00', null, '+02:00', 1080, 1],
  ['a stray early out is no first punch', 'out 07:00, in 09:30, out 17:00', '09:00', null, 480, 1],
  ['an in and an out taken on leaving give way', 'in 17:01, out 17:02', '08:00', '17:00', 540, 2],
  ['a late out is settled', 'in 09:00, out +09:04, in +09:05, out +17:05', null, '17:00', 480, 1],
])('%s', async (_, punches, proposedIn, proposedOut, workedMin, replaced) => {
  const { worker, supervisor, propose, decide, day } = await withPunches(punches);
  const before = await day();
  await propose(proposedIn, proposedOut);
  expect(await day()).toEqual(before);
  await decide(supervisor);
  expect(await day()).toMatchObject({ workedMin, open: false });
  const onRecord = (await worker.days(DATE, '2026-05-21')).flatMap((after) => after.punches);
  expect(onRecord.filter(({ supersededBy }) => supersededBy)).toHaveLength(replaced);
});

test('settling a forgotten out leaves the next day its own out', async () => {
  const { worker, supervisor, propose, decide } = await withPunches('in 18:00, in +08:00, out +17:00');
  await propose(null, '23:00');
  await decide(supervisor);
  expect(await worker.days(DATE, '2026-05-21')).toMatchObject([{ workedMin: 300 }, { workedMin: 540 }]);
});

test('the admin settles an Open day of someone with nobody above them', async () => {
  const { manager, admin, decide } = await withPunches('');
  await manager.punch('in', { at: at('08:00') });
  await manager.post('/corrections', { date: DATE, proposedOut: at('17:00'), reason: 'Forgot' });
  await decide(admin);
  expect(await manager.days(DATE)).toMatchObject([{ workedMin: 540, open: false }]);
});

test.each([
  ['an out with no in', '', null, '17:00'],
  ['an in that would strand the morning', 'in 08:00, out 12:00', '13:00', null],
  ['an out past the longest stay', 'in 08:00', null, '+07:00'],
  ['an out inside the next day’s stay', 'in 20:00, out 23:00, in +06:00, out +12:00', null, '+07:00'],
  ['an in on another date', '', '+08:00', '+16:00'],
])('%s is refused', async (_, punches, proposedIn, proposedOut) => {
  const { propose } = await withPunches(punches);
  expect((await propose(proposedIn, proposedOut)).code).toBe('correction_does_not_fit');
});

test('a proposal needs a reason and a past time, in order', async () => {
  const { propose } = await withPunches('');
  const replies = [
    await propose(null, null),
    await propose('17:00', '08:00'),
    await propose(null, null, { date: '2026-05-25', proposedIn: riyadh('2026-05-25 09:00') }),
    await propose('08:00', null, { reason: ' ' }),
  ];
  expect(replies.map(({ body }) => body.error.field)).toEqual([
    'proposedIn',
    'proposedOut',
    'proposedIn',
    'reason',
  ]);
});

test('approval is audited under the approver, and a later punch marks the day', async () => {
  const { worker, supervisor, propose, decide, day, travelTo } = await withPunches('in 09:00, out 17:00');
  const { body: request } = await propose('08:00', null);
  await decide(supervisor);
  const noted = { actorId: supervisor.id, reason: 'Phone was flat' };
  expect((await worker.get('/audit')).body.entries).toMatchObject([
    { ...noted, action: 'edit', before: { at: at('09:00'), supersededBy: null } },
    { ...noted, action: 'create', after: { at: at('08:00'), correctionId: request.id } },
  ]);
  travelTo('2026-05-25 10:00');
  await worker.punch('out', { at: at('12:00') });
  expect((await day()).flags).toContain('changed_after_correction');
});

test('a correction that later punches contradict stays pending, and changes nothing', async () => {
  const { worker, supervisor, propose, decide, day } = await withPunches('in 08:00');
  await propose(null, '12:00');
  await worker.punch('out', { at: at('12:30') });
  await worker.punch('in', { at: at('13:00') });
  const before = await day();
  expect((await decide(supervisor)).code).toBe('correction_does_not_fit');
  expect(await day()).toEqual(before);
  expect((await decide(supervisor, 'rejected', 'Your punches arrived')).body.status).toBe('rejected');
});
