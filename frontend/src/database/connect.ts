import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

export { deleteDatabaseAsync as deleteFile } from 'expo-sqlite'

export async function connect(fileName: string): Promise<SQLiteDatabase> {
  const sqlite = await openDatabaseAsync(fileName)
  await sqlite.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL')
  return sqlite
}
