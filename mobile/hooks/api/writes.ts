import type { WriteBody } from '@workforce/core/api';
import type { IsoDate } from '@workforce/core/dates';
import type { AppConfig } from '@workforce/core/organisation';
import type { DayPlan } from '@workforce/core/plan';
import type { Punch } from '@workforce/core/punch';
import { useCallback, useMemo } from 'react';
import type { IconName } from '@/components/ui/icon';
import { useAccount } from '@/hooks/auth/use-account';
import { useSameWhileEqual } from '@/hooks/use-same-while-equal';
import type { Attachments, OutboxItem } from '@/offline/outbox';
import { usePhoneState } from '@/store';

/** One person's last known punches and plans, which unsent writes are laid over. */
export interface TimelineDraft {
  userId: string;
  config: AppConfig;
  punches: Map<string, Punch>;
  plans: Map<IsoDate, DayPlan>;
  /** The ids of punches, and the dates of plans, with a change that is still queued. */
  queued: Set<string>;
}

/** One kind of write. Its `op` and the shapes of its payload and local facts are stored, so they must stay readable. */
export interface Write<Payload extends WriteBody, Local = null, Result = unknown> {
  op: string;
  icon: IconName;
  path(payload: Payload, local: Local): string;
  /** For the queue, and for showing what a rejected item held. */
  describe(item: OutboxItem<Payload, Local, Result>, config: AppConfig): { title: string; detail?: string };
  /** Its effect on attendance. The draft may hold that effect already, since a reply can be lost. */
  amendTimeline?(draft: TimelineDraft, item: OutboxItem<Payload, Local, Result>): void;
}

export type AnyWrite = Write<WriteBody, unknown>;

/** Queued items, and sent ones that data read at `settledBefore` may not hold yet. */
function isUnreflected(item: OutboxItem, settledBefore: number): boolean {
  return item.state === 'queued' || (item.state === 'sent' && (item.settledOrder ?? 0) > settledBefore);
}

export function isItemOf<Payload extends WriteBody, Local, Result>(
  write: Write<Payload, Local, Result>,
  item: OutboxItem,
): item is OutboxItem<Payload, Local, Result> {
  return item.op === write.op;
}

export const useOutboxItems = (): readonly OutboxItem[] => usePhoneState(({ sync }) => sync.items);

/** The items to lay over a read, oldest first. */
export function useUnreflected({ settledBefore }: { settledBefore: number }): OutboxItem[] {
  const items = useOutboxItems();
  return useSameWhileEqual(
    useMemo(() => items.filter((item) => isUnreflected(item, settledBefore)), [items, settledBefore]),
  );
}

export type Enqueue = <Payload extends WriteBody, Local, Result>(
  write: Write<Payload, Local, Result>,
  content: { payload: NoInfer<Payload>; local: NoInfer<Local> } & Attachments,
) => Promise<void>;

/** The only way that a screen writes. Resolves once the write is on the phone's disk; rejects if it is not. */
export function useEnqueue(): Enqueue {
  const { outbox } = useAccount();
  return useCallback<Enqueue>(
    (write, { payload, local, ...attachments }) =>
      outbox.add({ op: write.op, path: write.path(payload, local), payload, local }, attachments),
    [outbox],
  );
}
