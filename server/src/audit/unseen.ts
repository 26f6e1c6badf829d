import type { UnseenChanges } from '@workforce/core/audit';
import type { SelectQueryBuilder } from 'kysely';
import { compiledOnce } from '../database/compiled';
import type { Db, Tables } from '../database/tables';
import { touchUsers } from '../people/queries';
import { loadHead } from './chain';
import { toAuditEntry } from './queries';

const SHOWN_ENTRIES = 3;

/** Crew punches are routine and give no reason, so only the entries with one are announced. */
function unseenBy(db: Db, userId: string): SelectQueryBuilder<Tables, 'auditEntries', object> {
  const seen = db.selectFrom('auditSeen').select('auditSeen.seq').where('auditSeen.userId', '=', userId);
  return db
    .selectFrom('auditEntries')
    .where('userId', '=', userId)
    .where('reason', 'is not', null)
    .where((eb) => eb('seq', '>', eb.fn.coalesce(seen, eb.lit(0))));
}

const countedUnseen = compiledOnce((db, { userId }: { userId: string }) =>
  unseenBy(db, userId).select((eb) => eb.fn.countAll<number>().as('count')),
);

export async function countUnseen(db: Db, userId: string): Promise<number> {
  const [row] = await countedUnseen(db, { userId });
  return row?.count ?? 0;
}

export async function loadUnseen(db: Db, userId: string): Promise<UnseenChanges> {
  const rows = await unseenBy(db, userId).selectAll().orderBy('seq', 'desc').limit(SHOWN_ENTRIES).execute();
  return { count: await countUnseen(db, userId), entries: rows.map(toAuditEntry) };
}

/** The mark never moves back, nor past the chain's end, where it would hide changes still to come. */
export async function markSeen(db: Db, userId: string, upTo: number): Promise<void> {
  const seq = Math.min(upTo, (await loadHead(db)).seq);
  await db
    .insertInto('auditSeen')
    .values({ userId, seq })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ seq }).where('auditSeen.seq', '<', seq))
    .execute();
  await touchUsers(db, [userId]);
}
