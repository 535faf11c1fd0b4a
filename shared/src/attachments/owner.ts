import type { Attachment, Deal } from '../records'

export type AttachmentOwner =
  { findingId: string } | { repairId: string } | { checklistItemId: string }

type OwnerFields = Pick<Attachment, 'findingId' | 'repairId' | 'checklistItemId'>

export function ownerFieldsOf(owner: AttachmentOwner): OwnerFields {
  return { findingId: null, repairId: null, checklistItemId: null, ...owner }
}

/** A record's photos and files, oldest first. */
export function attachmentsOf(
  { attachments }: Pick<Deal, 'attachments'>,
  owner: AttachmentOwner,
): Attachment[] {
  const { findingId, repairId, checklistItemId } = ownerFieldsOf(owner)
  return attachments
    .filter(
      (attachment) =>
        attachment.findingId === findingId &&
        attachment.repairId === repairId &&
        attachment.checklistItemId === checklistItemId,
    )
    .sort((left, right) => left.createdAt.localeCompare(right.createdAt))
}
