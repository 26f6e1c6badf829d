import { i18n } from '@lingui/core';
import { compareText, indexById } from '@workforce/core/collections';
import type { Instant } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import {
  isFinished,
  mayTakeStep,
  type Meeting,
  MEETING_STEPS,
  type Task,
  TASK_STEPS,
} from '@workforce/core/tasks';
import { useMemo } from 'react';
import { type ReadStatus, useRead } from '@/hooks/api/reads';
import { isItemOf, useUnreflected } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import type { OutboxItem } from '@/offline/outbox';
import { type Kind, meetingWrite, type Step, stepWrite, taskWrite } from './writes';

/** Tasks and meetings share one list and one detail sheet. */
export type Entry = Task | Meeting;

export const isTask = (entry: Entry): entry is Task => 'deadline' in entry;

export const authorOf = (entry: Entry): string => (isTask(entry) ? entry.creatorId : entry.organizerId);

const momentOf = (entry: Entry): Instant => (isTask(entry) ? entry.deadline : entry.start);

export function stepsOpenTo(entry: Entry, userId: string): Step[] {
  if (isFinished(entry.status)) return [];
  if (!isTask(entry)) return entry.organizerId === userId ? [...MEETING_STEPS] : [];
  return TASK_STEPS.filter((step) => step !== entry.status && mayTakeStep(entry, step, userId));
}

export function stepLabel(entry: Entry, step: Step): string {
  if (step === 'in_progress') return i18n._('Start task');
  if (step === 'cancelled') return isTask(entry) ? i18n._('Cancel task') : i18n._('Cancel meeting');
  return isTask(entry) ? i18n._('Complete task') : i18n._('Complete meeting');
}

function createdBy(item: OutboxItem, kind: Kind, { id, name }: Person): Entry | null {
  if (kind === 'tasks' && isItemOf(taskWrite, item)) {
    return {
      ...item.payload,
      ...item.local,
      creatorId: id,
      creatorName: name,
      status: 'open',
      outcome: null,
    };
  }
  if (kind === 'meetings' && isItemOf(meetingWrite, item)) {
    return {
      ...item.payload,
      ...item.local,
      organizerId: id,
      organizerName: name,
      status: 'scheduled',
      outcome: null,
    };
  }
  return null;
}

/** Unfinished ones first, soonest on top; then finished ones, latest on top. */
function inListOrder(a: Entry, b: Entry): number {
  const finished = Number(isFinished(a.status)) - Number(isFinished(b.status));
  return finished || compareText(momentOf(a), momentOf(b)) * (isFinished(a.status) ? -1 : 1);
}

/** The server's list, with this phone's unsent writes laid over it. */
export function useEntries(kind: Kind): { entries: Entry[]; queued: ReadonlySet<string>; read: ReadStatus } {
  const { user } = useConfig();
  const read = useRead<Partial<Record<Kind, Entry[]>>>(`/${kind}`);
  const unreflected = useUnreflected(read);
  const stored = read.data?.[kind];

  const known = useMemo(() => {
    const entries = indexById(stored ?? []);
    const queued = new Set<string>();
    for (const item of unreflected) {
      const created = createdBy(item, kind, user);
      if (created && !entries.has(created.id)) entries.set(created.id, created);
      if (created && item.state === 'queued') queued.add(created.id);
      if (!isItemOf(stepWrite, item)) continue;
      const target = entries.get(item.local.targetId);
      if (!target || isFinished(target.status)) continue;
      const { status, outcome } = item.payload;
      // `stepsOpenTo` offered only steps of the target's own kind.
      entries.set(target.id, { ...target, status, outcome: outcome || null } as Entry);
      if (item.state === 'queued') queued.add(target.id);
    }
    return { entries: [...entries.values()].sort(inListOrder), queued };
  }, [stored, unreflected, kind, user]);
  return { ...known, read };
}
