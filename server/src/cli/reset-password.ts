import { signInName } from '@workforce/core/digits';
import type { Command } from 'commander';
import { hashPassword } from '../auth/passwords';
import { endSignIns } from '../auth/tokens';
import type { Database } from '../database/database';
import { parseOrRefuse } from '../http/fields';
import { foundingSchema } from '../organisation/found';
import { findCredentials } from '../people/queries';
import { askPassword } from './admin-password';
import { type DataOptions, openOrganisation } from './data-folder';

async function resetPassword(database: Database, typedName: string): Promise<void> {
  const user = (await findCredentials(database.reader, signInName(typedName)))?.user;
  if (!user) throw new Error(`Nobody signs in as ${typedName}.`);
  const { password } = parseOrRefuse(foundingSchema.pick({ password: true }), {
    password: await askPassword(),
  });
  const passwordHash = await hashPassword(password);
  await database.write(async (db) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await endSignIns(db, user.id);
    // Whoever forgot a password has usually locked themselves out. The counts are hashed, so all of them go.
    await db.deleteFrom('signInAttempts').execute();
  });
  console.log(`${user.name} has the new password, and is signed out everywhere.`);
  if (!user.active) console.log('The account is disabled: an admin must enable it before it can sign in.');
}

export function resetPasswordCommand(program: Command): void {
  program
    .command('reset-password')
    .description('give someone a new password, from a prompt or WORKFORCE_ADMIN_PASSWORD')
    .argument('<username>', 'their username or e-mail address')
    .requiredOption('--data <folder>', 'where the data is kept')
    .action(async (username: string, { data }: DataOptions) => {
      const database = await openOrganisation(data);
      await resetPassword(database, username).finally(database.close);
    });
}
