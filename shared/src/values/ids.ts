import { v5 } from 'uuid'

/** The id of a generated record: the same on every device that generates it from `parentId`. */
export function derivedId(parentId: string, name: string): string {
  return v5(name, parentId)
}
