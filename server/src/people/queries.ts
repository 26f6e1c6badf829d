import { inChunks } from '@workforce/core/collections';
import { LIMITS } from '@workforce/core/limits';
import type { User } from '@workforce/core/organisation';
import { type Db, toBit } from '../database/tables';
import type { UserRow } from './tables';

/** Everything about a user but the password hash. */
export const USER_COLUMNS = [
  'users.id',
  'users.orgId',
  'users.name',
  'users.username',
  'users.email',
  'users.role',
  'users.supervisorId',
  'users.isFieldEngineer',
  'users.isAdmin',
  'users.language',
  'users.active',
] as const;

export function toUser(row: UserRow): User {
  return {
    ...row,
    isFieldEngineer: row.isFieldEngineer === 1,
    isAdmin: row.isAdmin === 1,
    active: row.active === 1,
  };
}

export function toUserRow(user: User): UserRow {
  return {
    ...user,
    isFieldEngineer: toBit(user.isFieldEngineer),
    isAdmin: toBit(user.isAdmin),
    active: toBit(user.active),
  };
}

export async function listUsers(db: Db, id?: string): Promise<User[]> {
  const all = db.selectFrom('users').select(USER_COLUMNS).orderBy('name');
  return (await (id ? all.where('id', '=', id) : all).execute()).map(toUser);
}

/** `typed` is a username or an e-mail address, already through `signInName`. */
export async function findCredentials(
  db: Db,
  typed: string,
): Promise<{ user: User; passwordHash: string } | null> {
  const row = await db
    .selectFrom('users')
    .select([...USER_COLUMNS, 'passwordHash'])
    .where((eb) => eb('username', '=', typed).or('email', '=', typed))
    .executeTakeFirst();
  if (!row) return null;
  const { passwordHash, ...user } = row;
  return { user: toUser(user), passwordHash };
}

/** Tells these people's phones, at their next pulse, that something they read has changed. */
export async function touchUsers(db: Db, userIds: readonly string[]): Promise<void> {
  for (const ids of inChunks([...new Set(userIds)], LIMITS.peoplePerCall)) {
    await db
      .updateTable('users')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .where('id', 'in', ids)
      .execute();
  }
}
