import type { Actor } from '@deal-workspace/shared'
import { randomUUID } from 'expo-crypto'
import { openDatabase, WorkspaceStore } from '@/database'
import { FileStore, openFileFolder } from './files'

export const LOCAL_WORKSPACE_KEY = 'local'

/** A workspace on this device: its database and its files. */
export interface OpenWorkspace {
  key: string
  store: WorkspaceStore
  files: FileStore
}

export async function openWorkspace(
  key: string,
  currentActor: () => Actor,
): Promise<OpenWorkspace> {
  const db = await openDatabase(key)
  const store = new WorkspaceStore(db, () => ({
    actor: currentActor(),
    now: new Date().toISOString(),
    newId: randomUUID,
  }))
  const files = new FileStore(await openFileFolder(key), db)
  store.onChange((touches) => {
    if (touches.some(({ releasesFile }) => releasesFile)) void files.sweep()
  })
  return { key, store, files }
}
