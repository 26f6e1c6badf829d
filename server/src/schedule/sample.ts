import { randomUUID } from 'node:crypto';
import {
  addDays,
  DAY_MS,
  datesIn,
  type IsoDate,
  monthOf,
  rangeHolds,
  toInstant,
  weekdayOf,
  weekOf,
} from '@workforce/core/dates';
import type { Shift } from '@workforce/core/organisation';
import { HISTORY_DAYS, PEOPLE, type SampleContext, SHIFTS, type Worker, WORKERS } from '../demo/cast';
import { insertEntries } from './entries';

const ROTATING: readonly Worker[] = [PEOPLE.employee, PEOPLE.maria];

/** Three weeks on, two people take a turn of nights, and then one of evenings. */
function shiftOn({ setup: { org }, today }: SampleContext, worker: Worker, date: IsoDate): Shift | null {
  if (org.weekend.includes(weekdayOf(date))) return null;
  if (!ROTATING.includes(worker)) return worker.shift;
  const inWeek = (weeksOn: number): boolean =>
    rangeHolds(weekOf(addDays(today, 7 * weeksOn), org.weekStart), date);
  if (inWeek(3)) return SHIFTS.night;
  return inWeek(4) ? SHIFTS.evening : worker.shift;
}

export async function sampleSchedule(context: SampleContext): Promise<void> {
  const { db, today, now } = context;
  const lastDate = monthOf(today, 1).to;
  const dates = datesIn({ from: addDays(today, -HISTORY_DAYS), to: lastDate });
  const assigned = {
    assignedBy: PEOPLE.manager.id,
    assignedAt: toInstant(now - (HISTORY_DAYS + 3) * DAY_MS),
  };
  const entries = WORKERS.flatMap((worker) =>
    dates.map((date) => ({ ...assigned, userId: worker.id, date, shift: shiftOn(context, worker, date) })),
  );
  await insertEntries(db, entries);
  await db
    .insertInto('holidays')
    .values({ id: randomUUID(), date: lastDate, name_en: 'Company Day', name_ar: 'يوم الشركة' })
    .execute();
}
