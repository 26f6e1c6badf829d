import type { Feature } from '../feature';
import { ownPunchSchema, takeOwnPunch } from './own-punch';
import { samplePunches } from './sample';
import { migrations } from './tables';

export const punchesFeature: Feature = {
  migrations,
  sample: samplePunches,
  routes(api) {
    api.write('/punches', { summary: 'Clock in or out', body: ownPunchSchema }, (context) =>
      takeOwnPunch(context, context.body),
    );
  },
};
