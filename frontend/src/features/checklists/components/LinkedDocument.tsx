import { editChecklistItem, type ChecklistItem } from '@deal-workspace/shared'
import Link from 'lucide-react-native/icons/link'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { Button, IconButton, useSheets } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'
import { DocumentCard } from '@/features/documents'
import { LinkDocumentSheet } from './ItemFormSheets'

/** One of the deal's documents, as an item's evidence. */
export function LinkedDocument({ item }: { item: ChecklistItem }): ReactElement {
  const document = useDeal().documents.find(({ id }) => id === item.documentId)
  const sheets = useSheets()
  const edit = useDealAction(editChecklistItem)

  if (!document) {
    return (
      <Button
        edits
        compact
        variant="text"
        icon={Link}
        label="Link a document"
        onPress={() => sheets.open(<LinkDocumentSheet item={item} />)}
      />
    )
  }
  return (
    <DocumentCard
      document={document}
      after={
        <IconButton
          edits
          label={`Unlink ${document.title}`}
          icon={X}
          tone="secondary"
          onPress={() => edit({ itemId: item.id, documentId: null })}
        />
      }
    />
  )
}
