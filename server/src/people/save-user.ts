import { signInName } from '@workforce/core/digits';
import { LIMITS } from '@workforce/core/limits';
import { LANGUAGES, ROLES, type User } from '@workforce/core/organisation';
import { z } from 'zod';
import { moveWaitingSteps } from '../approvals/routing';
import { endSignIns } from '../auth/tokens';
import type { Db } from '../database/tables';
import { name, password, text, uuid } from '../http/fields';
import { againstRules, invalidField } from '../http/refusal';
import { lineUpFrom } from './access';
import { toUserRow } from './queries';

export const userSchema = z.object({
  name,
  username: name.overwrite(signInName).regex(/^\S+$/, 'must not hold spaces'),
  email: text(LIMITS.emailLength)
    .overwrite(signInName)
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'must be an e-mail address' }))
    .nullable(),
  password: password.optional(),
  role: z.enum(ROLES),
  supervisorId: uuid.nullable(),
  isFieldEngineer: z.boolean(),
  isAdmin: z.boolean(),
  language: z.enum(LANGUAGES),
  active: z.boolean(),
});

export const USER_DEFAULTS = {
  email: null,
  role: 'employee',
  supervisorId: null,
  isFieldEngineer: false,
  isAdmin: false,
  language: 'en',
  active: true,
} as const satisfies Partial<User>;

/** Either one signs a person in, so nobody's username may be another's e-mail address. */
async function checkNamesAreFree(db: Db, user: User): Promise<void> {
  for (const field of ['username', 'email'] as const) {
    const value = user[field];
    if (!value) continue;
    const holder = await db
      .selectFrom('users')
      .select('name')
      .where((eb) => eb('username', '=', value).or('email', '=', value))
      .where('id', '!=', user.id)
      .executeTakeFirst();
    if (holder) throw againstRules('name_taken', `${holder.name} already signs in as ${value}.`, { field });
  }
}

async function checkSupervisor(db: Db, { id, name: personName, supervisorId }: User): Promise<void> {
  if (!supervisorId) return;
  const line = await lineUpFrom(db, supervisorId);
  if (supervisorId === id || line.some((above) => above.id === id)) {
    throw againstRules(
      'reporting_loop',
      `${personName} would stand above themselves in the reporting line.`,
      {
        field: 'supervisorId',
      },
    );
  }
  if (line.length === 0) throw invalidField('supervisorId', 'there is no such person');
}

export async function checkAnotherAdminRemains(db: Db, leavingId: string): Promise<void> {
  const other = await db
    .selectFrom('users')
    .select('id')
    .where('isAdmin', '=', 1)
    .where('active', '=', 1)
    .where('id', '!=', leavingId)
    .limit(1)
    .executeTakeFirst();
  if (!other) throw againstRules('last_admin', 'This is the last admin. Make someone else an admin first.');
}

/** Creates the user, or replaces `before`. A new password, or being disabled, ends their access at once. */
export async function saveUser(
  db: Db,
  user: User,
  { before, passwordHash }: { before?: User; passwordHash?: string },
): Promise<void> {
  await checkNamesAreFree(db, user);
  await checkSupervisor(db, user);
  if (!before) {
    if (!passwordHash) throw invalidField('password', 'a new person needs one');
    await db
      .insertInto('users')
      .values({ ...toUserRow(user), passwordHash })
      .execute();
    return;
  }
  if (before.isAdmin && !(user.isAdmin && user.active)) await checkAnotherAdminRemains(db, user.id);
  const { id, ...changes } = toUserRow(user);
  await db
    .updateTable('users')
    .set({ ...changes, passwordHash })
    .where('id', '=', id)
    .execute();
  if (passwordHash || !user.active) await endSignIns(db, id);
  await moveWaitingSteps(db, before, user);
}
