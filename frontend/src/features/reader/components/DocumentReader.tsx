import { recordPageCount, type DealDocument } from '@deal-workspace/shared'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { PdfView, type PdfFailure } from '@/components/pdf'
import { ErrorState, Loaded, Stack } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useOpenWorkspace, useWrite } from '@/features/workspace'
import { PasswordPrompt } from './PasswordPrompt'
import { ReaderBar } from './ReaderBar'

export interface DocumentReaderProps {
  documentId: string
  /** The page to open at, from 1. */
  page: number
}

interface OpenDocumentProps {
  document: DealDocument
  uri: string
  firstPage: number
}

function OpenDocument({ document, uri, firstPage }: OpenDocumentProps): ReactElement {
  const write = useWrite()
  const [jump, setJump] = useState({ page: firstPage, count: 0 })
  const [shownPage, setShownPage] = useState(firstPage)
  const [zoom, setZoom] = useState(1)
  const [password, setPassword] = useState<string>()
  const [failure, setFailure] = useState<PdfFailure | null>(null)
  const { id: documentId, transactionId } = document
  const [pageCount, setPageCount] = useState(document.pageCount)

  function noteLoaded(counted: number): void {
    setPageCount(counted)
    // Someone who may only read is refused, which is no reason to interrupt them.
    if (counted !== document.pageCount)
      void write(recordPageCount, { transactionId, documentId, pageCount: counted })
  }

  function jumpTo(page: number): void {
    setJump({ page, count: jump.count + 1 })
    setShownPage(page)
  }

  function tryPassword(typed: string): void {
    setPassword(typed)
    setFailure(null)
  }

  if (failure === 'password') return <PasswordPrompt refused={password} onTry={tryPassword} />
  if (failure) {
    return (
      <ErrorState
        error="This PDF cannot be shown here. Share it to open it in another app."
        onRetry={() => setFailure(null)}
      />
    )
  }
  return (
    <Stack gap="none" grow>
      <PdfView
        uri={uri}
        page={Math.min(jump.page, document.pageCount ?? jump.page)}
        jumpCount={jump.count}
        zoom={zoom}
        password={password}
        onLoaded={noteLoaded}
        onPageShown={setShownPage}
        onFailed={setFailure}
      />
      {pageCount !== null && (
        <ReaderBar
          documentId={documentId}
          page={Math.min(shownPage, pageCount)}
          pageCount={pageCount}
          zoom={zoom}
          onJump={jumpTo}
          onZoom={setZoom}
        />
      )}
    </Stack>
  )
}

function StoredDocument({ document, firstPage }: Omit<OpenDocumentProps, 'uri'>): ReactElement {
  const { key, files } = useOpenWorkspace()
  const query = useQuery({
    queryKey: ['fileUri', key, document.fileKey],
    queryFn: () => files.uri(document.fileKey),
    // The address dies with the file, which may be deleted and imported again.
    gcTime: 0,
  })
  return (
    <Loaded query={query}>
      {(uri) => <OpenDocument document={document} uri={uri} firstPage={firstPage} />}
    </Loaded>
  )
}

/** A document's pages and the bar under them. It fills its parent: a screen or a side panel. */
export function DocumentReader({ documentId, page }: DocumentReaderProps): ReactElement | null {
  const document = useDeal().documents.find(({ id }) => id === documentId)
  if (!document) return null
  return <StoredDocument key={`${documentId}/${page}`} document={document} firstPage={page} />
}
