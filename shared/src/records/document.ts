import { z } from 'zod'
import { dealRecordFields, fileKeyField, instantField, lineField } from './fields'
import { asLabel, keysOf, type RecordKind } from './kind'

export const documentCategoryLabels = {
  contract: 'Contract',
  disclosure: 'Disclosure',
  inspection: 'Inspection',
  addendum: 'Addendum',
  bid: 'Bid',
  closing: 'Closing',
  other: 'Other',
}
export type DocumentCategory = keyof typeof documentCategoryLabels

export const documentStatusLabels = {
  draft: 'Draft',
  sent: 'Sent',
  partially_signed: 'Partially signed',
  signed: 'Signed',
  void: 'Void',
}
export type DocumentStatus = keyof typeof documentStatusLabels

export const documentSchema = z.object({
  ...dealRecordFields,
  title: lineField,
  category: z.enum(keysOf(documentCategoryLabels)),
  fileKey: fileKeyField,
  byteSize: z.int().min(1),
  /** Null until the file has been opened, where a password or its size kept it from being counted. */
  pageCount: z.int().min(1).nullable(),
  status: z.enum(keysOf(documentStatusLabels)),
  uploadedAt: instantField,
})
export type DealDocument = z.infer<typeof documentSchema>

export const documentKind: RecordKind<DealDocument> = {
  schema: documentSchema,
  noun: 'document',
  plural: 'documents',
  section: 'documents',
  label: (document) => document.title,
  fileFields: ['fileKey'],
  fields: {
    title: 'Title',
    category: ['Category', asLabel(documentCategoryLabels)],
    fileKey: null,
    byteSize: null,
    pageCount: 'Pages',
    status: ['Status', asLabel(documentStatusLabels)],
    uploadedAt: null,
  },
}
