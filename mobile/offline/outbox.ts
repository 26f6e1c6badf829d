import type { Refusal, WriteBody } from '@workforce/core/api';
import { indexById } from '@workforce/core/collections';
import { putDraft } from './drafts';
import type { Failure } from './http';
import type { LocalDatabase } from './local-database';
import { holdPhotos, type Photo, releasePhotos } from './photos';
import { putSetting, Settings } from './settings';

type Settlement<Result = unknown> =
  { state: 'sent'; answer: Result } | { state: 'rejected'; answer: Refusal };

interface Content<Payload, Local> {
  op: string;
  path: string;
  payload: Payload;
  /** What screens need in order to show the item, such as names. It is never sent. */
  local: Local;
}

export type OutboxItem<Payload extends WriteBody = WriteBody, Local = unknown, Result = unknown> = Content<
  Payload,
  Local
> & {
  id: string;
  createdAt: number;
  tries: number;
  lastError: Failure | null;
  /** Counts settlements, so that a read can tell which of them it already reflects without trusting a clock. */
  settledOrder: number | null;
} & ({ state: 'queued'; answer: null } | Settlement<Result>);

export type AnsweredItem = Exclude<OutboxItem, { state: 'queued' }>;

export interface Attachments {
  photos?: readonly Photo[];
  /** A draft that this item completes. It is removed in the same transaction. */
  endsDraft?: string;
}

type Row = Omit<OutboxItem, 'payload' | 'local' | 'answer'> & Record<'payload' | 'local' | 'answer', string>;

const SETTLED_COUNT = 'settledCount';

/** One account's writes, oldest first. SQLite is the truth; `items` changes only after it has. */
export class Outbox {
  private readonly listeners = new Set<(changed: OutboxItem | null) => void>();

  private constructor(
    private readonly database: LocalDatabase,
    private readonly account: string,
    public items: readonly OutboxItem[],
    public settledCount: number,
  ) {}

  static async open(database: LocalDatabase, account: string): Promise<Outbox> {
    const rows = await database.all<Row>(
      `SELECT id, op, path, payload, local, createdAt, state, tries, lastError, answer, settledOrder
       FROM outbox WHERE account = ? ORDER BY position`,
      [account],
    );
    const items = rows.map(
      (row) =>
        ({
          ...row,
          payload: JSON.parse(row.payload),
          local: JSON.parse(row.local),
          answer: JSON.parse(row.answer),
        }) as OutboxItem,
    );
    return new Outbox(
      database,
      account,
      items,
      (await new Settings(database, account).get<number>(SETTLED_COUNT)) ?? 0,
    );
  }

  /** The listener gets the item that was added or changed, or null after a removal. */
  subscribe(listener: (changed: OutboxItem | null) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  nextQueued(): OutboxItem | undefined {
    return this.items.find(({ state }) => state === 'queued');
  }

  async add(content: Content<WriteBody, unknown>, { photos, endsDraft }: Attachments = {}): Promise<void> {
    const { op, path, payload, local } = content;
    const { id } = payload;
    const createdAt = Date.now();
    await this.database.transaction(async (sql) => {
      await sql.runAsync(
        `INSERT INTO outbox (id, account, op, path, payload, local, createdAt, state, tries, answer)
         VALUES (?, ?, ?, ?, ?, ?, ?, 'queued', 0, 'null')`,
        [id, this.account, op, path, JSON.stringify(payload), JSON.stringify(local ?? null), createdAt],
      );
      if (photos) await holdPhotos(sql, this.account, id, photos);
      if (endsDraft) await putDraft(sql, this.account, endsDraft);
    });
    const untried = { state: 'queued', answer: null, tries: 0, lastError: null, settledOrder: null } as const;
    const item = { ...content, ...untried, id, createdAt };
    this.publish([...this.items, item], item);
  }

  async noteFailure(item: OutboxItem, lastError: Failure): Promise<void> {
    await this.database.run('UPDATE outbox SET tries = tries + 1, lastError = ? WHERE id = ?', [
      lastError,
      item.id,
    ]);
    this.replace([{ ...item, tries: item.tries + 1, lastError }]);
  }

  async settle(answered: readonly AnsweredItem[]): Promise<void> {
    if (answered.length === 0) return;
    const settled = answered.map((item, index) => ({ ...item, settledOrder: this.settledCount + index + 1 }));
    const settledCount = this.settledCount + settled.length;
    await this.database.transaction(async (sql) => {
      for (const { id, state, answer, settledOrder } of settled) {
        await sql.runAsync(
          'UPDATE outbox SET state = ?, answer = ?, settledAt = ?, settledOrder = ? WHERE id = ?',
          [state, JSON.stringify(answer), Date.now(), settledOrder, id],
        );
      }
      await putSetting(sql, this.account, SETTLED_COUNT, settledCount);
      const sentIds = settled.filter(({ state }) => state === 'sent').map(({ id }) => id);
      await releasePhotos(sql, this.account, sentIds);
    });
    this.settledCount = settledCount;
    this.replace(settled);
  }

  /** Removes a rejected item. A queued one can never be removed. */
  async dismiss(id: string): Promise<void> {
    if (!this.items.some((item) => item.id === id && item.state === 'rejected')) return;
    await this.database.transaction(async (sql) => {
      await sql.runAsync('DELETE FROM outbox WHERE id = ?', [id]);
      await releasePhotos(sql, this.account, [id]);
    });
    this.publish(
      this.items.filter((item) => item.id !== id),
      null,
    );
  }

  /** Drops items sent before the moment, together with the stored reads that still lean on them. */
  async forgetSentBefore(moment: number): Promise<void> {
    const lastOrder = await this.database.transaction(async (sql) => {
      const sent = "FROM outbox WHERE account = ? AND state = 'sent'";
      const [found] = await sql.getAllAsync<{ last: number | null }>(
        `SELECT max(settledOrder) AS last ${sent} AND settledAt < ?`,
        [this.account, moment],
      );
      if (!found?.last) return null;
      await sql.runAsync(`DELETE ${sent} AND settledOrder <= ?`, [this.account, found.last]);
      await sql.runAsync('DELETE FROM reads WHERE account = ? AND settledBefore < ?', [
        this.account,
        found.last,
      ]);
      return found.last;
    });
    if (lastOrder === null) return;
    this.publish(
      this.items.filter((item) => item.state !== 'sent' || (item.settledOrder ?? 0) > lastOrder),
      null,
    );
  }

  private replace(changed: readonly OutboxItem[]): void {
    const byId = indexById(changed);
    this.publish(
      this.items.map((item) => byId.get(item.id) ?? item),
      ...changed,
    );
  }

  private publish(items: readonly OutboxItem[], ...changed: (OutboxItem | null)[]): void {
    this.items = items;
    for (const item of changed) for (const listener of this.listeners) listener(item);
  }
}
