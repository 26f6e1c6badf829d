import type { Receipted } from '@workforce/core/api';
import { MINUTE_MS, SECOND_MS, toInstant } from '@workforce/core/dates';
import { failed, type Reply } from './http';
import type { AnsweredItem, Outbox, OutboxItem } from './outbox';
import type { PhotoStore } from './photos';
import type { ServerClient } from './server-client';

const FIRST_RETRIES_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];
const LATER_RETRIES_MS = 10 * MINUTE_MS;
const TOO_MANY_REQUESTS = 429;
const LONG_QUEUE = 20;

export interface DrainStatus {
  sending: boolean;
  nextTryAt: number | null;
}

interface DrainerOptions {
  outbox: Outbox;
  photos: PhotoStore;
  client: ServerClient;
  onStatus: (status: DrainStatus) => void;
}

const slowDownIsRetry = <Body>(reply: Reply<Body>): Reply<Body> =>
  reply.outcome === 'refused' && reply.status === TOO_MANY_REQUESTS ? failed('server_busy') : reply;

/**
 * The items whose answers are stored together. A commit costs more than a request, so a long queue shares them.
 * If the app is killed first, those items are sent again, which is harmless.
 */
function nextBatch({ items }: Outbox): OutboxItem[] {
  const queued = items.filter(({ state }) => state === 'queued');
  return queued.slice(0, queued.length > LONG_QUEUE ? LONG_QUEUE : 1);
}

/** Sends the outbox in order, one item at a time, and never gives up on one. */
export class Drainer {
  private running: Promise<void> | null = null;
  private askedAgain = false;
  private stopped = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: DrainerOptions) {}

  /** Tries now, whatever the backoff. Resolves when the queue is empty or its head must wait. */
  drain(): Promise<void> {
    this.askedAgain = true;
    return (this.running ??= this.run());
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retryTimer);
  }

  private async run(): Promise<void> {
    const { outbox, onStatus } = this.options;
    clearTimeout(this.retryTimer);
    onStatus({ sending: true, nextTryAt: null });
    // A reconnection during a try that is doomed to time out still gets its own try.
    do {
      this.askedAgain = false;
      // If the phone cannot record an answer, the item stays queued, and sending it again is harmless.
      await this.sendQueued().catch(() => undefined);
    } while (this.askedAgain);
    this.running = null;
    if (this.stopped) return;

    const waiting = outbox.nextQueued();
    const delay = waiting && (FIRST_RETRIES_MS[Math.max(0, waiting.tries - 1)] ?? LATER_RETRIES_MS);
    if (delay) this.retryTimer = setTimeout(() => void this.drain(), delay);
    onStatus({ sending: false, nextTryAt: delay ? Date.now() + delay : null });
  }

  private async sendQueued(): Promise<void> {
    const { outbox } = this.options;
    while (outbox.nextQueued() && !this.stopped) {
      const answered: AnsweredItem[] = [];
      for (const item of nextBatch(outbox)) {
        const reply = await this.deliver(item);
        if (this.stopped) return;
        if (reply.outcome === 'failed') {
          await outbox.settle(answered);
          return outbox.noteFailure(item, reply.failure);
        }
        if (reply.outcome === 'ok') answered.push({ ...item, state: 'sent', answer: reply.body });
        else answered.push({ ...item, state: 'rejected', answer: reply.refusal });
      }
      await outbox.settle(answered);
    }
  }

  private async deliver(item: OutboxItem): Promise<Reply<Receipted>> {
    const { client, photos } = this.options;
    const held = await photos.heldBy(item.id);
    for (const photo of held.filter(({ uploaded }) => !uploaded)) {
      const upload = slowDownIsRetry(await client.upload(photo));
      if (upload.outcome === 'failed') return upload;
      // After a refused photo the write still goes: the server may take it without.
      if (upload.outcome === 'ok') await photos.markUploaded(item.id, photo.id, true);
    }

    const body = { ...item.payload, sentAt: toInstant(Date.now()) };
    const reply = slowDownIsRetry(await client.post<Receipted>(item.path, body));
    if (reply.outcome === 'ok' && reply.body.receipt !== item.id) return failed('not_our_server');

    const uploadedEarlier = held.filter(({ uploaded }) => uploaded);
    if (reply.outcome === 'refused' && reply.refusal.missingMedia && uploadedEarlier.length > 0) {
      for (const { id } of held) await photos.markUploaded(item.id, id, false);
      return this.deliver(item);
    }
    return reply;
  }
}
