import { Command } from 'commander';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seedSample } from '../demo/seed';
import { temporaryFolder } from '../testing/start-server';
import { auditCommand } from './audit';
import { openData } from './data-folder';

test('`audit verify` prints the head, accepts it later, and names an altered entry', async () => {
  const folder = temporaryFolder();
  vi.stubEnv('DATABASE_URL', '');
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const database = await openData(folder);
  onTestFinished(async () => {
    log.mockRestore();
    vi.unstubAllEnvs();
    await database.close();
  });
  await seedSample(database, Date.now());
  function verify(...options) {
    const program = new Command();
    auditCommand(program);
    return program.parseAsync(['audit', 'verify', '--data', folder, ...options], { from: 'user' });
  }

  await verify();
  const [, head] = /intact\.\nEntries: \d+\nHead hash: (\w{64})/.exec(log.mock.calls[0][0]);
  await verify('--head', head.toUpperCase());
  await expect(verify('--head', 'abc')).rejects.toThrow('64 hexadecimal digits');
  await expect(verify('--head', 'a'.repeat(64))).rejects.toThrow('cut short or rewritten');

  await database.write(async (db) => {
    await sql`drop trigger audit_no_update`.execute(db);
    await db.updateTable('auditEntries').set({ actorName: 'Nobody' }).where('seq', '=', 2).execute();
  });
  await expect(verify()).rejects.toThrow(/Entry 2 .* was altered/);
});
