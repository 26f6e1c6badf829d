import { balanceOf, type LeaveBalance, type LeaveOverview, yearOf } from '@workforce/core/leave';
import { LIMITS } from '@workforce/core/limits';
import { dateInZone } from '@workforce/core/zone';
import { z } from 'zod';
import { upsert } from '../database/upsert';
import type { Feature } from '../feature';
import { adminResource } from '../http/admin-resource';
import type { Api, Context } from '../http/api';
import { date, name, note, uuid } from '../http/fields';
import { againstRules, invalidField } from '../http/refusal';
import { requireSight } from '../people/access';
import { listLeaveTypes, loadLedger, overviewOf } from './queries';
import { requestLeave } from './request-leave';
import { sampleLeave } from './sample';
import { migrations } from './tables';

const year = z.coerce.number().int().min(1969).max(2999);
const dayCount = z.number().min(0).max(LIMITS.rangeDays).multipleOf(0.5, 'must be whole or half days');

const leaveSchema = z.object({
  id: uuid,
  leaveTypeId: uuid,
  start: date,
  end: date,
  halfDay: z.boolean().default(false),
  reason: note.default(''),
});

/** A null `entitled` returns the person to the type's yearly days. */
const entitlementSchema = z.object({ userId: uuid, leaveTypeId: uuid, year, entitled: dayCount.nullable() });

async function readLeave(context: Context, userId: string, asked?: number): Promise<LeaveOverview> {
  await requireSight(context, userId);
  const ledger = await loadLedger(context.db, userId, asked ? { first: asked, last: asked } : undefined);
  return overviewOf(ledger, asked ?? yearOf(dateInZone(context.now, context.setup.org.timezone)));
}

async function setEntitlement(
  context: Context,
  { entitled, ...key }: z.output<typeof entitlementSchema>,
): Promise<LeaveBalance> {
  const { db } = context;
  const ledger = await readLeave(context, key.userId, key.year);
  const type = ledger.types.find(({ id }) => id === key.leaveTypeId);
  if (!type) throw invalidField('leaveTypeId', 'there is no such leave type');
  const balance = { ...balanceOf(ledger, type, key.year), entitled: entitled ?? type.yearlyDays };
  const taken = balance.used + balance.pending;
  if (balance.entitled < taken) {
    throw againstRules('below_taken', `Days already used or pending: ${taken}.`, { field: 'entitled' });
  }
  await db
    .deleteFrom('leaveEntitlements')
    .where((eb) => eb.and(key))
    .execute();
  if (entitled !== null) {
    await db
      .insertInto('leaveEntitlements')
      .values({ ...key, entitled })
      .execute();
  }
  return balance;
}

function adminRoutes(api: Api): void {
  adminResource(api, {
    kind: 'leave-types',
    noun: 'leave type',
    schema: z.object({ name_en: name, name_ar: name, yearlyDays: dayCount }),
    list: listLeaveTypes,
    save: ({ db }, type) => upsert(db, 'leaveTypes', type),
    usedBy: [['leavePeriods', 'leaveTypeId', 'leave requests']],
    remove: ({ db }, { id }) => db.deleteFrom('leaveTypes').where('id', '=', id).execute(),
  });

  const readRoute = {
    summary: 'Read one person’s entitlements and balances for a year',
    query: z.object({ userId: uuid, year }),
  };
  api.read('/admin/entitlements', readRoute, (context) =>
    readLeave(context, context.query.userId, context.query.year),
  );

  const setRoute = { summary: 'Set one person’s entitlement for a year', body: entitlementSchema };
  api.configure('PUT', '/admin/entitlements', setRoute, (context) => setEntitlement(context, context.body));
}

export const leaveFeature: Feature = {
  migrations,
  sample: sampleLeave,
  routes(api) {
    const readRoute = {
      summary: 'Read your leave balances and requests',
      query: z.object({ year: year.optional() }),
    };
    api.read('/leave', readRoute, (context) => readLeave(context, context.actor.id, context.query.year));
    api.write('/leave', { summary: 'Request leave', body: leaveSchema }, (context) =>
      requestLeave(context, context.body),
    );
    adminRoutes(api);
  },
};
