import { z } from 'zod'
import { Refusal, refusalOf, refuse } from '../actions/refusal'
import { idField, recordKinds, transactionIdOf, type AnyRecord, type Workspace } from '../records'
import { pushedActionSchema, type PushedAction, type PushedRow } from './protocol'

const MALFORMED = 'The server could not read this change.'

/** A pushed action that has been checked, or the reason why it cannot be read. */
export interface ReadAction {
  id: string
  /** The records that it names, even where it cannot be read: the device needs their server copies. */
  recordIds: string[]
  content: PushedAction | Refusal
}

const namedRecordsSchema = z.object({ rows: z.array(z.object({ id: idField })) })

function readRow(row: PushedRow, workspaceId: string): PushedRow {
  const { type, id, transactionId, version } = row
  if (type === 'workspace') {
    if (id !== workspaceId || (row.record as Workspace | null)?.kind !== 'shared') refuse(MALFORMED)
  } else if (id === workspaceId || transactionId === workspaceId) refuse(MALFORMED)
  if (!row.record) {
    const isInDeal = 'transactionId' in recordKinds[type].schema.shape
    const isPlaced = type === 'transaction' ? transactionId === id : isInDeal === !!transactionId
    return isPlaced ? row : refuse(MALFORMED)
  }

  const parsed = recordKinds[type].schema.safeParse({ ...row.record, version })
  const [issue] = parsed.error?.issues ?? []
  if (issue) refuse(`${MALFORMED} ${issue.path.join('.')}: ${issue.message}`)
  const record = parsed.data as AnyRecord
  if (record.id !== id || transactionIdOf(type, record) !== transactionId) refuse(MALFORMED)
  return { ...row, record, dismissed: false }
}

function readContent(pushed: unknown, workspaceId: string): PushedAction {
  const action = pushedActionSchema.safeParse(pushed).data ?? refuse(MALFORMED)
  const ids = [...action.rows, ...action.entries].map(({ id }) => id)
  if (new Set(ids).size < ids.length) refuse(MALFORMED)
  if (action.entries.length === 0) refuse('A change must come with its Activity entries.')
  return { ...action, rows: action.rows.map((row) => readRow(row, workspaceId)) }
}

/** Checks a pushed action's shape, and each record against its own schema. */
export function readAction(pushed: { id: string }, workspaceId: string): ReadAction {
  const content = refusalOf(() => readContent(pushed, workspaceId))
  const named = content instanceof Refusal ? namedRecordsSchema.safeParse(pushed).data : content
  return { id: pushed.id, recordIds: named?.rows.map(({ id }) => id) ?? [], content }
}
