import {
  describeDocument,
  documentStatusLabels,
  formatInstant,
  setDocumentStatus,
} from '@deal-workspace/shared'
import BookOpen from 'lucide-react-native/icons/book-open'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import {
  Button,
  Choices,
  choicesFrom,
  Group,
  IconButton,
  Inline,
  Sheet,
  Text,
  useSheets,
} from '@/components/ui'
import { useDeal, useDealAction, useDealLinks } from '@/features/current-deal'
import { useShareDocument } from '../hooks/useShareDocument'
import { Citations } from './Citations'
import { DeleteDocumentSheet } from './DeleteDocumentSheet'
import { EditDocumentSheet } from './EditDocumentSheet'
import { Signers } from './Signers'

interface DocumentSheetProps {
  documentId: string
  /** The document is already open behind the sheet. */
  isBeingRead?: boolean
  onDeleted?(): void
}

export function DocumentSheet({
  documentId,
  isBeingRead,
  onDeleted,
}: DocumentSheetProps): ReactElement {
  const { documents, workspace } = useDeal()
  const sheets = useSheets()
  const { openDocument } = useDealLinks()
  const setStatus = useDealAction(setDocumentStatus)
  const share = useShareDocument()
  const document = documents.find(({ id }) => id === documentId)
  if (!document) {
    return <ClosesItself />
  }

  const footer = (
    <Inline wrap>
      <IconButton
        edits
        label="Delete document"
        icon={Trash}
        tone="bad"
        onPress={() =>
          sheets.open(<DeleteDocumentSheet document={document} onDeleted={onDeleted} />)
        }
      />
      <IconButton
        edits
        label="Edit title and category"
        icon={Pencil}
        onPress={() => sheets.open(<EditDocumentSheet document={document} />)}
      />
      <Button grow variant="outline" label="Share" icon={Share} onPress={() => share(document)} />
      {!isBeingRead && (
        <Button grow label="Read" icon={BookOpen} onPress={() => openDocument(documentId)} />
      )}
    </Inline>
  )

  return (
    <Sheet title={document.title} subtitle={describeDocument(document)} footer={footer}>
      <Group title="Status">
        <Choices
          edits
          label="Status"
          choices={choicesFrom(documentStatusLabels)}
          value={document.status}
          onChange={(status) => setStatus({ documentId, status })}
        />
      </Group>
      <Signers documentId={documentId} />
      <Citations documentId={documentId} />
      <Text variant="small">{`Added ${formatInstant(document.uploadedAt, workspace.timeZone)}`}</Text>
    </Sheet>
  )
}
