import { HOUR_MS, MINUTE_MS, toInstant } from '@workforce/core/dates';
import { z } from 'zod';
import { loadClockState } from '../attendance/clock-state';
import { type SampleContext, WORKERS } from '../demo/cast';
import type { Feature } from '../feature';
import type { Context } from '../http/api';
import { instant, point } from '../http/fields';
import { againstRules } from '../http/refusal';
import { savePing } from './queries';
import { migrations } from './tables';

const KEPT_MS = 12 * HOUR_MS;

const pingSchema = z.object({ ...point, at: instant.optional() });

async function takePing(context: Context, ping: z.output<typeof pingSchema>): Promise<{ at: string }> {
  const { db, actor, now } = context;
  // A time in the future would outrank every later ping, and outlive the sweep.
  const takenAt = Math.min(ping.at ? Date.parse(ping.at) : now, now);
  const clock = await loadClockState(context, actor.id, now);
  if (clock.status !== 'in' || takenAt < clock.stay.start) {
    throw againstRules('not_clocked_in', 'A position is taken only while you are clocked in.');
  }
  const at = toInstant(takenAt);
  await savePing(db, { userId: actor.id, lat: ping.lat, lng: ping.lng, at });
  return { at };
}

async function samplePings(context: SampleContext): Promise<void> {
  for (const [index, { id, site }] of WORKERS.entries()) {
    const clock = await loadClockState(context, id, context.now);
    if (clock.status !== 'in') continue;
    const at = toInstant(Math.max(clock.stay.start, context.now - index * MINUTE_MS));
    const [lat, lng] = [site.lat + Math.sin(index) / 2000, site.lng + Math.cos(index) / 2000];
    await savePing(context.db, { userId: id, lat, lng, at });
  }
}

export const pingsFeature: Feature = {
  migrations,
  sample: samplePings,
  routes(api) {
    // Not `api.write`: a repeat is harmless anyway, and receipts would record each ping for ever.
    const schema = { summary: 'Share your position while clocked in', body: pingSchema };
    api.app.post<{ Body: z.output<typeof pingSchema> }>('/pings', { schema }, (request) =>
      api.database.write((db) => takePing(api.contextOf(request, db), request.body)),
    );
  },
  async sweep(database, now) {
    await database.write((db) =>
      db
        .deleteFrom('pings')
        .where('at', '<', toInstant(now - KEPT_MS))
        .execute(),
    );
  },
};
