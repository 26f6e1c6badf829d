import { openDatabaseAsync } from 'expo-sqlite';
import { LocalDatabase } from '@/offline/local-database';

export async function openStorage(): Promise<LocalDatabase> {
  // Android would otherwise share the handle from before a reload, which dies when its owner is collected.
  const connection = await openDatabaseAsync('workforce.db', { useNewConnection: true });
  // That one's last write may still be under way. On iOS, only a full sync outlasts a flat battery.
  await connection.execAsync('PRAGMA busy_timeout = 5000; PRAGMA fullfsync = ON');
  return LocalDatabase.open(connection);
}
