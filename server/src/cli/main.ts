import { Command } from 'commander';
import { version } from '../../../package.json';
import { isDiskFull } from '../database/engines';
import { auditCommand } from './audit';
import { backupCommand, restoreCommand } from './backup';
import { demoCommand } from './demo';
import { initCommand } from './init';
import { resetPasswordCommand } from './reset-password';
import { serveCommand } from './serve';

// Every file that the command makes holds personal data or a key.
process.umask(0o077);

const program = new Command('workforce').description('The Workforce Attendance server').version(version);
const commands = [
  demoCommand,
  initCommand,
  serveCommand,
  backupCommand,
  restoreCommand,
  resetPasswordCommand,
  auditCommand,
];
for (const addCommand of commands) addCommand(program);

function causeOf(error: unknown): string {
  if (isDiskFull(error)) return 'The disk is full. Nothing was changed. Free some space and try again.';
  // Node reports a host with several addresses this way, with no message of its own.
  const first: unknown = error instanceof AggregateError ? error.errors[0] : error;
  if (!(first instanceof Error)) return String(first);
  const isConnecting = 'syscall' in first && ['connect', 'getaddrinfo'].includes(String(first.syscall));
  return isConnecting && process.env.DATABASE_URL
    ? `PostgreSQL cannot be reached (${first.message}). Check DATABASE_URL.`
    : first.message;
}

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${causeOf(error)}`);
}
