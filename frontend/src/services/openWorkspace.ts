import { fieldOf, recordKinds, type Actor, type Change } from '@deal-workspace/shared'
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

function releasesFile({ type, before, after }: Change): boolean {
  const fields: readonly string[] = recordKinds[type].fileFields ?? []
  return fields.some(
    (field) => before && fieldOf(before, field) !== (after && fieldOf(after, field)),
  )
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
  store.onChange((changes) => {
    if (changes.some(releasesFile)) void files.sweep()
  })
  return { key, store, files }
}
