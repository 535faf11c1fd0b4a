import { z } from 'zod'
import { dealRecordFields, fileKeyField, idField, instantField, lineField } from './fields'
import type { RecordKind } from './kind'

/** A photo or file on exactly one finding, repair or checklist item. */
export const attachmentSchema = z.object({
  ...dealRecordFields,
  findingId: idField.nullable(),
  repairId: idField.nullable(),
  checklistItemId: idField.nullable(),
  name: lineField,
  fileKey: fileKeyField,
  byteSize: z.int().min(1),
  createdAt: instantField,
})
export type Attachment = z.infer<typeof attachmentSchema>

export const attachmentKind: RecordKind<Attachment> = {
  schema: attachmentSchema,
  noun: 'attachment',
  plural: 'attachments',
  section: ({ findingId, repairId }) =>
    findingId ? 'inspection' : repairId ? 'repairs' : 'checklist',
  label: (attachment) => attachment.name,
  links: {
    findingId: { to: 'finding', onDelete: 'remove' },
    repairId: { to: 'repair', onDelete: 'remove' },
    checklistItemId: { to: 'checklistItem', onDelete: 'remove' },
  },
  fileFields: ['fileKey'],
  fields: {
    findingId: 'Finding',
    repairId: 'Repair',
    checklistItemId: 'Checklist item',
    name: 'Name',
    fileKey: null,
    byteSize: null,
    createdAt: null,
  },
}
