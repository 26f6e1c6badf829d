import type { Command } from 'commander';
import { backUp, type Store } from '../backup/back-up';
import { restore } from '../backup/restore';
import { type DataOptions, makePrivateFolder, sqliteFileIn } from './data-folder';

const storeOf = (folder: string): Store => ({
  sqliteFile: sqliteFileIn(folder),
  databaseUrl: process.env.DATABASE_URL,
});

export function backupCommand(program: Command): void {
  program
    .command('backup')
    .description('write everything, photos too, to one new file; the server may keep running')
    .argument('<file>', 'the file to make')
    .requiredOption('--data <folder>', 'where the data is kept')
    .action(async (file: string, { data }: DataOptions) => {
      console.log(`Backing up to ${file}…`);
      await backUp(storeOf(data), file);
      console.log('Done. The file holds personal data and is not encrypted.');
    });
}

export function restoreCommand(program: Command): void {
  program
    .command('restore')
    .description('restore a backup into a new folder, or into the empty PostgreSQL database at DATABASE_URL')
    .argument('<file>', 'a file made by "workforce backup"')
    .requiredOption('--data <folder>', 'where the data is to be kept')
    .action(async (file: string, { data }: DataOptions) => {
      console.log(`Restoring ${file}…`);
      makePrivateFolder(data);
      await restore(file, storeOf(data));
      console.log(`Done.\nNext: workforce serve --data ${data}`);
    });
}
