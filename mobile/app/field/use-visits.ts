import { indexById } from '@workforce/core/collections';
import { afterStep, type Visit, type VisitStep } from '@workforce/core/visits';
import { useMemo } from 'react';
import { type ReadStatus, useRead } from '@/hooks/api/reads';
import { isItemOf, useUnreflected } from '@/hooks/api/writes';
import type { OutboxItem } from '@/offline/outbox';
import { stepWrites } from './writes';

export const VISITS_PATH = '/visits';

const STEPS = Object.keys(stepWrites) as VisitStep[];

interface Known {
  visits: Map<string, Visit>;
  /** The visits with a step that is still queued. */
  queued: Set<string>;
}

function layOver<Step extends VisitStep>({ visits, queued }: Known, step: Step, item: OutboxItem): void {
  if (!isItemOf(stepWrites[step], item)) return;
  const visit = visits.get(item.local.visitId);
  if (!visit) return;
  visits.set(visit.id, afterStep(visit, step, item.payload));
  if (item.state === 'queued') queued.add(visit.id);
}

export function useVisits(): Known & { read: ReadStatus } {
  const read = useRead<{ visits: Visit[] }>(VISITS_PATH);
  const unreflected = useUnreflected(read);
  const { data } = read;
  const known = useMemo(() => {
    const draft = { visits: indexById(data?.visits ?? []), queued: new Set<string>() };
    for (const item of unreflected) for (const step of STEPS) layOver(draft, step, item);
    return draft;
  }, [data, unreflected]);
  return { ...known, read };
}
