import { z } from 'zod'
import type { Tombstone } from '../actions/types'
import {
  activityEntrySchema,
  idField,
  recordTypes,
  type ActivityEntry,
  type AnyRecord,
} from '../records'
import type { Role } from '../roles'

/** Raised whenever a record's fields or these messages change. Both sides must agree on it. */
export const SYNC_PROTOCOL = 1

export const MAX_PULL_ITEMS = 2000
export const MAX_PUSH_ACTIONS = 1000
export const MAX_PUSH_BYTES = 32 * 1024 * 1024
/** At three bytes a character, an action of this length still fits in a push behind smaller ones. */
export const MAX_ACTION_CHARACTERS = 8_000_000

/** The base of a record that no action has written yet. */
export const NO_ACTION = '00000000-0000-0000-0000-000000000000'

const versionField = z.int().min(1)

const pushedRowSchema = z.object({
  type: z.enum(recordTypes),
  id: idField,
  transactionId: idField.nullable(),
  version: versionField,
  dismissed: z.boolean(),
  /** Null for a deletion. It is checked against its type's own schema when it is judged. */
  record: z.custom<AnyRecord>((value) => typeof value === 'object').nullable(),
  /** The action that wrote the copy that this change was made to. */
  base: idField,
  /** The highest version of the record in the device's queue, which is its side of a conflict. */
  latestVersion: versionField,
})
export type PushedRow = z.infer<typeof pushedRowSchema>

export const pushedActionSchema = z.object({
  id: idField,
  rows: z.array(pushedRowSchema),
  entries: z.array(activityEntrySchema),
})
export type PushedAction = z.infer<typeof pushedActionSchema>

const syncRequestSchema = z.object({
  workspaceId: idField,
  protocol: z.coerce.number<number>().int(),
  /** The cursor of the last answer. Left out, a pull starts from the beginning. */
  since: z.string().max(200).optional(),
})

export const pullRequestSchema = syncRequestSchema.extend({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PULL_ITEMS).default(MAX_PULL_ITEMS),
})
export type PullRequest = z.input<typeof pullRequestSchema>

/** Each action is checked alone later, so that a bad one is refused without blocking the rest. */
export const pushRequestSchema = syncRequestSchema.extend({
  actions: z
    .array(z.looseObject({ id: idField }))
    .max(MAX_PUSH_ACTIONS, `A push carries at most ${MAX_PUSH_ACTIONS} actions.`),
})
export type PushRequest = z.infer<typeof pushRequestSchema>

/** The fields of a record that still hold what one action gave them. */
export interface FieldEdit {
  actionId: string
  version: number
  fields: string[]
}

/** A record, or its tombstone, as the server holds it. */
export interface RecordItem extends Tombstone {
  record: AnyRecord | null
  writtenBy: string
  /** Where it came in the order of creation, so that every device lists records alike. */
  born: number
  /** Oldest first. Left out until the record is edited. */
  edits?: FieldEdit[]
}

export interface EntryItem {
  type: 'activityEntry'
  id: string
  record: ActivityEntry
  born: number
}

/** Someone who is or was in the workspace. `id` is their user id. */
export interface Teammate {
  id: string
  name: string
  email: string
  role: Role
  status: 'active' | 'removed'
}

export interface MemberItem {
  type: 'member'
  id: string
  record: Teammate
}

/** A file that a record named before the server had it. `id` is its key. */
export interface FileItem {
  type: 'file'
  id: string
  isAwaited: boolean
}

/** A workspace's feed holds the latest state of each of these, in the order of change. */
export type FeedItem = RecordItem | EntryItem | MemberItem | FileItem

export interface Verdict {
  status: 200 | 403 | 409
  /** Why it was refused, worded for the user. */
  message: string | null
}

/** The server's record of having judged an action. `id` is the action's. */
export interface Receipt extends Verdict {
  id: string
  actorId: string
  actorName: string
  /** For each record that already held the action's values, the action that had written them. */
  agreedWith?: Record<string, string>
}

export interface ActionAnswer extends Verdict {
  id: string
  /** For a refused action, the server's copy of each of its records that the server has. */
  current: RecordItem[]
}

/** The server has gone back to a backup that is older than the cursor. Nothing was read or stored. */
export interface Restored {
  isRestored: true
}

export type PushResponse = Restored | { cursor: string; answers: ActionAnswer[] }
export type PullResponse = Restored | { cursor: string; hasMore: boolean; items: FeedItem[] }

/** The server's two sync routes. A failure to reach it, or any status but 200, is thrown. */
export interface SyncTransport {
  push(request: PushRequest): Promise<PushResponse>
  pull(request: PullRequest): Promise<PullResponse>
}
