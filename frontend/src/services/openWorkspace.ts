import {
  timeOrderedId,
  UNNAMED_USER,
  type Actor,
  type HolidayOverride,
  type Teammate,
  type Workspace,
} from '@deal-workspace/shared'
import { getRandomValues } from 'expo-crypto'
import { createStore, type StoreApi } from 'zustand'
import { openDatabase, WorkspaceStore, type Topic } from '@/database'
import { listTeammates } from '@/database/queries/teammates'
import { useDeviceSettings } from '@/stores/deviceSettings'
import type { WorkspaceLink } from './api'
import { fileServerOf, FileStore, openFileFolder } from './files'

export const LOCAL_WORKSPACE_KEY = 'local'

/** What nearly every screen and write needs, held in memory and kept current. */
export interface WorkspaceBasics {
  workspace: Workspace
  holidayOverrides: readonly HolidayOverride[]
  teammates: readonly Teammate[]
}

const basicTopics: Topic[] = ['workspace', 'holidayOverride', 'member']

/** A workspace on this device: its database and its files. */
export interface OpenWorkspace {
  key: string
  store: WorkspaceStore
  files: FileStore
  /** Null for the local workspace. */
  link: WorkspaceLink | null
  /** Null until the workspace has been set up or downloaded. */
  basics: StoreApi<WorkspaceBasics | null>
}

/** Whoever holds the device owns its local workspace. In a shared one, the server gives the role. */
export function actorIn(
  link: WorkspaceLink | null,
  teammates: readonly Teammate[],
  profileName: string | null,
): Actor {
  if (!link) return { id: 'local', name: profileName ?? UNNAMED_USER, role: 'owner' }
  const member = teammates.find(({ id, status }) => id === link.userId && status === 'active')
  return { id: link.userId, name: member?.name ?? UNNAMED_USER, role: member?.role ?? 'viewer' }
}

const newId = (): string => timeOrderedId(Date.now(), getRandomValues(new Uint8Array(16)))

async function readBasics(store: WorkspaceStore): Promise<WorkspaceBasics | null> {
  const { workspace, holidayOverride } = await store.read({})
  if (!workspace[0]) return null
  const teammates = store.isShared ? await listTeammates(store.db) : []
  return { workspace: workspace[0], holidayOverrides: holidayOverride, teammates }
}

export async function openWorkspace(
  key: string,
  link: WorkspaceLink | null = null,
): Promise<OpenWorkspace> {
  const db = await openDatabase(key)
  const basics = createStore<WorkspaceBasics | null>(() => null)
  const currentActor = (): Actor =>
    actorIn(link, basics.getState()?.teammates ?? [], useDeviceSettings.getState().profile.name)
  const store = new WorkspaceStore(
    db,
    () => ({ actor: currentActor(), now: new Date().toISOString(), newId }),
    link !== null,
  )
  const refreshBasics = async (): Promise<void> => basics.setState(await readBasics(store), true)
  const [folder] = await Promise.all([openFileFolder(key), refreshBasics()])
  const files = new FileStore(folder, db, link && fileServerOf(link))
  store.onChange(async (touches) => {
    if (touches.some(({ releasesFile }) => releasesFile)) void files.sweep()
    if (touches.some(({ type }) => basicTopics.includes(type))) await refreshBasics()
  })
  return { key, store, files, link, basics }
}
