import type { DocumentCategory } from '@deal-workspace/shared'
import { useState } from 'react'
import { messageOf } from '@/components/ui'
import { useDealPlace } from '@/features/current-deal'
import { useOpenWorkspace } from '@/features/workspace'
import { prepareToCount, storePickedPdf, type PdfOutcome } from '@/services/pdf'
import { pickFiles } from '@/services/picker'

export interface PdfImport {
  /** The file being imported now, counted from 1. */
  progress: { position: number; total: number } | null
  outcomes: readonly PdfOutcome[]
  start(): Promise<PdfOutcome[]>
  dismiss(): void
}

interface PdfImportOptions {
  multiple?: boolean
  category?: DocumentCategory
}

/** Imports picked files one at a time, so that only one is in memory and none holds up the rest. */
export function usePdfImport({ multiple, category }: PdfImportOptions): PdfImport {
  const workspace = useOpenWorkspace()
  const { transactionId } = useDealPlace()
  const [progress, setProgress] = useState<PdfImport['progress']>(null)
  const [outcomes, setOutcomes] = useState<PdfOutcome[]>([])

  async function start(): Promise<PdfOutcome[]> {
    const finished: PdfOutcome[] = []
    // The parser loads while the user is choosing. If it fails to, the import says so.
    prepareToCount().catch(() => undefined)
    try {
      const files = await pickFiles({ types: ['application/pdf'], multiple })
      for (const file of files) {
        setOutcomes([...finished])
        setProgress({ position: finished.length + 1, total: files.length })
        finished.push(await storePickedPdf(workspace, { transactionId, category }, file))
      }
    } catch (error) {
      finished.push({ ok: false, message: `The files could not be picked. (${messageOf(error)})` })
    }
    setProgress(null)
    setOutcomes(finished)
    return finished
  }

  return { progress, outcomes, start, dismiss: () => setOutcomes([]) }
}
