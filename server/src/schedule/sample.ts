import { addDays, datesIn, monthOf, toInstant, weekdayOf } from '@workforce/core/dates';
import { HISTORY_DAYS, PEOPLE, type SampleContext, WORKERS } from '../demo/cast';
import { insertEntries } from './entries';

export async function sampleSchedule({ db, setup, today, now }: SampleContext): Promise<void> {
  const dates = datesIn({ from: addDays(today, -HISTORY_DAYS), to: monthOf(today, 1).to });
  const entries = WORKERS.flatMap(({ id, shift }) =>
    dates.map((date) => ({
      userId: id,
      date,
      shift: setup.org.weekend.includes(weekdayOf(date)) ? null : shift,
      assignedBy: PEOPLE.manager.id,
      assignedAt: toInstant(now),
    })),
  );
  await insertEntries(db, entries);
}
