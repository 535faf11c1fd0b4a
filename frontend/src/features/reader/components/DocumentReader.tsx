import { recordPageCount, type DealDocument } from '@deal-workspace/shared'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { PdfView, type PdfFailure } from '@/components/pdf'
import { ErrorState, Stack } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { StoredFile } from '@/features/sync'
import { useWrite } from '@/features/workspace'
import { PasswordPrompt } from './PasswordPrompt'
import { ReaderBar } from './ReaderBar'

export interface DocumentReaderProps {
  documentId: string
  /** The page to open at, from 1. */
  page: number
  /** Change it to return to `page` after the user has moved away. */
  jumpCount?: number
  /** Leaves out the buttons that start something from a page. */
  hidesActions?: boolean
  onPageShown?(page: number): void
}

interface OpenDocumentProps extends DocumentReaderProps {
  document: DealDocument
  uri: string
}

function OpenDocument({
  document,
  uri,
  page,
  jumpCount,
  hidesActions,
  onPageShown,
}: OpenDocumentProps): ReactElement {
  const write = useWrite()
  const [asked, setAsked] = useState({ page, jumpCount })
  const [jump, setJump] = useState({ page, count: 0 })
  const [shownPage, setShownPage] = useState(page)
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

  function jumpTo(wanted: number): void {
    setJump({ page: wanted, count: jump.count + 1 })
    setShownPage(wanted)
  }

  function tryPassword(typed: string): void {
    setPassword(typed)
    setFailure(null)
  }

  if (asked.page !== page || asked.jumpCount !== jumpCount) {
    setAsked({ page, jumpCount })
    jumpTo(page)
  }
  const report = useEffectEvent((shown: number) => onPageShown?.(shown))
  useEffect(() => {
    report(shownPage)
  }, [shownPage])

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
          hidesActions={hidesActions}
          onJump={jumpTo}
          onZoom={setZoom}
        />
      )}
    </Stack>
  )
}

/** A document's pages and the bar under them. It fills its parent: a screen or a side panel. */
export function DocumentReader(props: DocumentReaderProps): ReactElement | null {
  const document = useDeal().documents.find(({ id }) => id === props.documentId)
  if (!document) return null
  return (
    <StoredFile key={document.id} fileKey={document.fileKey}>
      {(uri) => <OpenDocument {...props} document={document} uri={uri} />}
    </StoredFile>
  )
}
