import { openDatabaseAsync } from 'expo-sqlite';
import { LocalDatabase } from '@/offline/local-database';

export async function openStorage(): Promise<LocalDatabase> {
  return LocalDatabase.open(await openDatabaseAsync('workforce.db'));
}
