import { type IsoDate, monthOf, toInstant } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import { type Selfie, type SelfieList, verdictApplies, type VerdictBody } from '@workforce/core/selfies';
import { useMemo } from 'react';
import { newId } from '@/device/ids';
import { type Read, useRead } from '@/hooks/api/reads';
import { isItemOf, useEnqueue, useUnreflected } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import type { OutboxItem } from '@/offline/outbox';
import { verdictWrite } from './verdict-write';

export interface ShownSelfie extends Selfie {
  /** Its verdict has not reached the server yet. */
  queued?: boolean;
}

export const PENDING_PATH = '/selfies/pending';

export function monthPath(date: IsoDate, userId: string): string {
  const { from, to } = monthOf(date);
  return `/selfies?from=${from}&to=${to}&userId=${userId}`;
}

function withVerdicts(
  selfies: readonly Selfie[],
  items: readonly OutboxItem[],
  reviewer: Person,
): ShownSelfie[] {
  const shown = new Map<string, ShownSelfie>(selfies.map((selfie) => [selfie.punchId, selfie]));
  for (const item of items) {
    if (!isItemOf(verdictWrite, item)) continue;
    const { verdict, reason = null } = item.payload;
    const review = { verdict, reason, reviewer, at: toInstant(item.createdAt) };
    for (const id of item.payload.punchIds) {
      const selfie = shown.get(id);
      if (selfie && verdictApplies(selfie.review?.verdict ?? null, item.payload)) {
        shown.set(id, { ...selfie, review, queued: item.state === 'queued' });
      }
    }
  }
  return [...shown.values()];
}

/** The server's list, with this phone's unsent verdicts laid over it. */
export function useSelfies(path: string): { selfies: ShownSelfie[]; read: Read<SelfieList> } {
  const { user } = useConfig();
  const read = useRead<SelfieList>(path);
  const items = useUnreflected(read);
  const selfies = useMemo(
    () => withVerdicts(read.data?.selfies ?? [], items, user),
    [read.data, items, user],
  );
  return { selfies, read };
}

export type Judge = (
  selfies: readonly Selfie[],
  decision: Pick<VerdictBody, 'verdict' | 'reason'>,
) => Promise<void>;

export function useJudge(): Judge {
  const enqueue = useEnqueue();
  return (selfies, decision) =>
    enqueue(verdictWrite, {
      payload: {
        id: newId(),
        punchIds: selfies.map(({ punchId }) => punchId),
        revise: selfies.every(({ review }) => review !== null),
        ...decision,
      },
      local: { names: [...new Set(selfies.map(({ person }) => person.name))] },
    });
}
