import { randomUUID } from 'node:crypto';
import { addDays, MINUTE_MS, toInstant } from '@workforce/core/dates';
import { placeAmongSites } from '@workforce/core/geofence';
import { shiftWindow } from '@workforce/core/plan';
import { newPunch, type Punch, type PunchKind } from '@workforce/core/punch';
import { HISTORY_DAYS, isSampleAccount, type SampleContext, type Worker, WORKERS } from '../demo/cast';
import { loadEntries } from '../schedule/entries';
import { insertPunches } from './queries';

/** Minutes from the shift's start and end, taken in turn. Null is a day missed. */
const HABITS: ([arrival: number, departure: number] | null)[] = [
  [-6, 3],
  [-2, 1],
  [-9, 4],
  [14, 60],
  [-4, 2],
  [-1, 0],
  [-12, 7],
  [-3, 95],
  [-5, 2],
  [-7, 1],
  null,
  [-2, 5],
  [23, 6],
  [-8, 2],
  [0, 3],
  [-4, 38],
  [-10, 1],
];

function punchOf({ setup }: SampleContext, worker: Worker, kind: PunchKind, ms: number): Punch {
  const stray = ((ms / MINUTE_MS) % 7) / 20_000;
  const position = { lat: worker.site.lat + stray, lng: worker.site.lng - stray, accuracyM: 9 };
  return newPunch({
    id: randomUUID(),
    userId: worker.id,
    kind,
    at: toInstant(ms),
    source: 'self',
    receivedAt: toInstant(ms + 1000),
    ...placeAmongSites(position, setup.sites),
  });
}

export async function samplePunches(context: SampleContext): Promise<void> {
  const { db, setup, today, now } = context;
  const range = { from: addDays(today, -HISTORY_DAYS), to: today };
  for (const [workerIndex, worker] of WORKERS.entries()) {
    const entries = await loadEntries(context, [worker.id], range);
    const punches = entries.flatMap(({ date, shift }, dayIndex) => {
      const habit = HABITS[(dayIndex + workerIndex * 5) % HABITS.length];
      // The accounts that a newcomer tries start the day clocked out.
      if (!shift || !habit || (date === today && isSampleAccount(worker))) return [];
      const { start, end } = shiftWindow(date, shift, setup.org.timezone);
      return [
        punchOf(context, worker, 'in', start + habit[0] * MINUTE_MS),
        punchOf(context, worker, 'out', end + habit[1] * MINUTE_MS),
      ];
    });
    await insertPunches(
      db,
      punches.filter(({ at }) => at < toInstant(now)),
    );
  }
}
