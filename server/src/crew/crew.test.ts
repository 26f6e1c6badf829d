import { randomUUID } from 'node:crypto';
import { suggestMissingOut } from '@workforce/core/manual-punch';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { verifyTrail } from '../audit/verify';
import { openDatabase } from '../database/database';
import { IN_MEMORY, sqliteEngine } from '../database/engines';
import { PEOPLE, WORKERS } from '../demo/cast';
import { seedSample } from '../demo/seed';
import { migrations } from '../features';
import { loadSetup } from '../organisation/setup';
import { savePing } from '../pings/queries';
import { insertEntries } from '../schedule/entries';
import { startServer } from '../testing/start-server';
import { FAR_AWAY, GATE, riyadh } from '../testing/test-server';
import { loadCrew } from './queries';

const DAY = '2026-05-25';

async function crewOnSite(settings) {
  const server = await startServer({ settings });
  const line = await server.addLine();
  const hire = (fields) => server.addUser({ supervisorId: line.supervisor.id, ...fields });
  const bulk = (kind, people, fields) =>
    line.supervisor.post('/crew/punches', {
      kind,
      userIds: people.map(({ id }) => id),
      at: server.instant(),
      sentAt: server.instant(),
      ...GATE,
      accuracyM: 10,
      ...fields,
    });
  const member = async ({ id }) =>
    (await line.supervisor.get('/crew')).body.members.find((each) => each.id === id);
  return { server, ...line, hire, bulk, member };
}

describe('crew punches', () => {
  test('of four with one already in, three are punched and audited, once however often it is sent', async () => {
    const { server, supervisor, worker, hire, bulk } = await crewOnSite();
    const others = [await hire(), await hire(), await hire()];
    await worker.punch('in');
    const id = randomUUID();
    const { body } = await bulk('in', [worker, ...others, others[0]], { id });
    expect(body.skipped).toEqual([{ userId: worker.id, code: 'already_in' }]);
    expect(body.created).toMatchObject(
      others.map((person) => ({
        userId: person.id,
        source: 'bulk',
        enteredBy: supervisor.id,
        siteId: server.site.id,
        ...GATE,
      })),
    );
    expect((await bulk('in', [worker, ...others, others[0]], { id })).body).toEqual(body);
    expect((await supervisor.get('/audit')).body.entries).toHaveLength(3);
  });

  test('skips the supervisor, strangers and disabled people, and needs no selfie', async () => {
    const { supervisor, worker, stranger, hire, bulk } = await crewOnSite({ selfieRequired: true });
    const disabled = await hire({ active: false });
    const { body } = await bulk('in', [supervisor, stranger, disabled, worker], { source: 'supervisor' });
    expect(body.skipped.map(({ code }) => code)).toEqual(['forbidden', 'forbidden', 'account_disabled']);
    expect(body.created).toMatchObject([{ userId: worker.id, source: 'supervisor', flags: [] }]);
  });

  test('someone who was disabled while their last day was queued keeps that day', async () => {
    const { server, supervisor, hire, bulk } = await crewOnSite();
    const leaver = await hire({ active: false });
    server.travelTo(`${DAY} 17:00`);
    await bulk('in', [leaver], { at: riyadh(`${DAY} 08:00`) });
    await bulk('out', [leaver]);
    expect(await supervisor.days(DAY, DAY, leaver.id)).toMatchObject([{ workedMin: 540 }]);
  });

  test('the supervisor’s location meets the geofence rule', async () => {
    const enforced = await crewOnSite({ geofenceEnforced: true });
    expect((await enforced.bulk('in', [enforced.worker], FAR_AWAY)).code).toBe('outside_site');
    const lenient = await crewOnSite({ geofenceEnforced: false });
    await lenient.bulk('in', [lenient.worker], FAR_AWAY);
    expect(await lenient.member(lenient.worker)).toMatchObject({ status: 'in', flags: ['outside_site'] });
  });

  test('is judged at its own time, and a forgotten out does not cost the next day', async () => {
    const { server, worker, bulk } = await crewOnSite();
    await worker.punch('in');
    server.travelTo('2026-05-26 08:00');
    expect((await bulk('in', [worker], { at: riyadh(`${DAY} 09:00`) })).body.skipped).toHaveLength(1);
    expect((await bulk('in', [worker])).body.created).toHaveLength(1);
  });

  test('a skipped out is kept, and is the suggested out once the worker’s in arrives', async () => {
    const { server, supervisor, worker, stranger, bulk } = await crewOnSite();
    server.travelTo(`${DAY} 16:40`);
    expect((await bulk('out', [worker])).body.skipped).toEqual([{ userId: worker.id, code: 'already_out' }]);
    server.travelTo('2026-05-26 09:00');
    await worker.punch('in', { at: riyadh(`${DAY} 08:00`) });
    const path = `/crew/skipped?userId=${worker.id}&from=${DAY}&to=${DAY}`;
    const outs = (await supervisor.get(path)).body.skipped.map(({ at }) => at);
    const [{ punches, plan }] = await worker.days(DAY);
    expect(suggestMissingOut(DAY, { punches, plans: [plan] }, outs, server.org, server.clock())).toEqual({
      at: riyadh(`${DAY} 16:40`),
      from: 'crew_punch',
    });
    expect((await stranger.get(path)).code).toBe('forbidden');
  });

  test('a supervisor’s and a worker’s offline punches give the same totals in either order', async () => {
    const { server, hire, bulk } = await crewOnSite();
    server.travelTo('2026-05-26 09:00');
    const near = (hour) =>
      fc.integer({ min: 10, max: 59 }).map((minute) => riyadh(`${DAY} ${hour}:${minute}`));
    const stay = fc.record({ in: near('08'), out: near('17') });
    const sameTotals = async (own, crew) => {
      const totals = [];
      for (const workerFirst of [true, false]) {
        const person = await hire();
        const phones = [
          (kind) => person.punch(kind, { at: own[kind] }),
          (kind) => bulk(kind, [person], { at: crew[kind] }),
        ];
        for (const send of workerFirst ? phones : phones.reverse())
          for (const kind of ['in', 'out']) await send(kind);
        const [{ firstIn, lastOut, workedMin, open }] = await person.days(DAY);
        totals.push({ firstIn, lastOut, workedMin, open });
      }
      expect(totals[0]).toEqual(totals[1]);
      expect(totals[0]).toMatchObject({
        firstIn: [own.in, crew.in].sort()[0],
        lastOut: [own.out, crew.out].sort()[0],
      });
    };
    await fc.assert(fc.asyncProperty(stay, stay, sameTotals), { seed: 8, numRuns: 20 });
  });
});

describe('the crew list', () => {
  test('holds a supervisor’s active reports and everyone below a manager; an employee has none', async () => {
    const { manager, supervisor, worker, hire } = await crewOnSite();
    await hire({ active: false });
    const names = async (leader) => (await leader.get('/crew')).body.members.map(({ name }) => name);
    expect(await names(supervisor)).toEqual(['Worker']);
    expect(await names(manager)).toEqual(['Supervisor', 'Worker']);
    expect((await worker.get('/crew')).code).toBe('forbidden');
  });

  test('gives the later of the last punch and ping, and the place only while clocked in', async () => {
    const { server, worker, member } = await crewOnSite();
    await worker.punch('in');
    expect(await member(worker)).toMatchObject({ status: 'in', since: server.instant(), location: GATE });
    server.travelTo(`${DAY} 10:00`);
    const ping = { userId: worker.id, at: server.instant(), ...FAR_AWAY };
    await server.database.write((db) => savePing(db, ping));
    expect(await member(worker)).toMatchObject({ lastLocationAt: ping.at, location: FAR_AWAY });
    server.travelTo(`${DAY} 17:00`);
    await worker.punch('out');
    expect(await member(worker)).toMatchObject({
      status: 'out',
      lastLocationAt: server.instant(),
      location: null,
    });
  });

  test('shows at once someone whose phone runs a minute fast', async () => {
    const { server, worker, member } = await crewOnSite();
    const at = new Date(Date.parse(server.instant()) + 60_000).toISOString();
    await worker.punch('in', { at, sentAt: at });
    expect(await member(worker)).toMatchObject({ status: 'in' });
  });

  test('shows an off day, and a forgotten clock-out after a new stay has begun', async () => {
    const { server, supervisor, worker, member } = await crewOnSite();
    const off = {
      userId: worker.id,
      date: DAY,
      shift: null,
      assignedBy: supervisor.id,
      assignedAt: server.instant(),
    };
    await server.database.write((db) => insertEntries(db, [off]));
    expect((await member(worker)).status).toBe('off');
    await worker.punch('in');
    server.travelTo('2026-05-28 08:00');
    await worker.punch('in');
    expect(await member(worker)).toMatchObject({ status: 'in', forgotten: [{ date: DAY }] });
  });
});

test.each([
  '2026-05-24 00:10',
  '2026-05-25 07:00',
  '2026-05-26 15:00',
  '2026-05-27 22:00',
  '2026-05-29 12:00',
])('the sample at %s has one report in, three not, and a trail that verifies', async (when) => {
  const now = Date.parse(riyadh(when));
  const database = await openDatabase(sqliteEngine(IN_MEMORY), migrations);
  onTestFinished(database.close);
  await seedSample(database, now);
  const db = database.reader;
  const reports = WORKERS.filter(({ traits }) => traits.supervisorId === PEOPLE.supervisor.id);
  const { members } = await loadCrew({ db, setup: await loadSetup(db), now }, reports);
  const clockedIn = members.filter(({ status }) => status === 'in').length;
  expect(clockedIn).toBeGreaterThanOrEqual(1);
  expect(members.length - clockedIn).toBeGreaterThanOrEqual(3);
  expect((await verifyTrail(db)).fault).toBeUndefined();
});
