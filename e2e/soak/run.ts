// Many phones, running the app's real outbox, against the built server on loopback, while everything goes wrong.
// `npm run soak -- [phones] [punches each]`
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { setTimeout } from 'node:timers/promises';
import { getAdapter } from 'axios';
import sharp from 'sharp';
import { HERE, serve, withOrganisation, ZONE } from '../../bench/support/organisation';
import { fakeNetwork, FAULTS } from '../../mobile/testing/fake-network';
import { simulatedPhone } from '../../mobile/testing/simulated-phone';
import { openData } from '../../server/src/cli/data-folder';
import { postgresPrograms } from '../../server/src/testing/postgres-programs';

const [phoneCount = 200, punchesEach = 500] = process.argv.slice(2).map(Number);
const TIME_LIMIT_MS = 30 * 60_000;
const KILL_EVERY_MS = 15_000;
const [MINUTE, DAY] = [60_000, 86_400_000];
const FAULT_NAMES = Object.keys(FAULTS);

function seededRandom(seed) {
  return (below) => (seed = (seed * 48_271) % 2_147_483_647) % below;
}

function faultyTransport(random, tally) {
  // The certificate is the self-signed one of the server that this process started.
  const httpsAgent = new Agent({ keepAlive: true, rejectUnauthorized: false });
  return {
    filePart: fakeNetwork().filePart,
    async adapter(config) {
      const deliver = () => getAdapter('http')({ ...config, httpsAgent, proxy: false });
      if (random(10) > 0) return deliver();
      tally.faults++;
      return { ...(await FAULTS[FAULT_NAMES[random(FAULT_NAMES.length)]](deliver)), config };
    },
  };
}

/** One pair of punches a day, and the minutes between them, counted without the product's rules. */
function workingDays(random) {
  const days = punchesEach / 2;
  const firstMorning = (Math.floor(Date.now() / DAY) - days - 1) * DAY + 4 * 60 * MINUTE;
  return Array.from({ length: days }, (_, day) => {
    const start = firstMorning + day * DAY + random(120) * MINUTE;
    return { start, minutes: 1 + random(600) };
  });
}

async function work(person, index, { server }, selfie, tally) {
  const random = seededRandom(index + 1);
  const transport = faultyTransport(random, tally);
  const phone = await simulatedPhone({
    transport,
    server: `https://127.0.0.1:${server.port}`,
    userId: person.id,
    tokens: person,
  });
  const restart = () => (tally.restarts++, phone.restart());
  const drain = async () => (await phone.survives(phone.account.drainer.drain())) || restart();
  const days = workingDays(random);
  const ids = [];

  for (const { start, minutes } of days) {
    for (const [kind, ms] of [
      ['in', start],
      ['out', start + minutes * MINUTE],
    ]) {
      const photos = kind === 'in' && random(25) === 0 ? [{ id: randomUUID(), base64: selfie }] : undefined;
      const fields = {
        id: randomUUID(),
        kind,
        at: new Date(ms).toISOString(),
        ...HERE,
        selfieFileId: photos?.[0].id,
      };
      if (random(100) === 0) phone.killAfter(random(20));
      // A worker whose app died before it showed the punch taps again.
      while (!(await phone.survives(phone.punch(fields, { photos })))) await restart();
      ids.push(fields.id);
      if (photos) tally.selfies++;
    }
    if (random(3) === 0) await drain();
  }
  while (phone.account.outbox.nextQueued()) await drain().then(() => setTimeout(20));
  phone.account.close();
  assert.equal(phone.signOuts, 0, 'someone was signed out');
  assert.deepEqual(
    phone.account.outbox.items.filter(({ state }) => state !== 'sent'),
    [],
    'a punch was rejected',
  );
  assert.deepEqual(phone.sqlite.prepare('select id from photos').all(), [], 'a photo was left on a phone');
  return { person, days, ids };
}

async function check({ person, days, ids }, { call }, admin) {
  const dateOf = ({ start }) => new Date(start).toLocaleDateString('sv-SE', { timeZone: ZONE });
  const path = `/attendance?userId=${person.id}&from=${dateOf(days[0])}&to=${dateOf(days.at(-1))}`;
  const stored = JSON.parse(await call(admin, 'GET', path));
  assert.deepEqual(
    stored.days.flatMap((day) => day.punches.map(({ id }) => id)),
    ids,
    'a punch was lost or doubled',
  );
  assert.deepEqual(
    stored.days.map((day) => day.workedMin),
    days.map((day) => day.minutes),
    'hours were miscounted',
  );
}

async function soak(served, engine) {
  const limit = globalThis.setTimeout(() => assert.fail('The soak outran its time limit'), TIME_LIMIT_MS);
  const started = Date.now();
  const selfie = (
    await sharp({ create: { width: 480, height: 640, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer()
  ).toString('base64');
  const tally = { faults: 0, restarts: 0, selfies: 0, serverKills: 0 };
  const finished = Promise.all(
    served.people.map((person, index) => work(person, index, served, selfie, tally)),
  );

  while (!(await Promise.race([finished, setTimeout(KILL_EVERY_MS)]))) {
    await served.server.stop('SIGKILL');
    tally.serverKills++;
    const database = await openData(served.folder);
    await database.write((db) => db.updateTable('tokens').set({ accessExpiresAt: '2000' }).execute());
    await database.close();
    served.server = await serve(served.folder, served.server.port);
  }

  const admin = JSON.parse(
    await served.call(served.admin, 'POST', '/auth/refresh', { refreshToken: served.admin.refreshToken }),
  );
  for (const outcome of await finished) await check(outcome, served, admin);
  console.log(
    `${engine}: ${phoneCount * punchesEach} punches from ${phoneCount} phones in ${Math.round((Date.now() - started) / 1000)} s`,
    tally,
  );
  console.log('None lost, none doubled, nobody signed out, and every day equals the independent count.');
  clearTimeout(limit);
}

if (!postgresPrograms()) console.log('PostgreSQL is not installed, so only SQLite is soaked.');
for (const engine of postgresPrograms() ? ['sqlite', 'postgres'] : ['sqlite'])
  await withOrganisation({ people: phoneCount, engine }, (served) => soak(served, engine));
process.exit();
