import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

/** Debian keeps each version's server programs here, off the PATH. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder that holds `initdb` and `postgres`, or null. */
export function postgresPrograms(): string | null {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = [
    ...versions.sort((a, b) => Number(b) - Number(a)).map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ];
  return (
    folders.find((folder) => ['initdb', 'postgres'].every((name) => existsSync(join(folder, name)))) ?? null
  );
}

export const urlOf = (socketFolder: string, name: string): string =>
  `postgresql://postgres@/${name}?host=${encodeURIComponent(socketFolder)}`;

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | null {
  if (process.getuid?.() !== 0) return null;
  const idOf = (option: string): number => Number(execFileSync('id', [option, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway cluster that listens only on a socket in its own folder. It ends with this process at the latest. */
export function startPostgres(settings = ''): { socketFolder: string; stop: () => void } {
  const programs = postgresPrograms();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = mkdtempSync(join(tmpdir(), 'workforce-pg-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...options: string[]): unknown =>
    execFileSync(join(programs, program), ['-D', 'data', ...options], { cwd: folder, ...owner });
  function stop(): void {
    process.off('exit', stop);
    run('pg_ctl', 'stop', '--mode=immediate');
    rmSync(folder, { recursive: true });
  }

  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  run('pg_ctl', 'start', '--wait', '--log=log', '-o', `-k ${folder} -c listen_addresses= ${settings}`);
  process.once('exit', stop);
  return { socketFolder: folder, stop };
}
