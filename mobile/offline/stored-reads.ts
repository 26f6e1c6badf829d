import type { Refusal } from '@workforce/core/api';
import type { Failure } from './http';
import type { LocalDatabase } from './local-database';
import type { Outbox } from './outbox';
import type { ServerClient } from './server-client';

export interface Snapshot<Data> {
  data: Data;
  fetchedAt: number;
  /** The outbox's `settledCount` when the request left. Later settlements may be missing from the data. */
  settledBefore: number;
}

export class ReadError extends Error {
  constructor(readonly reason: Failure | Refusal) {
    super('The server could not be read');
  }

  get isRefusal(): boolean {
    return typeof this.reason !== 'string';
  }
}

/** The last answer to each GET, kept so that every screen opens offline. */
export class StoredReads {
  private closed = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly account: string,
    private readonly client: ServerClient,
    private readonly outbox: Outbox,
  ) {}

  async load<Data>(path: string): Promise<Snapshot<Data> | null> {
    return (await this.loadEach<Data>([path])).get(path) ?? null;
  }

  async loadEach<Data>(paths: readonly string[]): Promise<Map<string, Snapshot<Data>>> {
    if (paths.length === 0) return new Map();
    const rows = await this.database.all<Snapshot<string> & { path: string }>(
      `SELECT path, data, fetchedAt, settledBefore FROM reads
       WHERE account = ? AND path IN (SELECT value FROM json_each(?))`,
      [this.account, JSON.stringify(paths)],
    );
    return new Map(rows.map(({ path, ...row }) => [path, { ...row, data: JSON.parse(row.data) as Data }]));
  }

  async fetch<Data>(path: string): Promise<Snapshot<Data>> {
    const settledBefore = this.outbox.settledCount;
    const reply = await this.client.get<Data>(path);
    if (this.closed) throw new ReadError('signed_out');
    if (reply.outcome !== 'ok')
      throw new ReadError(reply.outcome === 'failed' ? reply.failure : reply.refusal);
    const fetchedAt = Date.now();
    const row = [this.account, path, fetchedAt, settledBefore, JSON.stringify(reply.body)];
    // A phone too full to keep the answer can still show it.
    await this.database
      .run(
        `INSERT INTO reads VALUES (?, ?, ?, ?, ?) ON CONFLICT DO UPDATE
         SET fetchedAt = excluded.fetchedAt, settledBefore = excluded.settledBefore, data = excluded.data
         WHERE excluded.settledBefore >= settledBefore`,
        row,
      )
      .catch(() => undefined);
    return { data: reply.body, fetchedAt, settledBefore };
  }

  /** For signing out: nothing read from the server stays on the phone. */
  erase(): Promise<void> {
    this.closed = true;
    return this.database.run('DELETE FROM reads WHERE account = ?', [this.account]);
  }
}
