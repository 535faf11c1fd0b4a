import { deleteDocument, type DealDocument } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { ConfirmSheet, useSheets } from '@/components/ui'
import { useDealAction } from '@/features/current-deal'
import { Citations } from './Citations'

interface DeleteDocumentSheetProps {
  document: DealDocument
  onDeleted?(): void
}

export function DeleteDocumentSheet({
  document,
  onDeleted,
}: DeleteDocumentSheetProps): ReactElement {
  const remove = useDealAction(deleteDocument)
  const { closeAll } = useSheets()

  async function confirm(): Promise<{ ok: boolean }> {
    const outcome = await remove({ documentId: document.id })
    if (outcome.ok) {
      closeAll()
      onDeleted?.()
    }
    return outcome
  }

  return (
    <ConfirmSheet
      destructive
      title="Delete this document?"
      text={`"${document.title}" and its list of signers will be removed from this deal. This cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={confirm}
    >
      <Citations documentId={document.id} title="These stay, and lose their link" />
    </ConfirmSheet>
  )
}
