import type { Teammate, Tombstone, Verdict } from '@deal-workspace/shared'
import type { Generated } from 'kysely'

/**
 * - `first`: nothing has been pulled yet.
 * - `following`: the records are the server's, with the queued actions on top.
 * - `comparing`: the server was restored, and all that it holds is being pulled.
 * - `offering`: what it lacks is queued. Its records then replace this device's.
 */
export type SyncPhase = 'first' | 'following' | 'comparing' | 'offering'

export interface SyncTables {
  syncState: {
    id: 1
    cursor: string | null
    syncedAt: string | null
    phase: SyncPhase
    isSettling: number
  }
  /** An action stays here, answered or not, until a pull has brought its outcome. */
  queuedAction: {
    position: Generated<number>
    id: string
    status: Verdict['status'] | null
    message: string | null
    size: number
    body: string
  }
  /** Each record that a queued action changed, at its latest version, and whether one created it. */
  queuedRecord: Omit<Tombstone, 'dismissed'> & { isCreated: Generated<number> }
  /** Pulled items, and the server's copies of refused records, that wait to be applied together. */
  incomingPage: { position: Generated<number>; items: string }
  /** Files that the server is not known to have. A device that holds one uploads it. */
  awaitedFile: { fileKey: string }
  member: Teammate
  /** One of this user's changes that did not stand, until they have seen it. */
  lostChange: {
    id: string
    status: 403 | 409
    reason: string
    /** The Activity entries that describe it, in JSON. */
    entries: string
    fileKey: string | null
  }
}
