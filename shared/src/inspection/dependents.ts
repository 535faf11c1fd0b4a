import {
  dependentsOf,
  recordKinds,
  wordingOf,
  type AnyRecord,
  type Deal,
  type RecordKind,
  type RecordType,
  type Section,
} from '../records'
import { capitalize } from '../values'

export interface NamedDependent {
  id: string
  name: string
  noun: string
  section: Section
}

export interface DeletionReach {
  /** While there are any, the record cannot be deleted. */
  holders: NamedDependent[]
  /** Deleted along with it. */
  followers: NamedDependent[]
}

/** What depends on a record, directly or through something that would go with it. */
export function deletionReach(deal: Deal, type: RecordType, id: string): DeletionReach {
  const { nameOf } = wordingOf(deal)
  const reach: DeletionReach = { holders: [], followers: [] }
  for (const { link, record } of dependentsOf(deal.records, type, id)) {
    // An invitation is part of its request. Listed, it would read as deleting the person.
    if (link.from === 'bidInvitation') continue
    const { noun, section } = recordKinds[link.from] as RecordKind<AnyRecord>
    const named = {
      id: record.id,
      name: nameOf(link.from, record.id),
      noun: capitalize(noun),
      section: typeof section === 'function' ? section(record) : section,
    }
    if (link.onDelete === 'refuse') reach.holders.push(named)
    if (link.onDelete !== 'remove') continue
    const further = deletionReach(deal, link.from, record.id)
    reach.holders.push(...further.holders)
    reach.followers.push(named, ...further.followers)
  }
  return reach
}
