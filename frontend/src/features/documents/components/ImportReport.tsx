import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { Button, Card, Inline, Notice, Stack, Text } from '@/components/ui'
import { usePalette } from '@/theme'
import type { PdfImport } from '../hooks/usePdfImport'

interface ImportReportProps {
  pdfImport: PdfImport
  onOpenExisting(documentId: string): void
}

/** An import's progress, and each file that was not added. It stays until it is dismissed. */
export function ImportReport({
  pdfImport,
  onOpenExisting,
}: ImportReportProps): ReactElement | null {
  const { progress, outcomes, dismiss } = pdfImport
  const { accent } = usePalette()
  const notAdded = outcomes.filter((outcome) => !outcome.ok || !outcome.isNew)
  if (!progress && notAdded.length === 0) return null

  return (
    <Stack gap="sm">
      {progress && (
        <Card role="status">
          <Inline gap="md">
            <ActivityIndicator aria-label="Importing" color={accent} />
            <Stack gap="none" grow>
              <Text variant="strong">{`Importing ${progress.position} of ${progress.total}`}</Text>
              <Text variant="small" numberOfLines={1}>
                {progress.fileName}
              </Text>
            </Stack>
          </Inline>
        </Card>
      )}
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
