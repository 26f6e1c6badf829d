import type { Command } from 'commander';
import { verifyTrail } from '../audit/verify';
import { type DataOptions, openOrganisation } from './data-folder';

async function runVerify({ data, head: typedHash }: DataOptions & { head?: string }): Promise<void> {
  const knownHash = typedHash?.trim().toLowerCase();
  if (knownHash !== undefined && !/^[0-9a-f]{64}$/.test(knownHash)) {
    throw new Error('--head must be a hash of 64 hexadecimal digits, as this command prints it.');
  }
  const database = await openOrganisation(data);
  const { head, fault } = await verifyTrail(database.reader, knownHash).finally(database.close);
  if (!head) throw new Error(`The audit trail is broken. ${fault}`);
  console.log(`The audit trail is intact.\nEntries: ${head.seq}\nHead hash: ${head.hash}`);
  console.log('Keep that hash away from this server, and pass it as --head next time.');
}

export function auditCommand(program: Command): void {
  program
    .command('audit')
    .description('work with the audit trail')
    .command('verify')
    .description('check that no entry was altered or removed, and print the head hash')
    .requiredOption('--data <folder>', 'where the data is kept')
    .option('--head <hash>', 'a head hash from an earlier run, which the trail must still hold')
    .action(runVerify);
}
