import { inChunks } from '@workforce/core/collections';
import { LIMITS } from '@workforce/core/limits';
import type { Db, Tables } from '../database/tables';

export type LastPing = Omit<Tables['pings'], 'userId'>;

/** Each person's newest position. It can date from an earlier stay, so compare `at` with their clock state. */
export async function lastPings(db: Db, userIds: readonly string[]): Promise<Map<string, LastPing>> {
  const pings = new Map<string, LastPing>();
  for (const ids of inChunks(userIds, LIMITS.peoplePerCall)) {
    const rows = await db.selectFrom('pings').selectAll().where('userId', 'in', ids).execute();
    for (const { userId, ...ping } of rows) pings.set(userId, ping);
  }
  return pings;
}

/** Replaces the person's position, unless the stored one is newer. */
export async function savePing(db: Db, ping: Tables['pings']): Promise<void> {
  await db
    .insertInto('pings')
    .values(ping)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(ping).where('pings.at', '<', ping.at))
    .execute();
}
