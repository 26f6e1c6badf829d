// Stores small server and phone databases of today's format, which every later version must open.
// Run once for a release that changes either: `npx tsx formats/store.ts <number>`.
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { fakeNetwork } from '../mobile/testing/fake-network';
import { simulatedPhone } from '../mobile/testing/simulated-phone';
import { buildApp } from '../server/src/app';
import { openData, sqliteFileIn } from '../server/src/cli/data-folder';
import { PEOPLE, SITES } from '../server/src/demo/cast';
import { seedSample } from '../server/src/demo/seed';
import { plainPicture } from '../server/src/testing/photos';
import { RANGE, rowCounts, signIn } from './support';

const now = Date.parse('2027-01-06T09:00:00Z');
const target = join(import.meta.dirname, process.argv[2]);
mkdirSync(target);

const folder = mkdtempSync(join(tmpdir(), 'workforce-format-'));
const database = await openData(folder, '');
await seedSample(database, now);
const app = await buildApp({ database, clock: () => now });
const { tokens, get } = await signIn(app, 'employee');
const phone = await simulatedPhone({ transport: fakeNetwork(app), userId: PEOPLE.employee.id, tokens });
const photo = async () => ({
  id: randomUUID(),
  base64: (await plainPicture().jpeg().toBuffer()).toString('base64'),
});
const { lat, lng } = SITES.northGate;

await phone.account.reads.fetch('/config');
await phone.punch({ kind: 'in', at: '2027-01-06T05:00:00Z', lat, lng });
await phone.punch({ kind: 'out', at: '2027-01-06T05:30:00Z', lat: 0, lng: 0 });
await phone.account.drainer.drain();
const selfie = await photo();
await phone.punch({ kind: 'out', at: '2027-01-06T06:00:00Z', lat, lng });
await phone.punch(
  { kind: 'in', at: '2027-01-06T07:00:00Z', lat, lng, selfieFileId: selfie.id },
  { photos: [selfie] },
);
await phone.account.drafts.save('example', { value: { area: 'Lobby' }, photos: [await photo()] });
const { summary } = await get(`/attendance?${RANGE}`);
await database.close();

const server = new Sqlite(sqliteFileIn(folder));
writeFileSync(
  join(target, 'expected.json'),
  `${JSON.stringify({ now, summary, rows: rowCounts(server) }, null, 2)}\n`,
);
writeFileSync(join(target, 'server.sqlite.gz'), gzipSync(server.serialize()));
writeFileSync(join(target, 'phone.sqlite.gz'), gzipSync(phone.sqlite.serialize()));
