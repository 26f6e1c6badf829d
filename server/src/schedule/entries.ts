import { randomUUID } from 'node:crypto';
import { indexById } from '@workforce/core/collections';
import type { DateRange } from '@workforce/core/dates';
import type { Shift } from '@workforce/core/organisation';
import type { ScheduleEntry } from '@workforce/core/plan';
import { insertRows } from '../database/insert-rows';
import type { Db } from '../database/tables';
import type { Setup } from '../organisation/setup';
import type { EntryRow } from './tables';

function toEntry(row: EntryRow, shifts: Map<string, Shift>): ScheduleEntry {
  const { id, userId, date, shiftId, assignedBy, assignedAt, start, end, breakMin } = row;
  const named = shiftId ? shifts.get(shiftId) : undefined;
  const shift =
    named && start && end
      ? {
          id: named.id,
          name: named.name,
          colourIndex: named.colourIndex,
          start,
          end,
          breakMin: breakMin ?? 0,
        }
      : null;
  return { id, userId, date, shiftId, assignedBy, assignedAt, isOff: shiftId === null, shift };
}

export async function loadEntries(
  { db, setup }: { db: Db; setup: Setup },
  userIds: readonly string[],
  { from, to }: DateRange,
): Promise<ScheduleEntry[]> {
  const rows = await db
    .selectFrom('scheduleEntries')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('userId')
    .orderBy('date')
    .execute();
  const shifts = indexById(setup.shifts);
  return rows.map((row) => toEntry(row, shifts));
}

export type NewEntry = Pick<ScheduleEntry, 'userId' | 'date' | 'shift' | 'assignedBy' | 'assignedAt'>;

/** Adds entries on dates that have none. One with no shift is an off day. */
export async function insertEntries(db: Db, entries: readonly NewEntry[]): Promise<void> {
  const rows = entries.map(({ userId, date, shift, assignedBy, assignedAt }): EntryRow => ({
    id: randomUUID(),
    userId,
    date,
    assignedBy,
    assignedAt,
    shiftId: shift?.id ?? null,
    start: shift?.start ?? null,
    end: shift?.end ?? null,
    breakMin: shift?.breakMin ?? null,
  }));
  await insertRows(db, 'scheduleEntries', rows);
}
