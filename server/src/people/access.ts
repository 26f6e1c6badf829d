import type { User } from '@workforce/core/organisation';
import type { Db } from '../database/tables';
import { forbidden, notFound } from '../http/refusal';
import { listUsers, toUser, touchUsers, USER_COLUMNS } from './queries';

interface Asking {
  db: Db;
  actor: User;
}

/** The person, their supervisor, that one's supervisor and so on. Empty for an unknown id. */
export async function lineUpFrom(db: Db, userId: string): Promise<User[]> {
  const line: User[] = [];
  // Saving a user refuses loops, so this ends.
  for (let id: string | null = userId; id;) {
    const [user]: User[] = await listUsers(db, id);
    if (!user) break;
    line.push(user);
    id = user.supervisorId;
  }
  return line;
}

/** Makes these people's phones read afresh, and those of everyone above them. */
export async function touchLines(db: Db, userIds: readonly string[]): Promise<void> {
  const touched = new Set<string>();
  for (const userId of userIds) {
    if (!touched.has(userId)) for (const { id } of await lineUpFrom(db, userId)) touched.add(id);
  }
  await touchUsers(db, [...touched]);
}

/** Whom the actor acts for: a supervisor's direct reports, or everyone below a manager. Disabled ones too. */
export async function reportsOf({ db, actor }: Asking): Promise<User[]> {
  if (actor.role === 'employee') return [];
  const rows = await db
    .withRecursive('below(id)', (scope) => {
      const direct = scope.selectFrom('users').select('id').where('supervisorId', '=', actor.id);
      if (actor.role !== 'manager') return direct;
      return direct.unionAll(
        scope.selectFrom('below').innerJoin('users', 'users.supervisorId', 'below.id').select('users.id'),
      );
    })
    .selectFrom('below')
    .innerJoin('users', 'users.id', 'below.id')
    .select(USER_COLUMNS)
    .orderBy('users.name')
    .execute();
  return rows.map(toUser);
}

/** Whether the person is one of `reportsOf` the actor. Never true of the actor themselves. */
async function actsFor({ db, actor }: Asking, userId: string): Promise<boolean> {
  if (actor.role === 'employee') return false;
  const stepsAbove = (await lineUpFrom(db, userId)).findIndex(({ id }) => id === actor.id);
  return actor.role === 'manager' ? stepsAbove > 0 : stepsAbove === 1;
}

export async function requireActsFor(asking: Asking, userId: string): Promise<void> {
  if (!(await actsFor(asking, userId))) throw forbidden('This person is not in your reporting line.');
}

/** People see their own records and their reports'; an admin sees everyone's. */
export async function requireSight(asking: Asking, userId: string): Promise<void> {
  if (userId === asking.actor.id) return;
  if (!asking.actor.isAdmin) return requireActsFor(asking, userId);
  if ((await listUsers(asking.db, userId)).length === 0) throw notFound('person');
}
