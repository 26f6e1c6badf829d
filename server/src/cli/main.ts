import { Command } from 'commander';
import { version } from '../../../package.json';
import { demoCommand } from './demo';
import { initCommand } from './init';
import { serveCommand } from './serve';

// Every file that the command makes holds personal data or a key.
process.umask(0o077);

const program = new Command('workforce').description('The Workforce Attendance server').version(version);
for (const addCommand of [demoCommand, initCommand, serveCommand]) addCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
}
