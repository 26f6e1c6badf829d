import { expect, onTestFinished, test } from 'vitest';
import { countPending } from '../approvals/pending';
import { openDatabase } from '../database/database';
import { IN_MEMORY, sqliteEngine } from '../database/engines';
import { PEOPLE } from '../demo/cast';
import { seedSample } from '../demo/seed';
import { migrations } from '../features';

test.each(['2026-12-31T22:00:00Z', '2027-05-14T03:00:00Z'])(
  'a sample made at %s gives both approvers something to decide',
  async (now) => {
    const database = await openDatabase(sqliteEngine(IN_MEMORY), migrations);
    onTestFinished(database.close);
    await seedSample(database, Date.parse(now));
    expect(await countPending({ db: database.reader, actor: PEOPLE.supervisor })).toBeGreaterThan(1);
    expect(await countPending({ db: database.reader, actor: PEOPLE.manager })).toBeGreaterThan(0);
  },
);
