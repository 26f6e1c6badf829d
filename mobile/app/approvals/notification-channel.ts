import { SECOND_MS } from '@workforce/core/dates';
import type { Outbox } from '@/offline/outbox';

export type NotificationEvent =
  /** Writes that had to wait have reached the server. */
  | { type: 'synced'; count: number }
  | { type: 'refused' }
  /** The number of approvals that wait has risen to `count`. */
  | { type: 'approvals'; count: number };

export interface NotificationChannel {
  /** Returns the function that unsubscribes. */
  subscribe(handler: (event: NotificationEvent) => void): () => void;
  notify(event: NotificationEvent): void;
}

/** It makes no network calls. */
export function localChannel(): NotificationChannel {
  const handlers = new Set<(event: NotificationEvent) => void>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    notify: (event) => handlers.forEach((handler) => handler(event)),
  };
}

/** A write that goes through sooner is no news. */
const NOTABLE_WAIT_MS = 10 * SECOND_MS;

/** One event when the queue has emptied. A refusal outranks whatever was sent beside it. */
export function notifyOfSyncResults(outbox: Outbox, channel: NotificationChannel): () => void {
  let sentLate = 0;
  let refused = false;
  return outbox.subscribe((item) => {
    if (!item || item.state === 'queued') return;
    if (item.state === 'rejected') refused = true;
    else if (item.tries > 0 || Date.now() - item.createdAt > NOTABLE_WAIT_MS) sentLate += 1;
    if (outbox.nextQueued()) return;
    if (refused) channel.notify({ type: 'refused' });
    else if (sentLate > 0) channel.notify({ type: 'synced', count: sentLate });
    sentLate = 0;
    refused = false;
  });
}
