import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { toPunch } from '../punches/queries';
import { ON_POSTGRES, startServer } from '../testing/start-server';
import { GATE, riyadh } from '../testing/test-server';
import { verifyTrail } from './verify';

const UNGUARD = ON_POSTGRES
  ? ['drop trigger audit_no_change on "auditEntries"']
  : ['drop trigger audit_no_update', 'drop trigger audit_no_delete'];

async function withEntries(count = 0) {
  const server = await startServer({ now: '2026-05-25 20:00' });
  const line = await server.addLine();
  let minute = 0;
  const enter = async (actor = line.supervisor, person = line.worker) => {
    const at = new Date(Date.parse(riyadh('2026-05-25 08:00')) + 60_000 * minute++).toISOString();
    const body = { source: 'manual', userId: person.id, kind: 'in', at, reason: 'No phone' };
    return (await actor.post('/punches', body)).body;
  };
  for (let made = 0; made < count; made++) await enter();
  const run = (statement) => server.database.write((db) => sql.raw(statement).execute(db));
  return { server, ...line, enter, run, verify: (hash) => verifyTrail(server.database.reader, hash) };
}

const numbers = async (reader, query = '') =>
  (await reader.get(`/audit?${query}`)).body.entries.map(({ seq }) => seq);

describe('reading', () => {
  test('people see entries about themselves and their reports, and an admin sees all', async () => {
    const { server, manager, supervisor, worker, stranger, enter } = await withEntries(1);
    await enter(manager, supervisor);
    expect(await numbers(worker)).toEqual([1]);
    for (const reader of [supervisor, manager, server.admin]) expect(await numbers(reader)).toEqual([2, 1]);
    expect(await numbers(stranger)).toEqual([]);
    expect(await numbers(worker, `actorId=${manager.id}`)).toEqual([]);
    expect((await worker.get(`/audit?userId=${supervisor.id}`)).code).toBe('forbidden');
    expect((await worker.get('/audit/people')).body).toEqual({
      people: [{ id: worker.id, name: 'Worker' }],
      actors: [{ id: supervisor.id, name: 'Supervisor' }],
    });
  });

  test('filters by person, actor, punch and the organisation’s dates', async () => {
    const { server, manager, supervisor, worker, stranger, enter } = await withEntries(1);
    server.travelTo('2026-05-26 00:00');
    const { id } = await enter(manager);
    await enter(manager, supervisor);
    expect(await numbers(manager, `userId=${worker.id}`)).toEqual([2, 1]);
    expect(await numbers(manager, `actorId=${manager.id}`)).toEqual([3, 2]);
    expect(await numbers(manager, `punchId=${id}`)).toEqual([2]);
    expect(await numbers(stranger, `punchId=${id}`)).toEqual([]);
    expect(await numbers(manager, 'to=2026-05-25')).toEqual([1]);
    expect(await numbers(manager, 'from=2026-05-26')).toEqual([3, 2]);
    expect((await manager.get('/audit?from=2026-05-26&to=2026-05-25')).body.error.field).toBe('to');
  });

  test('pages neither skip nor repeat while entries are added', async () => {
    const { worker, enter } = await withEntries(4);
    const first = (await worker.get('/audit?limit=2')).body;
    await enter();
    const second = (await worker.get(`/audit?limit=2&before=${first.next}`)).body;
    expect([...first.entries, ...second.entries].map(({ seq }) => seq)).toEqual([4, 3, 2, 1]);
    expect(second.next).toBeNull();
  });

  test('a person is told of each change until they have seen it, but not of crew punches', async () => {
    const { server, supervisor, worker, enter } = await withEntries(2);
    const unseen = async () => (await worker.get('/pulse')).body.counts.hoursChanged;
    const at = server.instant();
    await supervisor.post('/crew/punches', {
      kind: 'out',
      userIds: [worker.id],
      at,
      sentAt: at,
      ...GATE,
      accuracyM: 5,
    });
    expect((await worker.get('/audit/unseen')).body).toMatchObject({
      count: 2,
      entries: [{ seq: 2 }, { seq: 1 }],
    });
    await worker.post('/audit/seen', { seq: 1000 });
    await worker.post('/audit/seen', { seq: 1 });
    expect(await unseen()).toBe(0);
    await enter();
    expect(await unseen()).toBe(1);
  });
});

describe('tampering', () => {
  test.each([
    `update "auditEntries" set reason = 'x'`,
    'delete from "auditEntries"',
    ON_POSTGRES
      ? 'truncate "auditEntries"'
      : 'insert or replace into "auditEntries" select * from "auditEntries"',
  ])('the database refuses: %s', async (statement) => {
    const { run } = await withEntries(1);
    await expect(run(statement)).rejects.toThrow('cannot be changed or deleted');
  });

  test('a punch is not stored when its entry cannot be', async () => {
    const { worker, enter, run } = await withEntries();
    await run('alter table "auditEntries" rename column hash to gone');
    expect((await enter()).error.code).toBe('server_error');
    expect((await worker.days('2026-05-25'))[0].punches).toEqual([]);
  });

  test.each([
    [`update "auditEntries" set reason = 'x' where seq >= 2`, /^Entry 2 .* was altered/],
    ['delete from "auditEntries" where seq = 2', /^Entry 2 is missing/],
    ['delete from "auditEntries" where seq = 3', /^An entry is missing: nothing records/],
    [`update punches set kind = 'out'`, /its "kind" is not as last recorded/],
  ])('with the guards dropped, verifying finds: %s', async (statement, fault) => {
    const { run, verify } = await withEntries(3);
    expect((await verify()).head.seq).toBe(3);
    for (const unguard of UNGUARD) await run(unguard);
    await run(statement);
    expect((await verify()).fault).toMatch(fault);
  });

  test('only a head kept elsewhere shows that the last entry went together with its punch', async () => {
    const { enter, run, verify } = await withEntries(1);
    const earlier = (await verify()).head;
    const { id } = await enter();
    const { head } = await verify(earlier.hash);
    for (const unguard of UNGUARD) await run(unguard);
    await run('delete from "auditEntries" where seq = 2');
    await run(`delete from punches where id = '${id}'`);
    expect(await verify()).toEqual({ head: earlier });
    expect((await verify(head.hash)).fault).toMatch('cut short or rewritten');
  });
});

test('after any mix of writes and refusals, the entries replay to the present punches', async () => {
  const step = fc.record({
    what: fc.constantFrom('enter', 'edit', 'edit', 'void', 'crew'),
    kind: fc.constantFrom('in', 'out'),
    hour: fc.integer({ min: 10, max: 22 }),
    pick: fc.nat(),
    isStale: fc.integer({ min: 0, max: 4 }).map((roll) => roll === 0),
    actorName: fc.constantFrom('supervisor', 'manager', 'manager', 'stranger'),
  });
  const replays = async (steps) => {
    const line = await withEntries(1);
    const { server, worker, supervisor } = line;
    const stored = async () =>
      (await server.database.reader.selectFrom('punches').selectAll().execute()).map(toPunch);
    for (const { what, kind, hour, pick, isStale, actorName } of steps) {
      const at = riyadh(`2026-05-25 ${hour}:00`);
      const punches = await stored();
      const target = punches[pick % punches.length];
      const change = { kind, at, reason: `Reason ${pick}`, version: target.version + Number(isStale) };
      const calls = {
        enter: ['/punches', { ...change, source: 'manual', userId: worker.id }],
        edit: [`/punches/${target.id}/edit`, change],
        void: [`/punches/${target.id}/void`, change],
        crew: [
          '/crew/punches',
          { kind, at, sentAt: server.instant(), userIds: [worker.id, supervisor.id], ...GATE, accuracyM: 5 },
        ],
      };
      expect((await line[actorName].post(...calls[what])).status).toBeLessThan(500);
    }
    const replayed = new Map();
    for (const { punchId, before, after } of (
      await server.admin.get('/audit?limit=200')
    ).body.entries.reverse()) {
      expect(before).toEqual(replayed.get(punchId) ?? null);
      replayed.set(punchId, after);
    }
    expect(replayed).toEqual(new Map((await stored()).map((punch) => [punch.id, punch])));
    expect((await line.verify()).fault).toBeUndefined();
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), replays), {
    seed: 4,
    numRuns: 12,
  });
});
