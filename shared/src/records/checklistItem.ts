import { z } from 'zod'
import { dealRecordFields, idField, instantField, lineField } from './fields'
import { asLabel, keysOf, type RecordKind } from './kind'

export const checklistLabels = { walkthrough: 'Walkthrough', closing: 'Closing' }
export type Checklist = keyof typeof checklistLabels
export const checklistStateLabels = { open: 'Open', done: 'Done', not_applicable: 'Not applicable' }

export const checklistItemSchema = z.object({
  ...dealRecordFields,
  kind: z.enum(keysOf(checklistLabels)),
  text: lineField,
  /** The template line that generated it. Null for the user's own. */
  source: lineField.nullable(),
  /** Whether the user has changed it. An untouched item follows the deal's facts. */
  touched: z.boolean(),
  position: z.number(),
  state: z.enum(keysOf(checklistStateLabels)),
  doneBy: lineField.nullable(),
  doneAt: instantField.nullable(),
  repairId: idField.nullable(),
  documentId: idField.nullable(),
})
export type ChecklistItem = z.infer<typeof checklistItemSchema>

export const checklistItemKind: RecordKind<ChecklistItem> = {
  schema: checklistItemSchema,
  noun: 'checklist item',
  plural: 'checklist items',
  section: 'checklist',
  label: (item) => item.text,
  links: {
    repairId: { to: 'repair', onDelete: 'remove' },
    documentId: { to: 'document', onDelete: 'clear' },
  },
  fields: {
    kind: ['List', asLabel(checklistLabels)],
    text: 'Text',
    source: null,
    touched: null,
    position: null,
    state: ['State', asLabel(checklistStateLabels)],
    doneBy: null,
    doneAt: null,
    repairId: null,
    documentId: 'Document',
  },
}
