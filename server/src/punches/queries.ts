import { toInstant } from '@workforce/core/dates';
import { newPunch, type Punch, type PunchFlag } from '@workforce/core/punch';
import { compiledOnce } from '../database/compiled';
import { type Db, toBit } from '../database/tables';
import { touchUsers } from '../people/queries';
import type { PunchRow } from './tables';

export function toPunch(row: PunchRow): Punch {
  return { ...row, flags: row.flags ? (row.flags.split(',') as PunchFlag[]) : [], voided: row.voided === 1 };
}

export function toPunchRow(punch: Punch): PunchRow {
  return { ...punch, flags: punch.flags.join(','), voided: toBit(punch.voided) };
}

const COLUMNS = Object.keys(
  newPunch({ id: '', userId: '', kind: 'in', at: '', source: 'self' }),
) as (keyof PunchRow)[];

const insertOne = compiledOnce((db, row: PunchRow) =>
  db
    .insertInto('punches')
    .values(Object.fromEntries(COLUMNS.map((column) => [column, row[column]])) as unknown as PunchRow),
);

export async function insertPunches(db: Db, punches: readonly Punch[]): Promise<void> {
  for (const punch of punches) await insertOne(db, toPunchRow(punch));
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
