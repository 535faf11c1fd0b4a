import { attachmentKind } from './attachment'
import { bidKind } from './bid'
import { bidInvitationKind } from './bidInvitation'
import { bidRequestKind } from './bidRequest'
import { checklistItemKind } from './checklistItem'
import { deadlineKind } from './deadline'
import { documentKind } from './document'
import { fieldSuggestionKind } from './fieldSuggestion'
import { findingKind } from './finding'
import { holidayOverrideKind } from './holidayOverride'
import { recordTypes, type RecordKind, type RecordType } from './kind'
import { offerKind } from './offer'
import { participantKind } from './participant'
import { personKind } from './person'
import { propertyKind } from './property'
import { repairKind } from './repair'
import { signatureStepKind } from './signatureStep'
import { termsKind } from './terms'
import { transactionKind } from './transaction'
import { workspaceKind } from './workspace'

const kinds = {
  workspace: workspaceKind,
  holidayOverride: holidayOverrideKind,
  person: personKind,
  property: propertyKind,
  transaction: transactionKind,
  participant: participantKind,
  terms: termsKind,
  document: documentKind,
  offer: offerKind,
  deadline: deadlineKind,
  signatureStep: signatureStepKind,
  fieldSuggestion: fieldSuggestionKind,
  finding: findingKind,
  bidRequest: bidRequestKind,
  bidInvitation: bidInvitationKind,
  bid: bidKind,
  repair: repairKind,
  checklistItem: checklistItemKind,
  attachment: attachmentKind,
}

export type RecordShapes = { [Type in RecordType]: Parameters<(typeof kinds)[Type]['label']>[0] }
export type RecordOf<Type extends RecordType> = RecordShapes[Type]
export type AnyRecord = RecordOf<RecordType>
export type RecordSet = { readonly [Type in RecordType]: readonly RecordOf<Type>[] }

export const recordKinds: { [Type in RecordType]: RecordKind<RecordOf<Type>> } = kinds

export function recordSetOf(recordsOf: (type: RecordType) => readonly AnyRecord[]): RecordSet {
  const records: Partial<Record<RecordType, readonly AnyRecord[]>> = {}
  for (const type of recordTypes) records[type] = recordsOf(type)
  return records as RecordSet
}

/** A field's value, for code that serves every record type. */
export function fieldOf(record: AnyRecord, field: string): unknown {
  return (record as Record<string, unknown>)[field]
}

/** The transaction that a record is or belongs to. */
export function transactionIdOf(type: RecordType, record: AnyRecord): string | null {
  if (type === 'transaction') return record.id
  return 'transactionId' in record ? record.transactionId : null
}
