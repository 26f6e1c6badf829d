import { LIMITS } from '@workforce/core/limits';
import { assignmentRota, clearingRota, repetitionRota, WEEKDAYS } from '@workforce/core/rota';
import { z } from 'zod';
import type { Api, Context } from '../http/api';
import { date, uuid, weekday } from '../http/fields';
import { invalidField, notFound } from '../http/refusal';
import { listShifts } from '../organisation/queries';
import { applyRota } from './apply-rota';

function onePerPerson<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z
    .array(item)
    .min(1, 'must name at least one person')
    .max(LIMITS.peoplePerCall, `a call may name at most ${LIMITS.peoplePerCall} people`);
}

const period = z.object({ id: uuid, from: date, to: date });
const clearing = period.extend({ userIds: onePerPerson(uuid) });
const assignment = clearing.extend({
  shiftId: uuid.nullable().default(null),
  offWeekdays: z.array(weekday).max(WEEKDAYS.length).default([]),
});
const weekPattern = z.array(z.union([z.int().min(0), z.literal('off'), z.null()])).length(WEEKDAYS.length);
const repetition = period.extend({
  shiftIds: z.array(uuid).max(LIMITS.peoplePerCall),
  people: onePerPerson(z.object({ userId: uuid, week: weekPattern })),
});

function requireShift({ setup }: Context, shiftId: string): void {
  if (!setup.shifts.some(({ id }) => id === shiftId)) throw notFound('shift');
}

/** The request's own copy of the shifts was read before its turn to write, and may be out of date. */
async function withCurrentShifts<Given extends Context>(context: Given): Promise<Given> {
  return { ...context, setup: { ...context.setup, shifts: await listShifts(context.db) } };
}

export function scheduleWrites(api: Api): void {
  api.write('/schedule', { summary: 'Assign a shift and off days', body: assignment }, async (given) => {
    const context = await withCurrentShifts(given);
    const { body, setup } = context;
    if (body.shiftId) requireShift(context, body.shiftId);
    else if (new Set(body.offWeekdays).size < WEEKDAYS.length) {
      throw invalidField('shiftId', 'is needed unless all seven weekdays are off');
    }
    return applyRota(context, assignmentRota(body, setup.shifts));
  });

  api.write('/schedule/clear', { summary: 'Leave days unscheduled', body: clearing }, (context) =>
    applyRota(context, clearingRota(context.body)),
  );

  api.write('/schedule/repeat', { summary: 'Repeat each person’s week', body: repetition }, async (given) => {
    const context = await withCurrentShifts(given);
    const { body, setup } = context;
    for (const shiftId of body.shiftIds) requireShift(context, shiftId);
    const days = body.people.flatMap(({ week }) => week);
    if (days.some((day) => typeof day === 'number' && day >= body.shiftIds.length)) {
      throw invalidField('people', 'a week names a place that shiftIds does not have');
    }
    const rota = repetitionRota(body, setup.shifts);
    if (rota.patterns.size < body.people.length) throw invalidField('people', 'must name each person once');
    return applyRota(context, rota);
  });
}
