import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'
import { releasePoolFiles, reservePoolFiles } from './browserFilePool'

// Long enough for a reloading page to let go of its lock.
const LOCK_WAIT_MS = 1500

let claim: Promise<void> | undefined

/** The browser's SQLite files can be open in one tab only. The lock is held until the tab closes. */
function claimThisTab(): Promise<void> {
  return new Promise((claimed, refused) => {
    navigator.locks
      .request('deal-workspace', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        claimed()
        return new Promise<never>(() => undefined)
      })
      .catch(() => {
        claim = undefined
        refused(new Error('Deal Workspace is open in another tab. Close that tab, then try again.'))
      })
  })
}

export async function connect(fileName: string): Promise<SQLiteDatabase> {
  if (!window.isSecureContext) {
    throw new Error(
      'Browsers keep data only for pages on localhost or HTTPS. Open the app at such an address.',
    )
  }
  await (claim ??= claimThisTab())
  await reservePoolFiles(fileName)
  const sqlite = await openDatabaseAsync(fileName)
  // No other connection exists, so SQLite can keep its page cache between transactions.
  // Temporary files would each take a place in the pool.
  await sqlite.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY')
  return sqlite
}

export async function deleteFile(fileName: string): Promise<void> {
  await deleteDatabaseAsync(fileName)
  releasePoolFiles(fileName)
}
