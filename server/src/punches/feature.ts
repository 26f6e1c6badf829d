import { z } from 'zod';
import type { Feature } from '../feature';
import { idParams } from '../http/fields';
import {
  addManualPunch,
  editPunch,
  editPunchSchema,
  manualPunchSchema,
  voidPunch,
  voidPunchSchema,
} from './manual-punch';
import { ownPunchSchema, takeOwnPunch } from './own-punch';
import { samplePunches } from './sample';
import { migrations } from './tables';

const punchSchema = z.discriminatedUnion('source', [ownPunchSchema, manualPunchSchema], {
  error: ({ code }) => (code === 'invalid_union' ? 'must be "self" or "manual"' : undefined),
});

export const punchesFeature: Feature = {
  migrations,
  sample: samplePunches,
  routes(api) {
    api.write(
      '/punches',
      { summary: 'Clock in or out, or enter a manual punch', body: punchSchema },
      (context) =>
        context.body.source === 'manual'
          ? addManualPunch(context, context.body)
          : takeOwnPunch(context, context.body),
    );
    api.write(
      '/punches/:id/edit',
      { summary: 'Edit a manual punch', params: idParams, body: editPunchSchema },
      (context) => editPunch(context, context.params.id, context.body),
    );
    api.write(
      '/punches/:id/void',
      { summary: 'Void a manual, crew or flagged punch', params: idParams, body: voidPunchSchema },
      (context) => voidPunch(context, context.params.id, context.body),
    );
  },
};
