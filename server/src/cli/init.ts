import type { Command } from 'commander';
import { parseOrRefuse } from '../http/fields';
import { foundingSchema, foundOrganisation } from '../organisation/found';
import { askPassword } from './admin-password';
import { type DataOptions, openData } from './data-folder';

async function runInit(options: DataOptions): Promise<void> {
  const named = parseOrRefuse(foundingSchema.omit({ password: true }), options);
  const founding = parseOrRefuse(foundingSchema, { ...named, password: await askPassword() });
  const database = await openData(options.data);
  await foundOrganisation(database, founding).finally(database.close);
  console.log(
    `Made ${founding.org}, with the admin ${founding.admin}.\nNext: workforce serve --data ${options.data}`,
  );
}

export function initCommand(program: Command): void {
  program
    .command('init')
    .description('make an empty organisation; the password comes from a prompt or WORKFORCE_ADMIN_PASSWORD')
    .requiredOption('--data <folder>', 'where the data is kept')
    .requiredOption('--org <name>', 'the organisation’s name')
    .requiredOption('--timezone <zone>', 'its time zone, such as Asia/Riyadh')
    .requiredOption('--admin <username>', 'the first admin’s username')
    .action(runInit);
}
