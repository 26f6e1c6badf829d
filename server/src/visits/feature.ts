import { indexById } from '@workforce/core/collections';
import { addDays } from '@workforce/core/dates';
import { dateInZone } from '@workforce/core/zone';
import type { Feature } from '../feature';
import { forbidden } from '../http/refusal';
import { visitAdminRoutes } from './admin';
import { listVisits, visitsUnderWay } from './queries';
import { sampleVisits } from './sample';
import { stepRoutes } from './steps';
import { migrations } from './tables';

/** So that My Day still opens after a week with no signal. */
const DAYS_AHEAD = 7;

export const visitsFeature: Feature = {
  migrations,
  sample: sampleVisits,
  routes(api) {
    const summary = 'List your visits from yesterday to a week ahead, and any still in progress';
    api.read('/visits', { summary }, async ({ db, actor, setup, now }) => {
      if (!actor.isFieldEngineer) throw forbidden('Only field engineers have visits.');
      const today = dateInZone(now, setup.org.timezone);
      const near = await listVisits(
        db,
        { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD) },
        actor.id,
      );
      return { visits: [...indexById([...near, ...(await visitsUnderWay(db, actor.id))]).values()] };
    });
    stepRoutes(api);
    visitAdminRoutes(api);
  },
};
