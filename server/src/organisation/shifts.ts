import { wholeMinutes } from '@workforce/core/dates';
import type { Shift } from '@workforce/core/organisation';
import { shiftWindow } from '@workforce/core/plan';
import { dateInZone, timeInZone } from '@workforce/core/zone';
import { z } from 'zod';
import type { Db } from '../database/tables';
import { upsert } from '../database/upsert';
import { adminResource } from '../http/admin-resource';
import type { Api, Context } from '../http/api';
import { clockTime, name } from '../http/fields';
import { invalidField } from '../http/refusal';
import { listShifts } from './queries';

function checkBreak(shift: Pick<Shift, 'start' | 'end' | 'breakMin'>): void {
  const { start, end } = shiftWindow('2000-01-01', shift, 'UTC');
  if (shift.breakMin >= wholeMinutes(end - start))
    throw invalidField('breakMin', 'must be shorter than the shift');
}

async function nextColourIndex(db: Db): Promise<number> {
  return Math.max(-1, ...(await listShifts(db)).map(({ colourIndex }) => colourIndex)) + 1;
}

/** New hours reach every scheduled day but the past ones, and today's if it has already ended. */
async function retimeComingDays(
  { db, now, setup }: Context,
  { id, start, end, breakMin }: Shift,
): Promise<void> {
  const today = dateInZone(now, setup.org.timezone);
  const time = timeInZone(now, setup.org.timezone);
  await db
    .updateTable('scheduleEntries')
    .set({ start, end, breakMin })
    .where('shiftId', '=', id)
    .where('date', '>=', today)
    // By the entry's own hours, which an earlier edit today may have left behind.
    .where((eb) => eb.or([eb('date', '>', today), eb('end', '>', time), eb('end', '<=', eb.ref('start'))]))
    .execute();
}

export function shiftRoutes(api: Api): void {
  adminResource(api, {
    kind: 'shifts',
    noun: 'shift',
    schema: z.object({ name, start: clockTime, end: clockTime, breakMin: z.int().min(0) }),
    defaults: { breakMin: 0 },
    list: listShifts,
    async save(context, fields, before) {
      checkBreak(fields);
      const shift = { ...fields, colourIndex: before?.colourIndex ?? (await nextColourIndex(context.db)) };
      await upsert(context.db, 'shifts', shift);
      if (before) await retimeComingDays(context, shift);
    },
    usedBy: [['scheduleEntries', 'shiftId', 'scheduled days']],
    remove: ({ db }, { id }) => db.deleteFrom('shifts').where('id', '=', id).execute(),
  });
}
