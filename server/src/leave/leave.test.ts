import { randomUUID } from 'node:crypto';
import { addDays, datesIn, weekdayOf } from '@workforce/core/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startWithLine, SUPERVISOR } from '../testing/approvals';

/** Today is Monday 25 May 2026, and Friday and Saturday are off. */
async function withLeave(yearlyDays = 10, options = {}) {
  const line = await startWithLine(options);
  await line.setChain('leave', SUPERVISOR);
  const type = await line.configure('leave-types', { name_en: 'Annual', name_ar: 'سنوية', yearlyDays });
  const shift = await line.configure('shifts', { name: 'Day', start: '08:00', end: '16:00' });
  const { worker, manager, admin } = line;
  return {
    ...line,
    type,
    ask: (start, end = start, rest = {}, person = worker) =>
      person.post('/leave', { leaveTypeId: type.id, start, end, halfDay: false, reason: '', ...rest }),
    balance: async (year = 2026, person = worker) =>
      (await person.get(`/leave?year=${year}`)).body.balances[0],
    roster: (from, to, offWeekdays = []) =>
      manager.post('/schedule', { userIds: [worker.id], from, to, shiftId: shift.id, offWeekdays }),
    entitle: (entitled) =>
      admin.put('/admin/entitlements', { userId: worker.id, leaveTypeId: type.id, year: 2026, entitled }),
  };
}

test('each day is charged to its own year, and cancelling restores each', async () => {
  const { worker, supervisor, ask, balance, decide } = await withLeave();
  const both = async () => [await balance(2026), await balance(2027)];
  const { body } = await ask('2026-12-28', '2027-01-05');
  expect(await both()).toMatchObject([{ pending: 4 }, { pending: 3 }]);
  await decide(supervisor);
  expect(await both()).toMatchObject([
    { used: 4, pending: 0 },
    { used: 3, pending: 0 },
  ]);
  await worker.post(`/leave/${body.id}/cancel`);
  expect(await both()).toMatchObject([{ used: 0 }, { used: 0 }]);
});

test('off days are the schedule’s, else the weekend, plus holidays', async () => {
  const { ask, roster, configure } = await withLeave(30);
  await roster('2026-06-01', '2026-06-07', [2]);
  await configure('holidays', { date: '2026-06-03', name_en: 'Eid' });
  expect((await ask('2026-06-01', '2026-06-14')).body.days).toBe(5 + 5);
  expect((await ask('2026-06-19', '2026-06-20')).code).toBe('no_working_days');
});

test('a request past the balance, over other leave, or with bad dates is refused', async () => {
  const { ask } = await withLeave(2);
  expect((await ask('2026-06-01', '2026-06-03')).code).toBe('insufficient_balance');
  expect((await ask('2026-06-01', '2026-06-01', { halfDay: true })).body.days).toBe(0.5);
  expect((await ask('2026-05-31', '2026-06-01')).code).toBe('overlap');
  for (const [end, halfDay] of [
    ['2026-06-09', true],
    ['2026-06-07', false],
    ['2028-06-08', false],
  ]) {
    expect((await ask('2026-06-08', end, { halfDay })).body.error.field).toBe('end');
  }
});

test('two requests racing for the last days cannot both win', async () => {
  const { ask } = await withLeave(2);
  const replies = await Promise.all([ask('2026-06-01', '2026-06-02'), ask('2026-06-08', '2026-06-09')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('approved leave can be cancelled until it begins, on the organisation’s clock', async () => {
  const { worker, supervisor, ask, decide, travelTo } = await withLeave();
  const { body } = await ask('2026-05-26');
  await decide(supervisor);
  travelTo('2026-05-26 00:00');
  expect((await worker.post(`/leave/${body.id}/cancel`)).code).toBe('leave_begun');
  travelTo('2026-05-25 23:59');
  expect((await worker.post(`/leave/${body.id}/cancel`)).body.status).toBe('cancelled');
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'in %s, approved leave excuses its dates, even a shift assigned afterwards',
  async (timezone) => {
    const { worker, supervisor, ask, decide, roster, travelTo } = await withLeave(10, {
      settings: { timezone },
    });
    await ask('2026-06-04', '2026-06-07');
    await roster('2026-06-03', '2026-06-08', [6]);
    travelTo('2026-06-15 08:00');
    const statuses = async () => (await worker.days('2026-06-03', '2026-06-08')).map(({ status }) => status);
    expect(await statuses()).not.toContain('leave');
    await decide(supervisor);
    expect(await statuses()).toEqual(['absent', 'leave', 'leave', 'off', 'leave', 'absent']);
  },
);

test('a person’s entitlement replaces the type’s for one year, and never falls below what is taken', async () => {
  const { worker, admin, type, ask, balance, entitle } = await withLeave(2);
  await entitle(5);
  await ask('2026-06-01', '2026-06-03');
  expect([await balance(2026), await balance(2027)]).toMatchObject([{ entitled: 5 }, { entitled: 2 }]);
  expect([(await entitle(2.5)).code, (await entitle(null)).code]).toEqual(['below_taken', 'below_taken']);
  const { body } = await admin.get(`/admin/entitlements?userId=${worker.id}&year=2026`);
  expect(body.balances).toMatchObject([{ entitled: 5, pending: 3 }]);
  expect((await admin.delete(`/admin/leave-types/${type.id}`)).code).toBe('in_use');
});

test('over any requests, decisions, cancellations and repeats, balances equal the requests’ days', async () => {
  const ENTITLED = 5;
  const { supervisor, addUser, ask, balance } = await withLeave(ENTITLED);
  const action = fc.record({
    kind: fc.constantFrom('ask', 'ask', 'approved', 'rejected', 'cancelled', 'repeat'),
    pick: fc.nat(24),
    length: fc.nat(6),
  });
  const workdays = ({ start, end }) =>
    datesIn({ from: start, to: end }).filter((date) => weekdayOf(date) < 5);

  async function play(actions) {
    const person = await addUser({ supervisorId: supervisor.id });
    const [model, sent] = [[], []];
    const live = (...statuses) => model.filter(({ status }) => statuses.includes(status));
    const daysIn = (year, requests) =>
      requests
        .flatMap((request) => workdays(request).map((date) => (date.startsWith(year) ? request.share : 0)))
        .reduce((sum, days) => sum + days, 0);
    const send = (call) => {
      const id = randomUUID();
      sent.push(() => call(id));
      return call(id);
    };

    for (const { kind, pick, length } of actions) {
      const target = model[pick % model.length];
      if (kind === 'repeat') await sent[pick % sent.length]?.();
      else if (kind === 'ask') {
        const start = addDays('2026-12-20', pick);
        const asked = { start, end: addDays(start, Math.max(0, length - 1)), share: length ? 1 : 0.5 };
        const taken = live('pending', 'approved');
        const allowed =
          workdays(asked).length > 0 &&
          taken.every((other) => other.end < asked.start || other.start > asked.end) &&
          ['2026', '2027'].every((year) => daysIn(year, [...taken, asked]) <= ENTITLED);
        const reply = await send((id) => ask(start, asked.end, { id, halfDay: !length }, person));
        expect(reply.status).toBe(allowed ? 200 : 409);
        if (allowed)
          model.push({ ...asked, id: reply.body.id, step: reply.body.steps[0], status: 'pending' });
      } else if (target) {
        await send((id) =>
          kind === 'cancelled'
            ? person.post(`/leave/${target.id}/cancel`, { id })
            : supervisor.post(`/approvals/${target.step.id}/decision`, {
                id,
                decision: kind,
                comment: 'Why',
              }),
        );
        const changeable = kind === 'cancelled' ? ['pending', 'approved'] : ['pending'];
        if (changeable.includes(target.status)) target.status = kind;
      }
      for (const year of ['2026', '2027']) {
        const { used, pending } = await balance(year, person);
        expect([used, pending]).toEqual([daysIn(year, live('approved')), daysIn(year, live('pending'))]);
        expect(used + pending).toBeLessThanOrEqual(ENTITLED);
      }
    }
  }

  const sequences = fc.array(action, { minLength: 8, maxLength: 16 });
  await fc.assert(fc.asyncProperty(sequences, play), { seed: 1, numRuns: 20 });
}, 60_000);
