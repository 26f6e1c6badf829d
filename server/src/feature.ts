import type { Database } from './database/database';
import type { Migrations } from './database/tables';
import type { SampleContext } from './demo/cast';
import type { Api, Context } from './http/api';

/** What one folder of the server adds to the whole. */
export interface Feature {
  migrations?: Migrations;
  routes?: (api: Api) => void;
  /** How many things wait for the actor, for `GET /pulse`. Every phone asks, so keep it cheap. */
  counts?: (context: Context) => Promise<Record<string, number>>;
  /** Its part of the sample organisation. */
  sample?: (context: SampleContext) => Promise<void>;
  /** Clears what has expired. Runs hourly, on every server. */
  sweep?: (database: Database, now: number) => Promise<void>;
}
