import { refuse } from '../actions/refusal'
import { recordKinds, transactionIdOf, type AnyRecord, type Workspace } from '../records'
import { pushedActionSchema, type PushedAction, type PushedRow } from './protocol'

const MALFORMED = 'The server could not read this change.'

function readRow(row: PushedRow, workspaceId: string): PushedRow {
  const { type, id, transactionId, version } = row
  if (type === 'workspace') {
    if (id !== workspaceId || (row.record as Workspace | null)?.kind !== 'shared') refuse(MALFORMED)
  } else if (id === workspaceId || transactionId === workspaceId) refuse(MALFORMED)
  if (!row.record) {
    const isInDeal = type === 'transaction' || 'transactionId' in recordKinds[type].schema.shape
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

/** Checks a pushed action's shape, and each record against its own schema. It throws a `Refusal`. */
export function readAction(pushed: unknown, workspaceId: string): PushedAction {
  const action = pushedActionSchema.safeParse(pushed).data ?? refuse(MALFORMED)
  const ids = [...action.rows, ...action.entries].map(({ id }) => id)
  if (new Set(ids).size < ids.length) refuse(MALFORMED)
  if (action.entries.length === 0) refuse('A change must come with its Activity entries.')
  return { ...action, rows: action.rows.map((row) => readRow(row, workspaceId)) }
}
