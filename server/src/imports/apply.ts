import { randomInt } from 'node:crypto';
import { inChunks } from '@workforce/core/collections';
import type { ImportEvent, ImportResult } from '@workforce/core/people-import';
import { hashPassword } from '../auth/passwords';
import type { Database } from '../database/database';
import { type Db, ROWS_PER_INSERT } from '../database/tables';
import { againstRules } from '../http/refusal';
import { touchEveryone } from '../organisation/setup';
import { listUsers, toUserRow } from '../people/queries';
import { saveUser } from '../people/save-user';
import { type Change, type Plan, planImport } from './plan';
import type { PeopleFile } from './read-people';

type Credentials = Map<string, { password: string; passwordHash: string }>;

/** Half of Node's worker threads, so that people can still sign in during a long import. */
const HASHES_AT_ONCE = 2;
/** No letters or digits that look alike: these passwords are read off paper. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

function randomPassword(): string {
  const group = (): string => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return [group(), group(), group()].join('-');
}

function credentialOf(
  credentials: Credentials,
  username: string,
): { password: string; passwordHash: string } {
  const credential = credentials.get(username);
  if (credential) return credential;
  throw againstRules(
    'people_changed',
    `${username} was renamed or deleted meanwhile. Import the file again.`,
  );
}

async function store(db: Db, changes: readonly Change[], credentials: Credentials): Promise<void> {
  const updates = changes.filter(({ before }) => before);
  // Freed first, so that an address can pass from one person to another.
  const movedEmails = updates.filter(({ before, after }) => before?.email !== after.email);
  for (const chunk of inChunks(movedEmails, ROWS_PER_INSERT)) {
    const ids = chunk.map(({ after }) => after.id);
    await db.updateTable('users').set({ email: null }).where('id', 'in', ids).execute();
  }
  const newRows = changes
    .filter(({ before }) => !before)
    .map(({ after }) => ({
      ...toUserRow(after),
      passwordHash: credentialOf(credentials, after.username).passwordHash,
    }));
  for (const chunk of inChunks(newRows, ROWS_PER_INSERT))
    await db.insertInto('users').values(chunk).execute();
  for (const { before, after } of updates) await saveUser(db, after, { before });
}

function commit(
  database: Database,
  file: PeopleFile,
  orgId: string,
  credentials: Credentials,
): Promise<ImportResult> {
  return database.write(async (db) => {
    // Planned afresh, because people may have changed while the passwords were hashed.
    const { changes, preview } = planImport(file, await listUsers(db), orgId);
    await store(db, changes, credentials);
    if (changes.length > 0) await touchEveryone(db);
    const passwords = preview.people
      .filter(({ action }) => action === 'create')
      .map(({ username, name }) => ({
        username,
        name,
        password: credentialOf(credentials, username).password,
      }));
    return { ...preview, passwords };
  });
}

/** Hashes outside the write, which holds up every punch. Nothing is stored unless the caller reads to the end. */
export async function* applyImport(
  database: Database,
  file: PeopleFile,
  { changes }: Plan,
  orgId: string,
): AsyncGenerator<ImportEvent> {
  const usernames = changes.filter(({ before }) => !before).map(({ after }) => after.username);
  const credentials: Credentials = new Map();
  const total = usernames.length;
  yield { progress: { done: 0, total } };
  for (const batch of inChunks(usernames, HASHES_AT_ONCE)) {
    const hashing = batch.map(async (username) => {
      const password = randomPassword();
      credentials.set(username, { password, passwordHash: await hashPassword(password) });
    });
    await Promise.all(hashing);
    yield { progress: { done: credentials.size, total } };
  }
  yield { result: await commit(database, file, orgId, credentials) };
}
