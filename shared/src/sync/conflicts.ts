import { fieldOf, recordKinds, type AnyRecord, type RecordType } from '../records'
import { isSameValue } from '../actions/draft'
import { NO_ACTION, type PushedRow, type RecordItem } from './protocol'

/**
 * - `follows`: it was made to the server's copy.
 * - `agrees`: both sides changed the record, to the same values.
 * - `wins`, `loses`: both changed it. The higher version wins, and the server's copy wins a tie.
 */
export type Standing = 'follows' | 'agrees' | 'wins' | 'loses'

export function differingFields(type: RecordType, left: AnyRecord, right: AnyRecord): string[] {
  return Object.keys(recordKinds[type].schema.shape).filter(
    (field) => field !== 'version' && !isSameValue(fieldOf(left, field), fieldOf(right, field)),
  )
}

export function haveSameValues(
  type: RecordType,
  left: AnyRecord | null,
  right: AnyRecord | null,
): boolean {
  return left && right ? differingFields(type, left, right).length === 0 : left === right
}

export function standingOf(row: PushedRow, current: RecordItem | undefined): Standing {
  if (!current || current.writtenBy === row.base) return 'follows'
  // A record that only the rules have written is nobody's edit, so it has no side in a conflict.
  if (current.writtenBy === NO_ACTION) return 'follows'
  if (haveSameValues(row.type, row.record, current.record) && row.dismissed === current.dismissed)
    return 'agrees'
  return row.latestVersion > current.version ? 'wins' : 'loses'
}
