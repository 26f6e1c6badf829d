import type { LocalDatabase, SqlConnection } from './local-database';

/** A JPEG. Its id is also its id on the server. */
export interface Photo {
  id: string;
  base64: string;
}

export const photoUri = ({ base64 }: Photo): string => `data:image/jpeg;base64,${base64}`;

/** Makes these the photos of one outbox item or draft. */
export async function holdPhotos(
  sql: SqlConnection,
  account: string,
  holder: string,
  photos: readonly Photo[],
): Promise<void> {
  await sql.runAsync(
    'DELETE FROM photos WHERE account = ? AND holder = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [account, holder, JSON.stringify(photos.map(({ id }) => id))],
  );
  for (const { id, base64 } of photos) {
    const insert = 'INSERT OR IGNORE INTO photos (account, holder, id, base64) VALUES (?, ?, ?, ?)';
    await sql.runAsync(insert, [account, holder, id, base64]);
  }
}

export async function releasePhotos(sql: SqlConnection, account: string, holders: string[]): Promise<void> {
  await sql.runAsync('DELETE FROM photos WHERE account = ? AND holder IN (SELECT value FROM json_each(?))', [
    account,
    JSON.stringify(holders),
  ]);
}

/** Photos stay in SQLite, and are read one holder at a time: the picker's own files may be cleared at any moment. */
export class PhotoStore {
  constructor(
    private readonly database: LocalDatabase,
    private readonly account: string,
  ) {}

  heldBy(holder: string): Promise<(Photo & { uploaded: number })[]> {
    return this.database.all(
      'SELECT id, base64, uploaded FROM photos WHERE account = ? AND holder = ? ORDER BY rowid',
      [this.account, holder],
    );
  }

  async find(id: string): Promise<Photo | null> {
    const query = 'SELECT id, base64 FROM photos WHERE account = ? AND id = ? LIMIT 1';
    const [photo] = await this.database.all<Photo>(query, [this.account, id]);
    return photo ?? null;
  }

  markUploaded(holder: string, id: string, uploaded: boolean): Promise<void> {
    const update = 'UPDATE photos SET uploaded = ? WHERE account = ? AND holder = ? AND id = ?';
    return this.database.run(update, [Number(uploaded), this.account, holder, id]);
  }
}
