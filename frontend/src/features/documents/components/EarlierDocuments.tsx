import {
  attachEarlierDocument,
  countOf,
  describeDocument,
  findDocuments,
  type DealDocument,
} from '@deal-workspace/shared'
import FolderInput from 'lucide-react-native/icons/folder-input'
import type { ReactElement } from 'react'
import {
  Button,
  Row,
  RowCard,
  Sheet,
  showDone,
  Text,
  useSheets,
  useThisSheet,
} from '@/components/ui'
import { listEarlierDocuments } from '@/database/queries/documents'
import { useDeal, useDealAction } from '@/features/current-deal'
import { useRead } from '@/features/workspace'

function useEarlierDocuments(): DealDocument[] {
  const { property, transaction } = useDeal()
  const { data } = useRead(
    { key: ['earlierDocuments', transaction.id], reads: ['document'] },
    ({ db }) => listEarlierDocuments(db, property.id, transaction.id),
  )
  return data ?? []
}

function EarlierDocumentsSheet(): ReactElement {
  const earlier = useEarlierDocuments()
  const attach = useDealAction(attachEarlierDocument)
  const { close } = useThisSheet()

  async function attachOne({ id, transactionId, title }: DealDocument): Promise<void> {
    if (!(await attach({ documentId: id, fromTransactionId: transactionId })).ok) return
    showDone(`Attached "${title}"`)
    if (earlier.length === 1) close()
  }

  return (
    <Sheet title="From this property">
      <Text variant="small">
        These are in the property’s other deals. Attaching one leaves it there too, with its
        signers.
      </Text>
      <RowCard>
        {findDocuments(earlier).map((document) => (
          <Row
            key={document.id}
            title={document.title}
            subtitle={describeDocument(document)}
            after={
              <Button
                edits
                compact
                variant="text"
                label="Attach"
                spokenLabel={`Attach ${document.title}`}
                onPress={() => attachOne(document)}
              />
            }
          />
        ))}
      </RowCard>
    </Sheet>
  )
}

/** Shows only where the property's other transactions have papers that this one lacks. */
export function EarlierDocumentsOffer(): ReactElement | null {
  const { length } = useEarlierDocuments()
  const sheets = useSheets()
  if (length === 0) return null
  return (
    <RowCard>
      <Row
        edits
        icon={FolderInput}
        title="Attach from this property"
        subtitle={`${countOf(length, 'document')} in its other deals`}
        onPress={() => sheets.open(<EarlierDocumentsSheet />)}
      />
    </RowCard>
  )
}
