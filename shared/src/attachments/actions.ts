import { dealAction, type DealAction } from '../actions/dealAction'
import { refuse } from '../actions/refusal'
import { MAX_LINE_LENGTH, type Attachment } from '../records'
import { attachmentSizeProblem } from './files'
import { attachmentsOf, ownerFieldsOf, type AttachmentOwner } from './owner'

function nextPhotoName(siblings: readonly Attachment[]): string {
  const numbers = siblings.map(({ name }) => Number(/^Photo (\d{1,6})$/.exec(name)?.[1] ?? 0))
  return `Photo ${Math.max(0, ...numbers) + 1}`
}

export interface AttachmentInput extends Pick<Attachment, 'fileKey' | 'byteSize'> {
  owner: AttachmentOwner
  /** Null numbers it as a photo: a camera's own file names say nothing. */
  name: string | null
}

export const addAttachment: DealAction<AttachmentInput, Attachment> = dealAction(
  (draft, deal, { owner, name, fileKey, byteSize }) => {
    const siblings = attachmentsOf(deal, owner)
    const twin = siblings.find((attachment) => attachment.fileKey === fileKey)
    if (twin) refuse(`That is already attached, as "${twin.name}".`)
    const title = name?.trim().slice(0, MAX_LINE_LENGTH) || nextPhotoName(siblings)
    const problem = attachmentSizeProblem(title, byteSize)
    if (problem) refuse(problem)
    if ('checklistItemId' in owner) {
      draft.update('checklistItem', owner.checklistItemId, { touched: true })
    }
    return draft.create('attachment', {
      ...ownerFieldsOf(owner),
      transactionId: deal.transaction.id,
      name: title,
      fileKey,
      byteSize,
      createdAt: draft.context.now,
    })
  },
)

export const removeAttachment: DealAction<{ attachmentId: string }> = dealAction(
  (draft, _deal, { attachmentId }) => draft.remove('attachment', attachmentId),
)
