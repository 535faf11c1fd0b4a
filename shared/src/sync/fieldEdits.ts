import { fieldOf, type AnyRecord } from '../records'
import { differingFields } from './conflicts'
import type { Loss } from './overwritten'
import type { FieldEdit, PushedRow, Receipt, RecordItem } from './protocol'

/** A record's edits once an action has written it. Each field stays with its last editor alone. */
export function editsAfter(current: RecordItem, next: RecordItem): FieldEdit[] | undefined {
  if (!current.record || !next.record) return undefined
  const fields = differingFields(next.type, current.record, next.record)
  return [
    ...(current.edits ?? []).map((edit) => ({
      ...edit,
      fields: edit.fields.filter((field) => !fields.includes(field)),
    })),
    { actionId: next.writtenBy, version: next.version, fields },
  ].filter((edit) => edit.fields.length > 0)
}

/**
 * What a winning row overwrites, person by person, so that each is told of their own values.
 * The record's last writer answers for any field that is nobody else's.
 */
export function lossesTo(
  row: PushedRow,
  { record, writtenBy, edits = [] }: RecordItem,
  receipts: ReadonlyMap<string, Receipt>,
): Loss[] {
  const last = receipts.get(writtenBy)
  if (!last) return []
  const unseen = edits.filter(({ version }) => version >= row.version)
  const authors = unseen.flatMap(({ actionId }) => receipts.get(actionId) ?? [])
  const ownerOf = (field: string): string =>
    (receipts.get(unseen.find(({ fields }) => fields.includes(field))?.actionId ?? '') ?? last)
      .actorId

  function valuesOf(actorId: string): AnyRecord | null {
    if (!record || !row.record) return record
    const own = Object.keys(record).filter((field) => ownerOf(field) === actorId)
    return { ...row.record, ...Object.fromEntries(own.map((one) => [one, fieldOf(record, one)])) }
  }
  const latestOfEach = new Map([...authors, last].map((receipt) => [receipt.actorId, receipt]))
  return [...latestOfEach.values()].map((lostBy) => ({
    ...row,
    loser: valuesOf(lostBy.actorId),
    winner: row.record,
    lostBy,
  }))
}
