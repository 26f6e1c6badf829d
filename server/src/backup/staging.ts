import { closeSync, existsSync, fsyncSync, mkdtempSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Lends a file name on the same disk as `destination`, and clears away whatever is left under it. */
export async function withStagingFile(
  destination: string,
  work: (file: string) => Promise<void>,
): Promise<void> {
  const folder = mkdtempSync(join(dirname(destination), '.unfinished-'));
  await work(join(folder, 'staged.sqlite')).finally(() => rmSync(folder, { recursive: true }));
}

function flush(path: string, flags: string): void {
  const descriptor = openSync(path, flags);
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** The destination appears whole or not at all, even if the power fails. */
export function publish(staged: string, destination: string): void {
  // Closing folds SQLite's log into the file, and says nothing if a full disk stops that.
  if (existsSync(`${staged}-wal`)) throw new Error(`${destination} could not be finished. Is the disk full?`);
  flush(staged, 'r+');
  renameSync(staged, destination);
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') flush(dirname(destination), 'r');
}
