import { i18n } from '@lingui/core';
import type { WriteBody } from '@workforce/core/api';
import type { DateRange } from '@workforce/core/dates';
import type { Shift } from '@workforce/core/organisation';
import {
  type Assignment,
  assignmentRota,
  type Clearing,
  clearingRota,
  dutyOn,
  type Repetition,
  repetitionRota,
  type Rota,
  withDuty,
} from '@workforce/core/rota';
import type { Write } from '@/hooks/api/writes';
import type { OutboxItem } from '@/offline/outbox';
import { formatDateRange, isolate, joinFacts } from '@/utils/format';
import { peopleCount } from './words';

/** The person's name, where the change is for only one. */
type Local = { name: string } | null;

export interface RotaWrite<Body> extends Write<Body & WriteBody, Local> {
  rotaOf(body: Body, shifts: readonly Shift[]): Rota;
}

function rotaWrite<Body extends DateRange>(
  op: string,
  path: string,
  rotaOf: RotaWrite<Body>['rotaOf'],
  titleOf: (body: Body, shifts: readonly Shift[]) => string,
): RotaWrite<Body> {
  return {
    op,
    icon: 'calendar-outline',
    rotaOf,
    path: () => path,
    describe: ({ payload, local }, { shifts }) => ({
      title: titleOf(payload, shifts),
      detail: joinFacts(
        local ? isolate(local.name) : peopleCount(rotaOf(payload, shifts).patterns.size),
        formatDateRange(payload),
      ),
    }),
    amendTimeline({ userId, config, plans, queued }, { payload, state }) {
      const rota = rotaOf(payload, config.shifts);
      for (const [date, plan] of plans) {
        const duty = dutyOn(rota, userId, date);
        if (!duty) continue;
        plans.set(date, withDuty(plan, duty));
        if (state === 'queued') queued.add(date);
      }
    },
  };
}

export const assignWrite = rotaWrite<Assignment>(
  'schedule.assign',
  '/schedule',
  assignmentRota,
  (body, shifts) => {
    const shift = shifts.find(({ id }) => id === body.shiftId);
    return shift ? i18n._('Assign {shift}', { shift: isolate(shift.name) }) : i18n._('Schedule change');
  },
);

export const clearWrite = rotaWrite<Clearing>('schedule.clear', '/schedule/clear', clearingRota, () =>
  i18n._('Clear schedule'),
);

export const repeatWrite = rotaWrite<Repetition>('schedule.repeat', '/schedule/repeat', repetitionRota, () =>
  i18n._('Copy week'),
);

export const ROTA_WRITES = [assignWrite, clearWrite, repeatWrite];

/** The change that an outbox item makes to the schedule, if it makes one. */
export function rotaOfItem({ op, payload }: OutboxItem, shifts: readonly Shift[]): Rota | undefined {
  const writes: RotaWrite<unknown>[] = ROTA_WRITES;
  return writes.find((write) => write.op === op)?.rotaOf(payload, shifts);
}
