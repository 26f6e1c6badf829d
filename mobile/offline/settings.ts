import type { LocalDatabase, SqlConnection } from './local-database';

/** The owner of settings that belong to the phone, and to no account. */
export const THIS_PHONE = '';

export async function putSetting(
  sql: SqlConnection,
  account: string,
  key: string,
  value: unknown,
): Promise<void> {
  if (value === undefined)
    await sql.runAsync('DELETE FROM settings WHERE account = ? AND key = ?', [account, key]);
  else
    await sql.runAsync('INSERT OR REPLACE INTO settings VALUES (?, ?, ?)', [
      account,
      key,
      JSON.stringify(value),
    ]);
}

/** Small JSON values by name, for one account or for the phone. */
export class Settings {
  constructor(
    private readonly database: LocalDatabase,
    private readonly account: string,
  ) {}

  async get<Value>(key: string): Promise<Value | undefined> {
    const [row] = await this.database.all<{ value: string }>(
      'SELECT value FROM settings WHERE account = ? AND key = ?',
      [this.account, key],
    );
    return row && (JSON.parse(row.value) as Value);
  }

  async all(): Promise<Record<string, unknown>> {
    const rows = await this.database.all<{ key: string; value: string }>(
      'SELECT key, value FROM settings WHERE account = ?',
      [this.account],
    );
    return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  }

  /** `undefined` removes the setting. */
  set(key: string, value: unknown): Promise<void> {
    return this.database.transaction((sql) => putSetting(sql, this.account, key, value));
  }
}
