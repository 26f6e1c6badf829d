import { toInstant } from '@workforce/core/dates';
import type { Punch, PunchFlag } from '@workforce/core/punch';
import { insertRows } from '../database/insert-rows';
import { type Db, toBit } from '../database/tables';
import type { PunchRow } from './tables';

export const toFlags = (stored: string): PunchFlag[] => (stored ? (stored.split(',') as PunchFlag[]) : []);

export function toPunch(row: PunchRow): Punch {
  return { ...row, flags: toFlags(row.flags), voided: row.voided === 1 };
}

export function toPunchRow(punch: Punch): PunchRow {
  return { ...punch, flags: punch.flags.join(','), voided: toBit(punch.voided) };
}

export const insertPunches = (db: Db, punches: readonly Punch[]): Promise<void> =>
  insertRows(db, 'punches', punches.map(toPunchRow));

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
