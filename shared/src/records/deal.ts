import type { Attachment } from './attachment'
import type { Bid } from './bid'
import type { BidInvitation } from './bidInvitation'
import type { BidRequest } from './bidRequest'
import type { ChecklistItem } from './checklistItem'
import type { Deadline } from './deadline'
import type { DealDocument } from './document'
import type { FieldSuggestion } from './fieldSuggestion'
import type { Finding } from './finding'
import type { HolidayOverride } from './holidayOverride'
import type { RecordType, Wording } from './kind'
import type { Offer } from './offer'
import type { Participant } from './participant'
import type { Person } from './person'
import type { Property } from './property'
import { recordKinds, type RecordOf, type RecordSet } from './registry'
import type { Repair } from './repair'
import type { SignatureStep } from './signatureStep'
import type { Terms } from './terms'
import type { Transaction } from './transaction'
import type { Workspace } from './workspace'

/** One transaction with everything that is linked to it. */
export interface Deal {
  /** The same records by type, for code that serves every type. */
  records: RecordSet
  workspace: Workspace
  holidayOverrides: readonly HolidayOverride[]
  property: Property
  transaction: Transaction
  terms: Terms
  /** Everyone whom one of the deal's records names. */
  people: readonly Person[]
  participants: readonly Participant[]
  offers: readonly Offer[]
  deadlines: readonly Deadline[]
  documents: readonly DealDocument[]
  signatureSteps: readonly SignatureStep[]
  fieldSuggestions: readonly FieldSuggestion[]
  findings: readonly Finding[]
  bidRequests: readonly BidRequest[]
  bidInvitations: readonly BidInvitation[]
  bids: readonly Bid[]
  repairs: readonly Repair[]
  checklistItems: readonly ChecklistItem[]
  attachments: readonly Attachment[]
}

/** Reads the records of a single transaction as a deal. Undefined where it no longer exists. */
export function dealFrom(records: RecordSet): Deal | undefined {
  const [workspace] = records.workspace
  const [transaction] = records.transaction
  const [terms] = records.terms
  const property = records.property.find(({ id }) => id === transaction?.propertyId)
  if (!workspace || !transaction || !terms || !property) return undefined
  return {
    records,
    workspace,
    holidayOverrides: records.holidayOverride,
    property,
    transaction,
    terms,
    people: records.person,
    participants: records.participant,
    offers: records.offer,
    deadlines: records.deadline,
    documents: records.document,
    signatureSteps: records.signatureStep,
    fieldSuggestions: records.fieldSuggestion,
    findings: records.finding,
    bidRequests: records.bidRequest,
    bidInvitations: records.bidInvitation,
    bids: records.bid,
    repairs: records.repair,
    checklistItems: records.checklistItem,
    attachments: records.attachment,
  }
}

export function wordingFrom(
  { country, timeZone }: Workspace,
  find: <Type extends RecordType>(type: Type, id: string) => RecordOf<Type> | undefined,
): Wording {
  const nameOf = <Type extends RecordType>(type: Type, id: string): string => {
    const record = find(type, id)
    return record ? recordKinds[type].label(record, wording) : `deleted ${recordKinds[type].noun}`
  }
  const wording: Wording = { country, timeZone, nameOf }
  return wording
}

/** Names the deal's records, as in `wordingOf(deal).nameOf('person', id)`. */
export function wordingOf(deal: Deal): Wording {
  return wordingFrom(deal.workspace, (type, id) =>
    deal.records[type].find((record) => record.id === id),
  )
}
