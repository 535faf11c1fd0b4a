import { v5, v7 } from 'uuid'

/** The id of a generated record: the same on every device that generates it from `parentId`. */
export function derivedId(parentId: string, name: string): string {
  return v5(name, parentId)
}

/**
 * A new id from the time and 16 random bytes. Such ids sort by age, so rows that are written together
 * share a few pages of each index, where random ones would each dirty a page of their own.
 */
export function timeOrderedId(msecs: number, random: Uint8Array): string {
  return v7({ msecs, random })
}
