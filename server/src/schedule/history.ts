import type { Instant, IsoDate } from '@workforce/core/dates';
import type { EntryVersion } from '@workforce/core/rota';
import { sql } from 'kysely';
import type { Db } from '../database/tables';
import type { Context } from '../http/api';
import { loadEntries } from './entries';

const MAX_VERSIONS = 100;

const KEPT_COLUMNS = [
  'id',
  'userId',
  'date',
  'shiftId',
  'start',
  'end',
  'breakMin',
  'assignedBy',
  'assignedAt',
] as const;

/** Moves these people's entries on these dates into the history. */
export async function retireEntries(
  db: Db,
  dates: readonly IsoDate[],
  userIds: readonly string[],
  { by, at }: { by: string; at: Instant },
): Promise<void> {
  const leaving = db
    .selectFrom('scheduleEntries as entry')
    .leftJoin('shifts', 'shifts.id', 'entry.shiftId')
    .select(KEPT_COLUMNS.map((column) => `entry.${column}` as const))
    .select([
      'shifts.name',
      sql<string>`cast(${by} as text)`.as('replacedBy'),
      sql<string>`cast(${at} as text)`.as('replacedAt'),
    ])
    .where('entry.userId', 'in', userIds)
    .where('entry.date', 'in', dates);
  await db
    .insertInto('replacedEntries')
    .columns([...KEPT_COLUMNS, 'shiftName', 'replacedBy', 'replacedAt'])
    .expression(leaving)
    .execute();
  await db.deleteFrom('scheduleEntries').where('userId', 'in', userIds).where('date', 'in', dates).execute();
}

async function currentVersions(context: Context, userId: string, date: IsoDate): Promise<EntryVersion[]> {
  const [entry] = await loadEntries(context, [userId], { from: date, to: date });
  if (!entry) return [];
  const { id, shift, assignedBy, assignedAt } = entry;
  const { name } = await context.db
    .selectFrom('users')
    .select('name')
    .where('id', '=', assignedBy)
    .executeTakeFirstOrThrow();
  const standing = { replacedBy: null, replacedByName: null, replacedAt: null };
  return [{ id, shift, assignedBy, assignedByName: name, assignedAt, ...standing }];
}

/** The date's entry, if it has one, and then those before it, newest first. */
export async function loadVersions(context: Context, userId: string, date: IsoDate): Promise<EntryVersion[]> {
  const rows = await context.db
    .selectFrom('replacedEntries as old')
    .innerJoin('users as author', 'author.id', 'old.assignedBy')
    .innerJoin('users as replacer', 'replacer.id', 'old.replacedBy')
    .select(['old.id', 'shiftName', 'start', 'end', 'breakMin', 'assignedBy', 'assignedAt'])
    .select(['replacedBy', 'replacedAt', 'author.name as assignedByName', 'replacer.name as replacedByName'])
    .where('userId', '=', userId)
    .where('date', '=', date)
    .orderBy('replacedAt', 'desc')
    .orderBy('assignedAt', 'desc')
    .limit(MAX_VERSIONS)
    .execute();
  const replaced = rows.map(({ shiftName: name, start, end, breakMin, ...version }) => ({
    ...version,
    shift: name && start && end ? { name, start, end, breakMin: breakMin ?? 0 } : null,
  }));
  return [...(await currentVersions(context, userId, date)), ...replaced];
}
