import { proposeFields, type DealDocument } from '@deal-workspace/shared'
import { use, useEffect, useEffectEvent, useState } from 'react'
import { messageOf, ReadOnly } from '@/components/ui'
import { useOpenWorkspace } from '@/features/workspace'
import { localExtractor, pdfTextExtractor } from '@/services/extractor'

export type SearchState =
  | { phase: 'idle' }
  | { phase: 'reading'; pagesRead: number; pageCount: number }
  | { phase: 'done'; pagesRead: number; pageCount: number; hasText: boolean; found: number }
  | { phase: 'failed'; message: string }

export interface TermSearch {
  state: SearchState
  start(): void
  cancel(): void
}

const opening: SearchState = { phase: 'reading', pagesRead: 0, pageCount: 0 }

/**
 * Runs the document's extractor and keeps what it finds as suggestions. A scan's runs at once, an
 * imported PDF's on request. Leaving the screen cancels it.
 */
export function useTermSearch(document: DealDocument, isScan: boolean): TermSearch {
  const { files, store } = useOpenWorkspace()
  const { id: documentId, transactionId, fileKey } = document
  const startsAtOnce = !use(ReadOnly) && isScan
  const [state, setState] = useState<SearchState>(startsAtOnce ? opening : { phase: 'idle' })
  const isReading = state.phase === 'reading'

  const search = useEffectEvent(async (signal: AbortSignal): Promise<SearchState> => {
    const extractor = isScan ? localExtractor : pdfTextExtractor
    const { fields, ...extent } = await extractor.extract(await files.read(fileKey), {
      signal,
      onProgress(pagesRead, pageCount) {
        if (!signal.aborted) setState({ phase: 'reading', pagesRead, pageCount })
      },
    })
    if (extent.hasText && !signal.aborted) {
      const outcome = await store.write(proposeFields, { transactionId, documentId, fields })
      if (!outcome.ok) throw outcome.refusal
    }
    return { phase: 'done', ...extent, found: fields.length }
  })

  useEffect(() => {
    if (!isReading) return undefined
    const controller = new AbortController()
    void search(controller.signal)
      .catch((error: unknown): SearchState => ({ phase: 'failed', message: messageOf(error) }))
      .then((result) => controller.signal.aborted || setState(result))
    return () => controller.abort()
  }, [isReading])

  return { state, start: () => setState(opening), cancel: () => setState({ phase: 'idle' }) }
}
