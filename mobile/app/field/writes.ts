import { i18n } from '@lingui/core';
import type { StepBodies, Visit, VisitStep } from '@workforce/core/visits';
import { newId } from '@/device/ids';
import { useEnqueue, type Write } from '@/hooks/api/writes';
import type { Photo } from '@/offline/photos';
import { formatDateTime, isolate, joinFacts } from '@/utils/format';

export interface StepFacts {
  visitId: string;
  customer: string;
}

export type StepWrite<Step extends VisitStep> = Write<StepBodies[Step], StepFacts>;

function stepWrite<Step extends VisitStep>(
  step: Step,
  title: () => string,
  content: (body: StepBodies[Step], zone: string) => string,
): StepWrite<Step> {
  return {
    op: `visit.${step}`,
    icon: 'map-outline',
    path: (_, { visitId }) => `/visits/${visitId}/${step}`,
    describe: ({ payload, local }, { org }) => ({
      title: title(),
      detail: joinFacts(isolate(local.customer), content(payload, org.timezone)),
    }),
  };
}

export const stepWrites: { [Step in VisitStep]: StepWrite<Step> } = {
  'check-in': stepWrite(
    'check-in',
    () => i18n._('Visit check-in'),
    ({ at }, zone) => formatDateTime(at, zone),
  ),
  notes: stepWrite(
    'notes',
    () => i18n._('Visit notes'),
    ({ notes }) => isolate(notes),
  ),
  'check-out': stepWrite(
    'check-out',
    () => i18n._('Visit check-out'),
    ({ at, outcome }, zone) => joinFacts(formatDateTime(at, zone), isolate(outcome)),
  ),
  skip: stepWrite(
    'skip',
    () => i18n._('Skipped visit'),
    ({ reason }) => isolate(reason),
  ),
};

/** A visit has one draft at most: its check-in's, and later its check-out's. */
export const draftKeyOf = (visitId: string): string => `visit ${visitId}`;

type TakeStep = <Step extends VisitStep>(
  step: Step,
  content: Omit<StepBodies[Step], 'id'>,
  photos?: readonly Photo[],
) => Promise<void>;

export function useTakeStep({ id: visitId, customer }: Visit): TakeStep {
  const enqueue = useEnqueue();
  return (step, content, photos) =>
    enqueue(stepWrites[step], {
      payload: { ...content, id: newId() } as StepBodies[typeof step],
      local: { visitId, customer },
      photos,
      endsDraft: step === 'notes' ? undefined : draftKeyOf(visitId),
    });
}
