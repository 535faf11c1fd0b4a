import { describeDocument, findDocuments, type DocumentCategory } from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { Row, RowCard, SearchField, Sheet, Text, useThisSheet } from '@/components/ui'
import { sectionLooks, useDeal } from '@/features/current-deal'
import { usePdfImport } from '../hooks/usePdfImport'
import { ImportButton } from './ImportButton'
import { ImportReport } from './ImportReport'

const MOST_SHOWN = 20
const MOST_WITHOUT_SEARCH = 6

interface DocumentPickerSheetProps {
  category?: DocumentCategory
  onPick(documentId: string): void
}

export function DocumentPickerSheet({ category, onPick }: DocumentPickerSheetProps): ReactElement {
  const { documents } = useDeal()
  const { close } = useThisSheet()
  const pdfImport = usePdfImport({ category })
  const [search, setSearch] = useState('')
  const isSearchable = documents.length > MOST_WITHOUT_SEARCH
  const found = findDocuments(documents, { search }).sort(
    (left, right) => Number(right.category === category) - Number(left.category === category),
  )

  function pick(documentId: string): void {
    close()
    onPick(documentId)
  }

  async function importAndPick(): Promise<void> {
    const [outcome] = await pdfImport.start()
    if (outcome?.ok) pick(outcome.document.id)
  }

  return (
    <Sheet
      title="Choose a document"
      tall={isSearchable}
      footer={
        <ImportButton variant="outline" progress={pdfImport.progress} onPress={importAndPick} />
      }
    >
      <ImportReport pdfImport={pdfImport} onOpenExisting={pick} />
      {isSearchable && <SearchField label="Search documents" value={search} onChange={setSearch} />}
      {found.length === 0 ? (
        <Text variant="small">No documents found. Import the PDF to add it to this deal.</Text>
      ) : (
        <RowCard>
          {found.slice(0, MOST_SHOWN).map((document) => (
            <Row
              key={document.id}
              {...sectionLooks.documents}
              title={document.title}
              subtitle={describeDocument(document)}
              onPress={() => pick(document.id)}
            />
          ))}
        </RowCard>
      )}
      {found.length > MOST_SHOWN && (
        <Text variant="small">{`Search to find the other ${found.length - MOST_SHOWN}.`}</Text>
      )}
    </Sheet>
  )
}
