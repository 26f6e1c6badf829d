import { openDatabaseAsync } from 'expo-sqlite';
import { LocalDatabase } from '@/offline/local-database';

export async function openStorage(): Promise<LocalDatabase> {
  // Android can mount the app twice in one runtime. A shared connection would die when the first mount is collected.
  const connection = await openDatabaseAsync('workforce.db', { useNewConnection: true });
  // The first mount's last write may still be under way. On iOS, only a full sync outlasts a flat battery.
  await connection.execAsync('PRAGMA busy_timeout = 5000; PRAGMA fullfsync = ON');
  return LocalDatabase.open(connection);
}
