import type { ReactElement } from 'react'
import { Button, Inline, Notice, Stack } from '@/components/ui'
import type { PdfImport } from '../hooks/usePdfImport'

interface ImportReportProps {
  pdfImport: PdfImport
  onOpenExisting(documentId: string): void
}

/** Each file that an import has not added. It stays until it is dismissed. */
export function ImportReport({
  pdfImport,
  onOpenExisting,
}: ImportReportProps): ReactElement | null {
  const { progress, outcomes, dismiss } = pdfImport
  const notAdded = outcomes.filter((outcome) => !outcome.ok || !outcome.isNew)
  if (notAdded.length === 0) return null

  return (
    <Stack gap="sm">
      {notAdded.map((outcome, position) =>
        outcome.ok ? (
          <Notice
            key={position}
            text={`That file is already in this deal, as "${outcome.document.title}".`}
          >
            <Inline>
              <Button
                compact
                variant="outline"
                label="Open it"
                spokenLabel={`Open ${outcome.document.title}`}
                onPress={() => onOpenExisting(outcome.document.id)}
              />
            </Inline>
          </Notice>
        ) : (
          <Notice key={position} tone="bad" text={outcome.message} />
        ),
      )}
      {!progress && <Button compact variant="text" label="Dismiss" onPress={dismiss} />}
    </Stack>
  )
}
