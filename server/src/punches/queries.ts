import { inChunks } from '@workforce/core/collections';
import { toInstant } from '@workforce/core/dates';
import type { Punch, PunchFlag } from '@workforce/core/punch';
import { type Db, ROWS_PER_INSERT, toBit } from '../database/tables';
import { touchUsers } from '../people/queries';
import type { PunchRow } from './tables';

export function toPunch(row: PunchRow): Punch {
  return { ...row, flags: row.flags ? (row.flags.split(',') as PunchFlag[]) : [], voided: row.voided === 1 };
}

export function toPunchRow(punch: Punch): PunchRow {
  return { ...punch, flags: punch.flags.join(','), voided: toBit(punch.voided) };
}

export async function insertPunches(db: Db, punches: readonly Punch[]): Promise<void> {
  for (const chunk of inChunks(punches, ROWS_PER_INSERT)) {
    await db.insertInto('punches').values(chunk.map(toPunchRow)).execute();
  }
  await touchUsers(
    db,
    punches.map(({ userId }) => userId),
  );
}

export async function loadPunches(
  db: Db,
  userIds: readonly string[],
  start: number,
  end: number,
): Promise<Punch[]> {
  const rows = await db
    .selectFrom('punches')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('at', '>=', toInstant(start))
    .where('at', '<', toInstant(end))
    .execute();
  return rows.map(toPunch);
}
