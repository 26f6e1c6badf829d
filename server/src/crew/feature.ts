import { leadsPeople } from '@workforce/core/organisation';
import { personRangeQuery } from '../attendance/feature';
import type { Feature } from '../feature';
import type { Context } from '../http/api';
import { checkedRange } from '../http/fields';
import { forbidden } from '../http/refusal';
import { reportsOf, requireSight } from '../people/access';
import { crewPunchSchema, punchCrew } from './crew-punch';
import { loadCrew, loadSkippedPunches } from './queries';
import { sampleCrew } from './sample';
import { migrations } from './tables';

function requireLeader({ actor }: Context): void {
  if (!leadsPeople(actor)) throw forbidden('Only supervisors and managers have a crew.');
}

export const crewFeature: Feature = {
  migrations,
  sample: sampleCrew,
  routes(api) {
    api.read('/crew', { summary: 'Read where your reports stand now' }, async (context) => {
      requireLeader(context);
      const active = (await reportsOf(context)).filter((user) => user.active);
      return loadCrew(context, active);
    });

    api.write('/crew/punches', { summary: 'Clock reports in or out', body: crewPunchSchema }, (context) => {
      requireLeader(context);
      return punchCrew(context, context.body);
    });

    const skippedRoute = {
      summary: 'List the crew punches that skipped one person',
      query: personRangeQuery,
    };
    api.read('/crew/skipped', skippedRoute, async (context) => {
      const userId = context.query.userId ?? context.actor.id;
      await requireSight(context, userId);
      return { skipped: await loadSkippedPunches(context, userId, checkedRange(context.query)) };
    });
  },
};
