import type { User } from '@workforce/core/organisation';
import type { PendingStep } from '@workforce/core/requests';
import type { SelectQueryBuilder } from 'kysely';
import { compiledOnce } from '../database/compiled';
import type { Db, Tables } from '../database/tables';
import { loadRequests } from './queries';

interface Asking {
  db: Db;
  actor: Pick<User, 'id' | 'isAdmin'>;
}

type DueSteps = SelectQueryBuilder<Tables, 'approvalSteps', object>;

const dueSteps = (db: Db): DueSteps => db.selectFrom('approvalSteps').where('due', '=', 1);

/** An admin's own request waits for another admin. */
function fallenToAdmin({ db, actor }: Asking): DueSteps {
  const own = db.selectFrom('requests').select('requests.id').where('userId', '=', actor.id);
  return dueSteps(db).where('approverId', 'is', null).where('requestId', 'not in', own);
}

async function withRequests(db: Db, due: DueSteps): Promise<PendingStep[]> {
  const requests = await loadRequests(db, (all) =>
    all.where('requests.id', 'in', due.select('requestId')).orderBy('createdAt').orderBy('requests.id'),
  );
  return requests.flatMap((request) => {
    const step = request.steps.find(({ decision }) => decision === 'waiting');
    return step ? [{ ...step, request }] : [];
  });
}

export function pendingForAdmin(asking: Asking): Promise<PendingStep[]> {
  return withRequests(asking.db, fallenToAdmin(asking));
}

export async function pendingFor(asking: Asking): Promise<PendingStep[]> {
  const { db, actor } = asking;
  const own = await withRequests(db, dueSteps(db).where('approverId', '=', actor.id));
  return actor.isAdmin ? [...own, ...(await pendingForAdmin(asking))] : own;
}

const counted = (due: DueSteps): SelectQueryBuilder<Tables, 'approvalSteps', { count: number | string }> =>
  due.select((eb) => eb.fn.countAll<number | string>().as('count'));

const countOwn = compiledOnce((db, { id }: { id: string }) =>
  counted(dueSteps(db).where('approverId', '=', id)),
);

export async function countPending(asking: Asking): Promise<number> {
  const [own] = await countOwn(asking.db, { id: asking.actor.id });
  const [fallen] = asking.actor.isAdmin ? await counted(fallenToAdmin(asking)).execute() : [];
  return Number(own?.count ?? 0) + Number(fallen?.count ?? 0);
}
