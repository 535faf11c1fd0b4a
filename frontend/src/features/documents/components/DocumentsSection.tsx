import { countOf, findDocuments, holdupOf, type DocumentFilter } from '@deal-workspace/shared'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement } from 'react'
import { Button, EmptyState, Inline, ListPage, showDone, Stack, useSheets } from '@/components/ui'
import { OnFocusedRecord, sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'
import { ScanButton } from '@/features/scans'
import { useNow } from '@/features/workspace'
import { usePdfImport } from '../hooks/usePdfImport'
import { DocumentFilters } from './DocumentFilters'
import { DocumentRow } from './DocumentRow'
import { DocumentSheet } from './DocumentSheet'
import { EarlierDocumentsOffer } from './EarlierDocuments'
import { ImportButton } from './ImportButton'
import { ImportReport } from './ImportReport'

export function DocumentsSection(): ReactElement {
  const deal = useDeal()
  const today = useNow().date
  const sheets = useSheets()
  const { openDocument } = useDealLinks()
  const pdfImport = usePdfImport({ multiple: true })
  const [filter, setFilter] = useState<DocumentFilter>({})
  const { documents } = deal
  const hasFilters = documents.length > 1
  const rows = findDocuments(documents, hasFilters ? filter : {}).map((document) => ({
    document,
    holdup: holdupOf(deal, document, today),
  }))

  async function importPdfs(): Promise<void> {
    const added = (await pdfImport.start()).filter((outcome) => outcome.ok && outcome.isNew)
    if (added.length === 0) return
    setFilter({})
    showDone(`Imported ${countOf(added.length, 'document')}`)
  }

  const header = (
    <Stack>
      <Inline wrap>
        <ImportButton grow progress={pdfImport.progress} onPress={importPdfs} />
        <ScanButton />
      </Inline>
      <ImportReport pdfImport={pdfImport} onOpenExisting={openDocument} />
      <EarlierDocumentsOffer />
      {hasFilters && <DocumentFilters documents={documents} filter={filter} onChange={setFilter} />}
    </Stack>
  )
  const empty = hasFilters ? (
    <EmptyState icon={SearchX} title="No documents match" text="Try fewer words or filters.">
      <Button variant="outline" label="Show all" onPress={() => setFilter({})} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={sectionLooks.documents.icon}
      title="No documents yet"
      text="Import the contract, disclosures and reports. Each is kept exactly as it came."
    />
  )

  return (
    <>
      <OnFocusedRecord
        section="documents"
        onOpen={(documentId) => sheets.open(<DocumentSheet documentId={documentId} />)}
      />
      <ListPage
        data={rows}
        keyExtractor={({ document }) => document.id}
        renderItem={({ item }) => <DocumentRow {...item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
    </>
  )
}
