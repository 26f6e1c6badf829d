import type { LocalDatabase, SqlConnection } from './local-database';
import { holdPhotos, type Photo, PhotoStore } from './photos';
import { putSetting, Settings } from './settings';

export interface Draft<Value> {
  value: Value;
  photos: Photo[];
}

const storedName = (key: string): string => `draft:${key}`;

export async function putDraft(
  sql: SqlConnection,
  account: string,
  key: string,
  draft?: Draft<unknown>,
): Promise<void> {
  await putSetting(sql, account, storedName(key), draft?.value);
  await holdPhotos(sql, account, storedName(key), draft?.photos ?? []);
}

/** Unfinished work, with its photos, that must survive a kill. None of it is sent. */
export class Drafts {
  constructor(
    private readonly database: LocalDatabase,
    private readonly account: string,
  ) {}

  async load<Value>(key: string): Promise<Draft<Value> | null> {
    const value = await new Settings(this.database, this.account).get<Value>(storedName(key));
    if (value === undefined) return null;
    return { value, photos: await new PhotoStore(this.database, this.account).heldBy(storedName(key)) };
  }

  save(key: string, draft: Draft<unknown>): Promise<void> {
    return this.database.transaction((sql) => putDraft(sql, this.account, key, draft));
  }

  remove(key: string): Promise<void> {
    return this.database.transaction((sql) => putDraft(sql, this.account, key));
  }
}
