import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSignIn } from '../../server/src/auth/tokens';
import { createTestServer, FAR_AWAY, GATE } from '../../server/src/testing/test-server';
import { fakeNetwork, FAULTS } from '../testing/fake-network';
import { simulatedPhone } from '../testing/simulated-phone';

async function startServer() {
  const server = await createTestServer({ now: null, settings: { geofenceEnforced: true } });
  onTestFinished(server.close);
  return server;
}

async function phoneOn(server, options) {
  const user = await server.addUser();
  const tokens = await server.database.write((db) => startSignIn(db, user.id, Date.now()));
  const network = fakeNetwork(server.app);
  const phone = await simulatedPhone({ transport: network, userId: user.id, tokens, ...options });
  onTestFinished(() => phone.account.close());
  return {
    server,
    user,
    network,
    phone,
    drain: () => phone.account.drainer.drain(),
    states: () => phone.account.outbox.items.map(({ state }) => state),
    expireAccess: () =>
      server.database.write((db) => db.updateTable('tokens').set({ accessExpiresAt: '2000' }).execute()),
    idsOnServer: async () =>
      (
        await server.database.reader
          .selectFrom('punches')
          .select('id')
          .where('userId', '=', user.id)
          .execute()
      ).map(({ id }) => id),
  };
}

async function withQueuedPunch() {
  const parts = await phoneOn(await startServer());
  await parts.phone.punch({ kind: 'in', ...GATE });
  return parts;
}

afterEach(() => vi.useRealTimers());

test('under any faults and kills, each punch ends on the server once or visibly rejected, and nobody is signed out', async () => {
  const server = await startServer();
  const step = fc.record({
    action: fc.constantFrom('in', 'out', 'far', 'drain', 'drain', 'expire', 'restart', 'lockedKeychain'),
    faults: fc.array(fc.constantFrom(null, null, 'lostReply', ...Object.keys(FAULTS)), { maxLength: 4 }),
    killAfter: fc.option(fc.nat(14), { freq: 2 }),
  });

  const holds = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async (steps) => {
    const { phone, network, drain, expireAccess, idsOnServer } = await phoneOn(server);
    const promised = [];
    const punch = (fields) => {
      const id = randomUUID();
      return phone.punch({ id, ...fields }).then(() => promised.push(id));
    };
    const actions = {
      in: () => punch({ kind: 'in', ...GATE }),
      out: () => punch({ kind: 'out', ...GATE }),
      far: () => punch({ kind: 'out', ...FAR_AWAY }),
      drain,
      expire: expireAccess,
      restart: async () => undefined,
      lockedKeychain: () => ((phone.keychainIsLocked = true), drain()),
    };
    for (const { action, faults, killAfter } of steps) {
      network.script = [...faults];
      phone.killAfter(killAfter ?? Infinity);
      if (!(await phone.survives(actions[action]())) || action === 'restart') await phone.restart();
      phone.keychainIsLocked = false;
    }
    network.script = [];
    await phone.restart();
    await drain();

    const { items } = phone.account.outbox;
    const idsOf = (wanted) => items.filter(({ state }) => state === wanted).map(({ id }) => id);
    expect(items.map(({ id }) => id)).toEqual(promised);
    expect(idsOf('queued')).toEqual([]);
    expect((await idsOnServer()).sort()).toEqual(idsOf('sent').sort());
    for (const { payload, answer } of items.filter(({ state }) => state === 'rejected')) {
      expect(answer.code).toBe(payload.kind === 'in' ? 'already_in' : 'outside_site');
      expect(payload.kind === 'in' || payload.lat === FAR_AWAY.lat).toBe(true);
    }
    expect(phone.signOuts).toBe(0);
  });
  await fc.assert(holds, { seed: 20_270_106, numRuns: 120 });
});

describe('what settles an item', () => {
  const ownReply = (status, data) => async (deliver) => ({
    ...(await deliver()),
    status,
    data: JSON.stringify(data),
  });

  test.each([
    ...Object.keys(FAULTS)
      .filter((name) => name !== 'slow')
      .map((name) => [name, name]),
    ['a 429', ownReply(429, { error: { code: 'too_many_attempts', message: 'Slow down' } })],
    ['a 200 for something else', ownReply(200, { receipt: randomUUID() })],
  ])('%s leaves it queued', async (_, fault) => {
    const { network, drain, states, idsOnServer } = await withQueuedPunch();
    network.fault = fault;
    await drain();
    expect(states()).toEqual(['queued']);
    network.fault = null;
    await drain();
    expect([states(), (await idsOnServer()).length]).toEqual([['sent'], 1]);
  });

  test('a rejected item keeps its reason, blocks nothing, and alone can be dismissed', async () => {
    const { phone, drain, states } = await withQueuedPunch();
    await phone.punch({ kind: 'out', ...FAR_AWAY });
    await phone.punch({ kind: 'out', ...GATE });
    await drain();
    await phone.punch({ kind: 'in', ...GATE });
    await phone.restart();
    expect(phone.account.outbox.items[1].answer.code).toBe('outside_site');
    for (const { id } of phone.account.outbox.items) await phone.account.outbox.dismiss(id);
    expect(states()).toEqual(['sent', 'sent', 'queued']);
  });

  test('retries come after 5 s, 30 s, 2 min, and then every 10 min', async () => {
    const { network, drain } = await withQueuedPunch();
    vi.useFakeTimers();
    const start = Date.now();
    const tried = [];
    network.fault = () => (tried.push((Date.now() - start) / 1000), FAULTS.offline());
    await drain();
    await vi.advanceTimersByTimeAsync(2_000_000);
    expect(tried).toEqual([0, 5, 35, 155, 755, 1355, 1955]);
  });
});

describe('staying signed in', () => {
  test('five 401s at once cause one refresh', async () => {
    const { phone, network, expireAccess } = await withQueuedPunch();
    await expireAccess();
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => phone.account.client.get('/pulse')));
    expect(replies.map(({ outcome }) => outcome)).toEqual(Array(5).fill('ok'));
    expect(network.requests.filter((request) => request.endsWith('/auth/refresh'))).toHaveLength(1);
  });

  test('a disabled account is signed out, with its queue whole', async () => {
    const { server, user, phone, drain, states } = await withQueuedPunch();
    await server.admin.put(`/admin/users/${user.id}`, { active: false });
    await drain();
    expect([phone.signOuts, states()]).toEqual([1, ['queued']]);
  });
});

test('a long queue, killed and cut off again and again, is settled once and in order', async () => {
  const { phone, network, drain, states, idsOnServer } = await phoneOn(await startServer());
  const expected = Array.from({ length: 70 }, (_, index) => (index % 9 === 4 ? 'rejected' : 'sent'));
  for (const state of expected) await phone.punch({ kind: 'out', ...(state === 'sent' ? GATE : FAR_AWAY) });

  for (let steps = 5; phone.account.outbox.nextQueued(); steps += 7) {
    network.script = [...Array(27).fill(null), 'lostReply'];
    phone.killAfter(steps);
    await phone.survives(drain());
    await phone.restart();
  }
  const { items } = phone.account.outbox;
  expect(states()).toEqual(expected);
  expect(items.map(({ settledOrder }) => settledOrder)).toEqual(expected.map((_, index) => index + 1));
  expect((await idsOnServer()).sort()).toEqual(
    items.flatMap(({ state, id }) => (state === 'sent' ? id : [])).sort(),
  );
});

test('a queue is sent only as its own user', async () => {
  const first = await withQueuedPunch();
  const second = await phoneOn(first.server, { sqlite: first.phone.sqlite });
  await second.drain();
  first.phone.keychain = second.phone.keychain;
  await first.phone.restart();
  await first.drain();
  expect([first.states(), second.states(), first.network.requests, second.network.requests]).toEqual([
    ['queued'],
    [],
    [],
    [],
  ]);
});

test('old sent items go together with the reads that still need them', async () => {
  const { phone, drain, states } = await withQueuedPunch();
  const { reads, outbox } = phone.account;
  await reads.fetch('/config');
  await drain();
  await reads.fetch('/pulse');
  await phone.punch({ kind: 'out', ...GATE });
  await outbox.forgetSentBefore(Date.now() + 1);
  expect([states(), await reads.load('/config'), (await reads.load('/pulse')).settledBefore]).toEqual([
    ['queued'],
    null,
    1,
  ]);
});

test('a database from a newer version is refused, and left as it is', async () => {
  const { phone } = await withQueuedPunch();
  phone.sqlite.pragma('user_version = 99');
  await expect(phone.restart()).rejects.toThrow();
  expect(phone.sqlite.prepare('select state from outbox').all()).toEqual([{ state: 'queued' }]);
});
